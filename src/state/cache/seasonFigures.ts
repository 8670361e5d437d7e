import { halvesBefore } from '../../domain/firstInningRecords';
import { type Day, seasonMonthsThrough, seasonOf } from '../../domain/leagueDay';
import type { SeasonFigures } from '../../domain/teamSplits';
import { oldestFetch } from '../../utils/oldestFetch';
import type { CacheEntries } from './cacheEntries';
import { type FeedRequest, firstInningsRequest, isMonthClosed, teamBattingRequest } from './feedRequests';

/** The requests behind every club's figures on the morning of a day. */
export function seasonRequests(day: Day): FeedRequest[] {
    return [teamBattingRequest(seasonOf(day)), ...seasonMonthsThrough(day).map(firstInningsRequest)];
}

export function seasonFigures(entries: CacheEntries, day: Day): SeasonFigures {
    const season = seasonOf(day);
    const batting = entries[`teamBatting/${season}`];
    const months = seasonMonthsThrough(day).map((month) => ({ month, entry: entries[`firstInnings/${month}`] }));
    const played = months.flatMap(({ entry }) => entry?.data.played ?? []);
    const openMonths = months.flatMap(({ month, entry }) => (entry && !isMonthClosed(month, entry) ? entry : []));
    return {
        season,
        batting: batting?.data ?? null,
        // A missing month means no first-inning rates, not rates from the other months.
        halves: months.every(({ entry }) => entry) ? halvesBefore(day, played) : null,
        fetchedAt: oldestFetch([batting, ...openMonths]),
    };
}
