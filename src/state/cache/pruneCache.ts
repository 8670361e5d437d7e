import { type Day, isWithinReach, seasonMonthsThrough, seasonOf } from '../../domain/leagueDay';
import type { AppThunk } from '../thunk';
import type { CacheEntries } from './cacheEntries';
import { selectEntries } from './cacheSlice';
import { dropEntries } from './cacheStorage';

/** Trends shows last season until this one has a day's games behind it. */
function oldestSeasonShown(entries: CacheEntries, today: Day): number {
    const hasBegun = seasonMonthsThrough(today).some((month) =>
        entries[`firstInnings/${month}`]?.data.played.some(({ date }) => date < today)
    );
    return hasBegun ? seasonOf(today) : seasonOf(today) - 1;
}

/** Drops the days that the arrows do not reach and the seasons that are no longer shown. */
export function pruneCache(today: Day): AppThunk<void> {
    return (dispatch, getState) => {
        const oldestSeason = oldestSeasonShown(selectEntries(getState()), today);
        dispatch(
            dropEntries((key) => {
                const period = key.slice(key.indexOf('/') + 1);
                const isDay = period.length === today.length;
                return isDay ? !isWithinReach(period, today) : seasonOf(period) < oldestSeason;
            })
        );
    };
}
