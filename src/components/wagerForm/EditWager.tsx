import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import type { Wager } from '../../domain/wager';
import { useAppDispatch } from '../../hooks/useStore';
import { editWager } from '../../state/wagers/wagerChanges';
import { weekdayAndDate } from '../../utils/formatDates';
import { dotted } from '../../utils/joinParts';
import { ActionButton } from '../common/ActionButton';
import { Caption } from '../common/AppText';
import { Problem } from '../common/Field';
import { Pair } from '../common/Pair';
import { Segments } from '../common/Segments';
import { gameNumberText } from '../slate/gameWords';
import { DeleteWagerDialog } from '../wagers/DeleteWagerDialog';
import { STATUS_NAMES } from '../wagers/wagerWords';
import { FormFrame } from './FormFrame';
import { useWagerForm } from './useWagerForm';
import { WagerFields } from './WagerFields';

const { won, lost, void: voided } = STATUS_NAMES;
const STATUS_CHOICES = { automatic: 'Auto', won, lost, void: voided };

export function EditWager({ wager }: { wager: Wager }): ReactNode {
    const dispatch = useAppDispatch();
    const [isDeleting, setIsDeleting] = useState(false);
    const state = useWagerForm(wager);
    const { field: status } = useController({ control: state.form.control, name: 'status' });
    const save = state.form.handleSubmit((terms) => state.write(() => dispatch(editWager(wager.id, terms))));
    const subtitle = dotted(
        wager.gameLabel,
        gameNumberText(wager),
        weekdayAndDate(wager.gameDate),
        state.hasChanges && 'Not saved yet'
    );

    return (
        <FormFrame title="Edit wager" subtitle={subtitle} state={state}>
            <WagerFields state={state} />
            <Segments title="Status" labels={STATUS_CHOICES} value={status.value} onChange={status.onChange} />
            <Caption>
                {status.value === 'automatic'
                    ? 'The status settles itself when the game ends.'
                    : 'The status stays as you set it until you choose Auto.'}
            </Caption>
            <Problem text={state.problem} />
            <Pair>
                <ActionButton kind="danger" label="Delete" onPress={() => setIsDeleting(true)} />
                <ActionButton label="Save" busy={state.isWriting} onPress={save} />
            </Pair>
            {isDeleting && <DeleteWagerDialog wager={wager} onCancel={() => setIsDeleting(false)} onDeleted={state.close} />}
        </FormFrame>
    );
}
