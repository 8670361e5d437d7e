import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import { NO_FIGURE } from '../../utils/formatNumbers';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

interface Props {
    /** Whose runs these are, for a screen reader. */
    label: string;
    runs: number[];
    justify?: 'flex-end';
}

/** First-inning runs, game by game, with the latest on the right. */
export function RunsStrip({ label, runs, justify }: Props): ReactNode {
    const palette = usePalette();
    return (
        <Row
            accessible
            aria-label={`${label}, oldest first: ${runs.join(', ') || 'none'}`}
            gap={3}
            justify={justify}
            style={styles.strip}
        >
            {runs.length === 0 && <AppText bold>{NO_FIGURE}</AppText>}
            {runs.map((count, index) => {
                const tone = count === 0 ? 'strong' : 'fade';
                return (
                    <View key={index} style={[styles.box, { backgroundColor: palette[`${tone}Fill`] }]}>
                        <AppText variant="code" color={`${tone}Text`} maxFontSizeMultiplier={1.3}>
                            {count}
                        </AppText>
                    </View>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    strip: { flex: 1 },
    box: { flex: 1, maxWidth: 22, borderRadius: 6, paddingVertical: 2, alignItems: 'center' },
});
