import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/palette';
import { usePalette } from '../../styles/theme';

interface Props {
    value: number | null;
    /** The figure to compare with, such as the league's. */
    tick: number | null;
    /** The value that fills the bar. */
    full: number;
    color?: ColorName;
}

// No club scores in half its first innings for long.
export const FULL_FIRST_INNING_RATE = 0.5;

/** It repeats figures that are written beside it, so screen readers skip it. */
export function RateBar({ value, tick, full, color = 'neutralRing' }: Props): ReactNode {
    const palette = usePalette();
    const along = (amount: number): DimensionValue => `${Math.min(100, (100 * amount) / full)}%`;
    return (
        <View aria-hidden style={[styles.bar, { backgroundColor: palette.line }]}>
            <View style={[styles.bar, { width: along(value ?? 0), backgroundColor: palette[color] }]} />
            {tick !== null && <View style={[styles.tick, { left: along(tick), backgroundColor: palette.text }]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 8, borderRadius: 4 },
    tick: { position: 'absolute', top: -3, width: 2, height: 14, marginLeft: -1 },
});
