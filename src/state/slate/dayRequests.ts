// The requests that can be made only once a day's slate is known.
import { type Game, isOver, isResumption, starterIdsOf } from '../../domain/game';
import type { Day } from '../../domain/leagueDay';
import { comingSeason } from '../../domain/seasonCalendar';
import type { Sides } from '../../domain/sides';
import { firstPitchOf } from '../../domain/weather';
import type { CacheEntries } from '../cache/cacheEntries';
import {
    calendarRequest,
    type FeedRequest,
    startersLastSeasonRequest,
    startersRequest,
    weatherRequest,
} from '../cache/feedRequests';

function distinctIds(pairs: Sides<number | null>[]): number[] {
    const ids = pairs.flatMap(({ away, home }) => [away, home]).filter((id) => id !== null);
    return [...new Set(ids)];
}

/** The day's games whose inputs can still change. */
export function unfrozenGames(entries: CacheEntries, day: Day): Game[] {
    const slate = entries[`slate/${day}`]?.data ?? [];
    return slate.filter((game) => !isResumption(game) && !entries[`inputs/${day}`]?.data[game.gamePk]?.frozen);
}

/** The starters and weather that the day's scores wait for. A frozen game needs neither, but shows the weather until it ends. */
export function gameRequests(entries: CacheEntries, day: Day): FeedRequest[] {
    const slate = entries[`slate/${day}`]?.data ?? [];
    const unfrozen = unfrozenGames(entries, day);
    const starterIds = distinctIds(unfrozen.map(starterIdsOf));
    const firstPitches = slate
        .filter((game) => unfrozen.includes(game) || !(isOver(game) || isResumption(game)))
        .flatMap((game) => firstPitchOf(game, slate) ?? []);
    return [startersRequest(day, starterIds), weatherRequest(day, firstPitches)];
}

/** What no score waits for: the starters' last season, or on a day without games, the league's calendar. */
export function extraRequests(entries: CacheEntries, day: Day): FeedRequest[] {
    const slate = entries[`slate/${day}`]?.data;
    if (!slate) return [];
    if (slate.length === 0) return [calendarRequest(comingSeason(day))];
    // A game can keep a starter whom the schedule has since dropped.
    const kept = Object.values(entries[`inputs/${day}`]?.data ?? {}).map(({ inputs }) => inputs.starterIds);
    return [startersLastSeasonRequest(day, distinctIds([...slate.map(starterIdsOf), ...kept]))];
}
