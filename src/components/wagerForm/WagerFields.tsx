import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native-paper';
import { MAX_NOTE_LENGTH } from '../../domain/wagerLimits';
import { useAppSelector } from '../../hooks/useStore';
import { selectOddsFormat } from '../../state/preferences/preferencesSlice';
import { figure } from '../../utils/formatNumbers';
import { Caption } from '../common/AppText';
import { Field, Problem } from '../common/Field';
import { OddsField } from '../common/OddsField';
import { Pair } from '../common/Pair';
import { Segments } from '../common/Segments';
import type { WagerFormState } from './useWagerForm';

const PICKS = { NRFI: 'NRFI · no run', YRFI: 'YRFI · a run' };

export function WagerFields({ state: { form, winnings } }: { state: WagerFormState }): ReactNode {
    const format = useAppSelector(selectOddsFormat);
    const { control } = form;
    const { field: pick } = useController({ control, name: 'pick' });
    const { field: odds, fieldState: oddsState } = useController({ control, name: 'odds' });
    const { field: stake, fieldState: stakeState } = useController({ control, name: 'stake' });
    const { field: note, fieldState: noteState } = useController({ control, name: 'note' });

    return (
        <>
            <Segments title="Pick" labels={PICKS} value={pick.value} onChange={pick.onChange} />
            <Pair>
                <OddsField label="Odds" format={format} value={odds.value} onChange={odds.onChange} error={oddsState.invalid} />
                <Field
                    label="Stake"
                    keyboardType="decimal-pad"
                    selectTextOnFocus
                    value={stake.value}
                    onChangeText={stake.onChange}
                    error={stakeState.invalid}
                    right={<TextInput.Affix text="units" />}
                />
            </Pair>
            <Problem text={oddsState.error?.message} />
            <Problem text={stakeState.error?.message} />
            {winnings !== null && <Caption>To win {figure(winnings, 2)} units</Caption>}
            <Field
                label="Note (optional)"
                value={note.value}
                onChangeText={note.onChange}
                error={noteState.invalid}
                right={<TextInput.Affix text={`${note.value.length}/${MAX_NOTE_LENGTH}`} />}
            />
            <Problem text={noteState.error?.message} />
        </>
    );
}
