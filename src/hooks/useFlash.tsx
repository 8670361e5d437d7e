import { createContext, type PropsWithChildren, type ReactNode, useContext, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../styles/metrics';

type Flash = (message: string) => void;

const FlashContext = createContext<Flash>(() => undefined);

export function FlashProvider({ children }: PropsWithChildren): ReactNode {
    const [message, setMessage] = useState<string | null>(null);
    const { bottom } = useSafeAreaInsets();
    return (
        <FlashContext value={setMessage}>
            {children}
            {message !== null && (
                <Snackbar
                    key={message}
                    visible
                    duration={Snackbar.DURATION_SHORT}
                    onDismiss={() => setMessage(null)}
                    accessibilityLiveRegion="none"
                    wrapperStyle={{ paddingBottom: bottom + TAB_BAR_HEIGHT + 8, pointerEvents: 'none' }}
                >
                    {message}
                </Snackbar>
            )}
        </FlashContext>
    );
}

/** Shows a short message at the foot of the screen, and reads it out to a screen reader. */
export function useFlash(): Flash {
    const show = useContext(FlashContext);
    return (message) => {
        show(message);
        AccessibilityInfo.announceForAccessibility(message);
    };
}
