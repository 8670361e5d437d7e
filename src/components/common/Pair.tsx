import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { GAP } from '../../styles/metrics';
import { Fill, Row } from './Row';

interface Props {
    children: [ReactNode, ReactNode];
    /** The screen width at which they fit side by side, with text at its usual size. */
    widthNeeded?: number;
}

/** Two controls side by side, or one over the other when the text is large. */
export function Pair({ children: [first, second], widthNeeded }: Props): ReactNode {
    if (useIsCramped(widthNeeded)) {
        return (
            <View style={styles.stacked}>
                {first}
                {second}
            </View>
        );
    }
    return (
        <Row gap={GAP} style={styles.level}>
            <Fill>{first}</Fill>
            <Fill>{second}</Fill>
        </Row>
    );
}

const styles = StyleSheet.create({
    stacked: { gap: GAP },
    level: { alignItems: 'flex-end' },
});
