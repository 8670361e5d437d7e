import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useSingleRun } from '../../hooks/useSingleRun';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { loadLeagueTable, selectLeagueTable } from '../../state/trends/leagueTable';
import { ActionButton } from '../common/ActionButton';
import { LastUpdated } from '../common/LastUpdated';
import { Notice } from '../common/Notice';
import { Spinner } from '../common/Spinner';
import { Vacancy } from '../common/Vacancy';
import { TeamsTable } from './TeamsTable';

export function TeamsView(): ReactNode {
    const dispatch = useAppDispatch();
    const table = useAppSelector(selectLeagueTable);
    const { isRunning, run } = useSingleRun();
    const isLoading = table === 'loading';
    useFocusEffect(useCallback(() => void dispatch(loadLeagueTable()), [dispatch]));
    // Also when the table turns to loading, as it does on learning that this season has yet to begin.
    useEffect(() => {
        if (isLoading) void dispatch(loadLeagueTable());
    }, [isLoading, dispatch]);

    if (isLoading) return <Spinner label="Loading the season" />;
    if (table === 'failed') {
        return (
            <Vacancy title="The season could not be loaded" text="Check your connection and try again.">
                <ActionButton
                    kind="outlined"
                    label="Try again"
                    busy={isRunning}
                    onPress={() => run(() => dispatch(loadLeagueTable()))}
                />
            </Vacancy>
        );
    }
    return (
        <>
            <LastUpdated at={table.lastUpdated} strip={false} />
            {table.isLastSeason && (
                <Notice lines={[`This is last season, ${table.season}. New figures start after Opening Day.`]} />
            )}
            <TeamsTable {...table} />
        </>
    );
}
