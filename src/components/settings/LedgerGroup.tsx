import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useExportWagers } from '../../hooks/useExportWagers';
import { useAppDispatch } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { clearLedger } from '../../state/wagers/ledgerStorage';
import { Caption } from '../common/AppText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { MenuLine } from '../common/MenuLine';
import { MenuGroup } from './MenuGroup';

function ClearDialog({ onClose }: { onClose: () => void }): ReactNode {
    const dispatch = useAppDispatch();
    const { write, problem } = useWrite(
        { done: 'All wagers cleared', failed: 'The log could not be cleared. Try again.' },
        onClose
    );
    return (
        <ConfirmDialog
            title="Clear all wagers?"
            text="Every wager on this phone will be deleted for good. Export them first if you want a copy."
            action="Delete them all"
            problem={problem}
            onConfirm={() => write(() => dispatch(clearLedger()))}
            onCancel={onClose}
        />
    );
}

export function LedgerGroup(): ReactNode {
    const exportWagers = useExportWagers();
    const [isClearing, setIsClearing] = useState(false);
    return (
        <>
            <MenuGroup title="Wagers">
                <MenuLine icon="export-variant" label="Export as CSV" onPress={exportWagers} />
                <MenuLine icon="import" label="Import from CSV" onPress={() => router.navigate('/import')} />
                <MenuLine icon="trash-can-outline" label="Clear all wagers" danger onPress={() => setIsClearing(true)} />
            </MenuGroup>
            <Caption>
                Your wagers are only on this phone, and not in its cloud backup. Export them before you change phones.
            </Caption>
            {isClearing && <ClearDialog onClose={() => setIsClearing(false)} />}
        </>
    );
}
