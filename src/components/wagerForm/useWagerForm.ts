import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import isEqual from 'fast-deep-equal';
import { type Wager, winningsOf } from '../../domain/wager';
import type { WagerTerms } from '../../domain/wagerTerms';
import { useAppSelector } from '../../hooks/useStore';
import { useWrite, type Write } from '../../hooks/useWrite';
import { selectOddsFormat } from '../../state/preferences/preferencesSlice';
import { goBack } from '../../utils/navigation';
import { formSchema, type FormValues, formValuesOf } from './formValues';
import { useUnsavedForms } from './UnsavedForms';

const SAVE_MESSAGES = { done: 'Saved', failed: 'The wager could not be saved. Free some space on the phone and try again.' };

export interface WagerFormState extends Write {
    form: UseFormReturn<FormValues, unknown, WagerTerms>;
    hasChanges: boolean;
    /** What the wager would win as it is typed, once that can be said. */
    winnings: number | null;
    /** Leaves the sheet and forgets what was typed. */
    close: () => void;
}

export function useWagerForm(start: Partial<Wager>): WagerFormState {
    const format = useAppSelector(selectOddsFormat);
    const unsaved = useUnsavedForms();
    const key = [start.id, start.gameDate, start.gamePk, start.pick, start.oddsAmerican, format].join();
    const schema = formSchema(start, format);
    const untouched = formValuesOf(start, format);
    const form = useForm({ resolver: zodResolver(schema), defaultValues: unsaved.get(key) ?? untouched });
    const typed = useWatch({ control: form.control });

    const { subscribe } = form;
    useEffect(
        () => subscribe({ formState: { values: true }, callback: ({ values }) => unsaved.set(key, values) }),
        [subscribe, unsaved, key]
    );

    function close(): void {
        unsaved.delete(key);
        goBack();
    }

    const terms = schema.safeParse(typed).data;
    const winnings = terms ? winningsOf(terms) : null;
    return { ...useWrite(SAVE_MESSAGES, close), form, hasChanges: !isEqual(typed, untouched), winnings, close };
}
