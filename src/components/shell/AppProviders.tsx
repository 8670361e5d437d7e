import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { useKeepCurrent } from '../../hooks/useKeepCurrent';
import type { Services } from '../../services/services';
import { createStore } from '../../state/createStore';
import { restoreApp } from '../../state/lifecycle';
import { FONT_FILES } from '../../styles/typography';
import { GLYPH_FONT_FILE } from '../common/Glyph';
import { UnsavedFormsProvider } from '../wagerForm/UnsavedForms';
import { FlashProvider } from './FlashProvider';
import { Themed } from './Themed';

interface Props extends PropsWithChildren {
    services: Services;
}

function RunningApp({ services, children }: Props): ReactNode {
    useKeepCurrent(services);
    useEffect(() => hideSplash(), []);
    return (
        <GestureHandlerRootView>
            <Themed>
                <FlashProvider>
                    <UnsavedFormsProvider>{children}</UnsavedFormsProvider>
                </FlashProvider>
            </Themed>
        </GestureHandlerRootView>
    );
}

/** Draws nothing, and so leaves the splash screen up, until the fonts and the stored state are in. */
export function AppProviders({ services, children }: Props): ReactNode {
    const [store] = useState(() => createStore(services));
    const [isRestored, setIsRestored] = useState(false);
    const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...GLYPH_FONT_FILE });

    useEffect(() => {
        void store.dispatch(restoreApp()).then(() => setIsRestored(true));
    }, [store]);

    if (!isRestored || !(hasFonts || fontError)) return null;
    return (
        <Provider store={store}>
            <RunningApp services={services}>{children}</RunningApp>
        </Provider>
    );
}
