import { createSelector } from '@reduxjs/toolkit';
import { scoringRate } from '../../domain/firstInningRecords';
import { type Day, seasonOf } from '../../domain/leagueDay';
import { leagueSplits, type TeamSplits } from '../../domain/teamSplits';
import { askAll } from '../cache/ask';
import type { CacheEntries } from '../cache/cacheEntries';
import { selectEntries, selectFailures } from '../cache/cacheSlice';
import { seasonFigures, seasonRequests } from '../cache/seasonFigures';
import type { RootState } from '../rootReducer';
import { selectToday } from '../slate/slateSlice';
import type { AppThunk } from '../thunk';

export interface LeagueTable {
    season: number;
    isLastSeason: boolean;
    teams: TeamSplits[];
    leagueRate: number | null;
    /** When the figures were fetched, if a refresh of them has failed. */
    lastUpdated: string | null;
}

/** Today, or before Opening Day's games are in, the end of last season. */
function tableDay(entries: CacheEntries, today: Day): Day {
    return seasonFigures(entries, today).halves?.length === 0 ? `${seasonOf(today) - 1}-12-31` : today;
}

export function loadLeagueTable(): AppThunk {
    return async (dispatch, getState) => {
        const today = selectToday(getState());
        await dispatch(askAll(seasonRequests(today)));
        const day = tableDay(selectEntries(getState()), today);
        if (day !== today) await dispatch(askAll(seasonRequests(day)));
    };
}

export const selectLeagueTable: (state: RootState) => LeagueTable | 'loading' | 'failed' = createSelector(
    [selectEntries, selectFailures, selectToday],
    (entries, failures, today) => {
        const day = tableDay(entries, today);
        const figures = seasonFigures(entries, day);
        const hasFailed = seasonRequests(day).some(({ key }) => key in failures);
        if (!figures.halves || !figures.batting) return hasFailed ? 'failed' : 'loading';
        return {
            season: figures.season,
            isLastSeason: day !== today,
            teams: leagueSplits(figures),
            leagueRate: scoringRate(figures.halves),
            lastUpdated: hasFailed ? figures.fetchedAt : null,
        };
    }
);
