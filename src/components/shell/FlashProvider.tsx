import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FlashContext } from '../../hooks/useFlash';
import { CARD_RADIUS, GAP, PADDING, TAB_BAR_HEIGHT } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { AppText } from '../common/AppText';

const SHORTEST_MS = 2000;
const MS_A_CHARACTER = 60;

// Not Paper's snackbar, which spans the screen and would hide the Wagers tab's add button after every save.
export function FlashProvider({ children }: PropsWithChildren): ReactNode {
    const [message, setMessage] = useState('');
    const { bottom } = useSafeAreaInsets();
    const { text } = usePalette();

    useAnnouncement(message);
    useEffect(() => {
        if (message === '') return;
        const timer = setTimeout(() => setMessage(''), SHORTEST_MS + MS_A_CHARACTER * message.length);
        return () => clearTimeout(timer);
    }, [message]);

    return (
        <FlashContext value={setMessage}>
            {children}
            {message !== '' && (
                <View style={[styles.place, { bottom: bottom + TAB_BAR_HEIGHT }]}>
                    <View style={[styles.flash, { backgroundColor: text }]}>
                        <AppText color="card">{message}</AppText>
                    </View>
                </View>
            )}
        </FlashContext>
    );
}

const styles = StyleSheet.create({
    place: { position: 'absolute', left: 0, right: 0, padding: 20, alignItems: 'center', pointerEvents: 'none' },
    flash: { borderRadius: CARD_RADIUS, paddingHorizontal: PADDING, paddingVertical: GAP },
});
