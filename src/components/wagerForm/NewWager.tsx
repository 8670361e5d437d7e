import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import type { Game } from '../../domain/game';
import { clubsLabel } from '../../domain/teams';
import type { Wager } from '../../domain/wager';
import { useAppDispatch } from '../../hooks/useStore';
import { logWager } from '../../state/wagers/wagerChanges';
import { weekdayAndDate } from '../../utils/formatDates';
import { dotted } from '../../utils/joinParts';
import { ActionButton } from '../common/ActionButton';
import { Problem } from '../common/Field';
import { gameNumberText } from '../slate/gameWords';
import { FormFrame } from './FormFrame';
import { GamePicker } from './GamePicker';
import { useWagerForm } from './useWagerForm';
import { WagerFields } from './WagerFields';

interface Props {
    /** Without one, the user picks the game. */
    fixedGame?: Game;
    start: Partial<Wager>;
}

function gameText(game: Game): string {
    return dotted(clubsLabel(game), gameNumberText(game), weekdayAndDate(game.date));
}

export function NewWager({ fixedGame, start }: Props): ReactNode {
    const dispatch = useAppDispatch();
    const [isPicking, setIsPicking] = useState(false);
    const state = useWagerForm({ ...start, gameDate: fixedGame?.date, gamePk: fixedGame?.gamePk });
    const { field: picked, fieldState } = useController({ control: state.form.control, name: 'game' });
    const game = fixedGame ?? picked.value;
    const save = state.form.handleSubmit((terms) => game && state.write(() => dispatch(logWager(game, terms))));

    return (
        <FormFrame title="Log wager" subtitle={fixedGame && gameText(fixedGame)} state={state}>
            {!fixedGame && (
                <ActionButton
                    kind="outlined"
                    icon="baseball"
                    label={game ? gameText(game) : 'Pick the game'}
                    onPress={() => setIsPicking(true)}
                />
            )}
            <Problem text={fieldState.error?.message} />
            <WagerFields state={state} />
            <Problem text={state.problem} />
            <ActionButton label="Save" busy={state.isWriting} onPress={save} />
            <GamePicker visible={isPicking} onPick={picked.onChange} onClose={() => setIsPicking(false)} />
        </FormFrame>
    );
}
