import isEqual from 'fast-deep-equal';
import { scoringRate } from '../../domain/firstInningRecords';
import { type DayFigures, gatherInputs } from '../../domain/gameInputs';
import { keepInputs } from '../../domain/keptInputs';
import type { Day } from '../../domain/leagueDay';
import { leagueSplits } from '../../domain/teamSplits';
import type { CacheEntries } from '../cache/cacheEntries';
import { cacheEntry } from '../cache/cacheStorage';
import { seasonFigures } from '../cache/seasonFigures';
import type { AppThunk } from '../thunk';
import { unfrozenGames } from './dayRequests';

function dayFigures(entries: CacheEntries, day: Day): DayFigures {
    const season = seasonFigures(entries, day);
    const starters = entries[`starters/${day}`];
    return {
        slate: entries[`slate/${day}`]?.data ?? [],
        season,
        league: leagueSplits(season),
        leagueFirstInningRate: scoringRate(season.halves ?? []),
        starters: starters ? { pitchers: starters.data, fetchedAt: starters.fetchedAt } : null,
        forecasts: entries[`weather/${day}`]?.data.forecasts ?? [],
    };
}

/** Brings each game's kept inputs up to date with the cache. Call it only once the day's requests have answered or failed. */
export function updateInputs(day: Day): AppThunk<void> {
    return (dispatch, getState, { now }) => {
        const { entries, failures } = getState().cache;
        const games = unfrozenGames(entries, day);
        if (games.length === 0) return;

        const figures = dayFigures(entries, day);
        const load = { at: now(), scheduleFailed: `slate/${day}` in failures };
        const before = entries[`inputs/${day}`]?.data ?? {};
        const after = { ...before };
        for (const game of games) {
            after[game.gamePk] = keepInputs(game, before[game.gamePk], gatherInputs(game, figures), load);
        }
        if (isEqual(before, after)) return;
        dispatch(cacheEntry(`inputs/${day}`, { data: after, fetchedAt: load.at.toISOString(), covers: [] }));
    };
}
