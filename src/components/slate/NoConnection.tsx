import type { ReactNode } from 'react';
import { useSingleRun } from '../../hooks/useSingleRun';
import { useAppDispatch } from '../../hooks/useStore';
import { refreshApp } from '../../state/lifecycle';
import { ActionButton } from '../common/ActionButton';
import { Vacancy } from '../common/Vacancy';

export function NoConnection(): ReactNode {
    const dispatch = useAppDispatch();
    const { isRunning, run } = useSingleRun();
    return (
        <Vacancy
            title="No connection — pull to retry"
            text="The schedule could not be reached, and this day is not saved on the phone."
        >
            <ActionButton kind="outlined" label="Try again" busy={isRunning} onPress={() => run(() => dispatch(refreshApp()))} />
        </Vacancy>
    );
}
