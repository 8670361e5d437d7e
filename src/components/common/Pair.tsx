import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { GAP } from '../../styles/metrics';
import { Fill, Row } from './Row';

/** Two controls side by side, or one over the other when the text is large. */
export function Pair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
    if (useIsCramped()) {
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
