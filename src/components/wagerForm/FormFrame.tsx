import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SheetFrame } from './SheetFrame';
import type { WagerFormState } from './useWagerForm';

interface Props extends PropsWithChildren {
    title: string;
    subtitle?: string;
    state: WagerFormState;
}

/** A sheet whose close button asks before it throws away what was typed. */
export function FormFrame({ state: { hasChanges, close }, children, ...heading }: Props): ReactNode {
    const [isAsking, setIsAsking] = useState(false);
    return (
        <SheetFrame {...heading} onClose={hasChanges ? () => setIsAsking(true) : close}>
            {children}
            {isAsking && (
                <ConfirmDialog
                    title="Close without saving?"
                    text="What you typed will be lost."
                    action="Discard"
                    onConfirm={close}
                    onCancel={() => setIsAsking(false)}
                />
            )}
        </SheetFrame>
    );
}
