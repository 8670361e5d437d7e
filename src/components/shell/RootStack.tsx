import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import type { AppTheme } from '../../styles/theme';

export function RootStack(): ReactNode {
    const { dark, palette } = useTheme<AppTheme>();
    const { primary, page, card, text, line, loss } = palette;
    const colors = { primary, background: page, card, text, border: line, notification: loss };
    const prefersStillness = useReducedMotion();
    return (
        <ThemeProvider value={{ ...DefaultTheme, dark, colors }}>
            <Stack screenOptions={{ headerShown: false, animation: prefersStillness ? 'none' : 'default' }}>
                <Stack.Screen name="(tabs)" />
                <Stack.Screen
                    name="wager"
                    options={{
                        presentation: 'formSheet',
                        sheetAllowedDetents: 'fitToContents',
                        sheetGrabberVisible: true,
                        sheetCornerRadius: 20,
                        contentStyle: { backgroundColor: card },
                    }}
                />
            </Stack>
        </ThemeProvider>
    );
}
