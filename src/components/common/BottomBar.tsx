import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, PADDING } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';

/** Holds a screen's main action under the thumb, clear of the home bar. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
    const { card, line } = usePalette();
    const { bottom } = useSafeAreaInsets();
    return <View style={[styles.bar, { backgroundColor: card, borderColor: line, paddingBottom: GAP + bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1, paddingHorizontal: PADDING, paddingTop: GAP, gap: 8 },
});
