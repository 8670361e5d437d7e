import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { roundHalfUp } from '../../domain/rounding';
import { usePalette } from '../../styles/theme';
import { signedFigure } from '../../utils/formatNumbers';
import { Caption } from '../common/AppText';
import { Row } from '../common/Row';
import { signColor } from '../common/signColor';

interface Props {
    label: string;
    value: string;
    effect: number;
}

// An effect of this many points fills its side of the bar.
const FULL_POINTS = 7;

export function FactorCell({ label, value, effect }: Props): ReactNode {
    const { line, strongRing, fadeRing } = usePalette();
    const points = effect * 100;
    const width: DimensionValue = `${50 * Math.min(1, Math.abs(points) / FULL_POINTS)}%`;
    const side = points > 0 ? [styles.right, { backgroundColor: strongRing }] : [styles.left, { backgroundColor: fadeRing }];
    return (
        <View accessible aria-label={`${label}: ${value}, ${signedFigure(points, 1)} points`}>
            <Row justify="space-between" gap={4} wrap>
                <Caption>{value}</Caption>
                <Caption bold color={signColor(roundHalfUp(points, 1))}>
                    {signedFigure(points, 1)}
                </Caption>
            </Row>
            <View style={[styles.bar, { backgroundColor: line }]}>
                <View style={[styles.bar, side, { width }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 4, borderRadius: 2 },
    right: { position: 'absolute', left: '50%' },
    left: { position: 'absolute', right: '50%' },
});
