import type { ReactNode } from 'react';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { Problem } from './Field';

interface Props {
    title: string;
    text: string;
    action: string;
    problem?: string;
    onConfirm: () => void;
    onCancel: () => void;
}

/** The question before something that cannot be undone. */
export function ConfirmDialog({ title, text, action, problem, onConfirm, onCancel }: Props): ReactNode {
    return (
        <AppDialog title={title} onDismiss={onCancel}>
            <AppText color="dim">{text}</AppText>
            <Problem text={problem} />
            <ActionButton kind="danger" label={action} onPress={onConfirm} />
            <ActionButton label="Cancel" onPress={onCancel} />
        </AppDialog>
    );
}
