import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GAP } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Caption } from './AppText';

export function Spinner({ label }: { label: string }): ReactNode {
    return (
        <View accessible aria-busy aria-label={label} style={styles.spinner}>
            <ActivityIndicator color={usePalette().primary} />
            <Caption align="center">{label}</Caption>
        </View>
    );
}

const styles = StyleSheet.create({
    spinner: { flexGrow: 1, justifyContent: 'center', padding: 32, gap: GAP },
});
