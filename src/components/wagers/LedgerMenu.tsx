import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useExportWagers } from '../../hooks/useExportWagers';
import { AppDialog } from '../common/AppDialog';
import { GlyphButton } from '../common/GlyphButton';
import { MenuLine } from '../common/MenuLine';

export function LedgerMenu(): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const exportWagers = useExportWagers();

    function choose(action: () => void): void {
        setIsOpen(false);
        action();
    }

    return (
        <>
            <GlyphButton icon="dots-vertical" label="Export and import" onPress={() => setIsOpen(true)} />
            {isOpen && (
                <AppDialog title="Your wager file" onDismiss={() => setIsOpen(false)}>
                    <View>
                        <MenuLine icon="export-variant" label="Export as CSV" onPress={() => choose(exportWagers)} />
                        <MenuLine icon="import" label="Import from CSV" onPress={() => choose(() => router.navigate('/import'))} />
                    </View>
                </AppDialog>
            )}
        </>
    );
}
