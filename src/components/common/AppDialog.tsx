import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
    return (
        <Portal>
            <Modal visible onDismiss={onDismiss} contentContainerStyle={[styles.dialog, { backgroundColor: card }]}>
                <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
                    <AppText variant="title" role="heading">
                        {title}
                    </AppText>
                    {children}
                </ScrollView>
            </Modal>
        </Portal>
    );
}

const styles = StyleSheet.create({
    dialog: { marginHorizontal: 24, maxHeight: '90%', borderRadius: 20 },
    content: { padding: PADDING + 4, gap: GAP },
});
