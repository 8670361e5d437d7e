import type { ReactNode } from 'react';
import type { Wager } from '../../domain/wager';
import { useAppDispatch } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { deleteWager } from '../../state/wagers/wagerChanges';
import { longDate } from '../../utils/formatDates';
import { stakeText } from '../../utils/formatNumbers';
import { dotted } from '../../utils/joinParts';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { gameNumberText } from '../slate/gameWords';

interface Props {
    wager: Wager;
    onCancel: () => void;
    onDeleted: () => void;
}

export function DeleteWagerDialog({ wager, onCancel, onDeleted }: Props): ReactNode {
    const dispatch = useAppDispatch();
    const { write, problem } = useWrite({ done: 'Wager deleted', failed: 'The wager could not be deleted. Try again.' }, onDeleted);
    return (
        <ConfirmDialog
            title="Delete this wager?"
            text={`${wager.pick} on ${dotted(wager.gameLabel, gameNumberText(wager))}, ${longDate(wager.gameDate)}, for ${stakeText(wager.stake)}. This cannot be undone.`}
            action="Delete wager"
            problem={problem}
            onConfirm={() => write(() => dispatch(deleteWager(wager.id)))}
            onCancel={onCancel}
        />
    );
}
