// Every request that is cached, with the rule for how long its answer stays fresh.
import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { needsLiveRefresh } from '../../domain/firstInning';
import { type Day, lastDayOf, leagueDayAt, type Month, seasonOf } from '../../domain/leagueDay';
import type { FirstPitch } from '../../domain/weather';
import type { Services } from '../../services/services';
import type { CachedData, CacheEntry, CacheKey, CacheKind } from './cacheEntries';

export interface FeedRequest<Kind extends CacheKind = CacheKind> {
    key: CacheKey<Kind>;
    /** What a batched request asks about. An answer that leaves any of it out is not fresh. */
    covers?: string[];
    isFresh(entry: CacheEntry<Kind>, now: Date): boolean;
    send(services: Services): Promise<CachedData[Kind]>;
}

export const SLATE_FRESH_MS = 10 * millisecondsInMinute;
export const LIVE_SLATE_FRESH_MS = 30 * millisecondsInSecond;
const WEATHER_FRESH_MS = 30 * millisecondsInMinute;
const STATS_FRESH_MS = 6 * millisecondsInHour;

function isYoungerThan(limitMs: number, { fetchedAt }: CacheEntry, now: Date): boolean {
    const age = now.getTime() - Date.parse(fetchedAt);
    // An age under 0 means that the phone's clock was turned back.
    return age >= 0 && age < limitMs;
}

function areStatsFresh(entry: CacheEntry, now: Date): boolean {
    return isYoungerThan(STATS_FRESH_MS, entry, now) && leagueDayAt(entry.fetchedAt) === leagueDayAt(now);
}

/** A month is kept for good once it and all its games are over. */
export function isMonthClosed(month: Month, { data, fetchedAt }: CacheEntry<'firstInnings'>): boolean {
    return data.allOver && leagueDayAt(fetchedAt) > lastDayOf(month);
}

export function slateRequest(day: Day): FeedRequest<'slate'> {
    return {
        key: `slate/${day}`,
        isFresh(entry, now) {
            const isLive = entry.data.some((game) => needsLiveRefresh(game, now));
            return isYoungerThan(isLive ? LIVE_SLATE_FRESH_MS : SLATE_FRESH_MS, entry, now);
        },
        send: ({ stats }) => stats.getGames(day, day),
    };
}

export function startersRequest(day: Day, playerIds: number[]): FeedRequest<'starters'> {
    return {
        key: `starters/${day}`,
        covers: playerIds.map(String),
        isFresh: areStatsFresh,
        send: ({ stats }) => stats.getPitchersBefore(day, playerIds),
    };
}

export function startersLastSeasonRequest(day: Day, playerIds: number[]): FeedRequest<'startersLastSeason'> {
    return {
        key: `startersLastSeason/${day}`,
        covers: playerIds.map(String),
        isFresh: () => true,
        send: ({ stats }) => stats.getPitcherSeasons(seasonOf(day) - 1, playerIds),
    };
}

export function weatherRequest(day: Day, firstPitches: FirstPitch[]): FeedRequest<'weather'> {
    return {
        key: `weather/${day}`,
        covers: firstPitches.map(({ park, hour }) => `${park.venueId}@${hour}`),
        isFresh: (entry, now) => isYoungerThan(WEATHER_FRESH_MS, entry, now),
        send: ({ weather }) => weather.getWeather(day, firstPitches),
    };
}

export function firstInningsRequest(month: Month): FeedRequest<'firstInnings'> {
    return {
        key: `firstInnings/${month}`,
        isFresh: (entry, now) => isMonthClosed(month, entry) || areStatsFresh(entry, now),
        send: ({ stats }) => stats.getFirstInnings(month),
    };
}

export function teamBattingRequest(season: number): FeedRequest<'teamBatting'> {
    return { key: `teamBatting/${season}`, isFresh: areStatsFresh, send: ({ stats }) => stats.getTeamBatting(season) };
}

export function teamsLastSeasonRequest(season: number): FeedRequest<'teamsLastSeason'> {
    return { key: `teamsLastSeason/${season}`, isFresh: () => true, send: ({ stats }) => stats.getTeamTotals(season - 1) };
}

export function calendarRequest(season: number): FeedRequest<'calendar'> {
    return { key: `calendar/${season}`, isFresh: areStatsFresh, send: ({ stats }) => stats.getCalendar(season) };
}

/** The same request, sent however fresh its answer is. */
export function forced(request: FeedRequest): FeedRequest {
    return { ...request, isFresh: () => false };
}
