import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { GAP } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { ScoreRing } from '../common/ScoreRing';
import { TopPlays } from './TopPlays';

const CARDS = [1, 2, 3, 4, 5];
const LINE_WIDTHS: DimensionValue[] = ['30%', '75%', '65%'];

export function SlatePlaceholder(): ReactNode {
    const { line } = usePalette();
    return (
        <View accessible aria-busy aria-label="Loading games" style={styles.stack}>
            <TopPlays banner={{ kind: 'waiting' }} />
            {CARDS.map((card) => (
                <Panel key={card}>
                    <Row>
                        <Fill style={styles.stack}>
                            {LINE_WIDTHS.map((width, index) => (
                                <View key={index} style={[styles.line, { width, backgroundColor: line }]} />
                            ))}
                        </Fill>
                        <ScoreRing />
                    </Row>
                </Panel>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: GAP },
    line: { height: 18, borderRadius: 6 },
});
