import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
    gap?: number;
    justify?: 'space-between' | 'center' | 'flex-end';
    /** Lets the items run on to another line, for a narrow screen or large text. */
    wrap?: boolean;
}

export function Row({ gap = 8, justify, wrap, style, ...rest }: Props): ReactNode {
    return <View style={[styles.row, wrap && styles.wrap, { columnGap: gap, justifyContent: justify }, style]} {...rest} />;
}

/** Takes the room that its neighbors leave. */
export function Fill({ style, ...rest }: ViewProps): ReactNode {
    return <View style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    wrap: { flexWrap: 'wrap', rowGap: 4 },
    fill: { flex: 1 },
});
