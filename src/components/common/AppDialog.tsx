import type { PropsWithChildren, ReactNode } from 'react';
import { Modal as NativeModal, Platform, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { GAP, PADDING } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { AppText } from './AppText';

interface Props extends PropsWithChildren {
    title: string;
    onDismiss: () => void;
}

/** A tap outside it and Android's back button both dismiss it. */
export function AppDialog({ title, onDismiss, children }: Props): ReactNode {
    const { card } = usePalette();
    const dialog = (
        <Modal
            visible
            onDismiss={onDismiss}
            style={styles.margins}
            contentContainerStyle={[styles.dialog, { backgroundColor: card }]}
        >
            <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
                <AppText variant="title" role="heading">
                    {title}
                </AppText>
                {children}
            </ScrollView>
        </Modal>
    );

    if (Platform.OS !== 'android') return <Portal>{dialog}</Portal>;
    // Only a window of its own keeps TalkBack off the screen behind.
    return (
        <NativeModal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
            {dialog}
        </NativeModal>
    );
}

const styles = StyleSheet.create({
    margins: { padding: 24 },
    dialog: { maxHeight: '100%', borderRadius: 20 },
    content: { padding: PADDING + 4, gap: GAP },
});
