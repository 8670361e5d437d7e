import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useAppSelector } from '../../hooks/useStore';
import { selectAppearance } from '../../state/preferences/preferencesSlice';
import { dayTheme, nightTheme } from '../../styles/theme';

export function Themed({ children }: PropsWithChildren): ReactNode {
    const appearance = useAppSelector(selectAppearance);
    const systemScheme = useColorScheme();
    const theme = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? nightTheme : dayTheme;

    // The window behind the screens shows while a sheet or the keyboard moves.
    useEffect(() => void setBackgroundColorAsync(theme.palette.page), [theme]);

    return (
        <PaperProvider theme={theme}>
            <StatusBar style="light" />
            {children}
        </PaperProvider>
    );
}
