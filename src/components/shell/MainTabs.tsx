import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Glyph, type GlyphName } from '../common/Glyph';

const TABS: { name: string; title: string; icon: GlyphName }[] = [
    { name: 'index', title: 'Today', icon: 'baseball' },
    { name: 'trends', title: 'Trends', icon: 'chart-bar' },
    { name: 'wagers', title: 'Wagers', icon: 'ticket-confirmation-outline' },
    { name: 'settings', title: 'Settings', icon: 'cog-outline' },
];

export function MainTabs(): ReactNode {
    const { tint } = usePalette();
    const { bottom } = useSafeAreaInsets();
    const tabBarStyle = { height: TAB_BAR_HEIGHT + bottom };
    return (
        <Tabs screenOptions={{ headerShown: false, tabBarStyle, tabBarIconStyle: styles.pill, tabBarLabelPosition: 'below-icon' }}>
            {TABS.map(({ name, title, icon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    options={{
                        tabBarAccessibilityLabel: `${title} tab`,
                        tabBarIcon: ({ focused }) => (
                            <View style={[styles.pill, focused && { backgroundColor: tint }]}>
                                <Glyph name={icon} color={focused ? 'text' : 'dim'} />
                            </View>
                        ),
                        tabBarLabel: ({ focused }) => (
                            <AppText variant="fine" bold={focused} color={focused ? 'text' : 'dim'} maxFontSizeMultiplier={1.4}>
                                {title}
                            </AppText>
                        ),
                    }}
                />
            ))}
        </Tabs>
    );
}

const styles = StyleSheet.create({
    pill: { width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
});
