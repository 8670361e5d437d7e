// The schedule as the wager log needs it. It is asked for by date range, so that no request tells which games were bet.
import { type Game, isResumption } from '../../domain/game';
import { type Day, monthOf, seasonOf, shiftDay } from '../../domain/leagueDay';
import { byStartTime } from '../../domain/slateOrder';
import type { StatsProvider } from '../../services/mlb/statsProvider';
import { selectEntries } from '../cache/cacheSlice';
import { selectToday } from '../slate/slateSlice';
import type { AppThunk } from '../thunk';

interface DayRange {
    from: Day;
    to: Day;
}

export interface RecentGames {
    /** The latest day first. */
    days: { day: Day; games: Game[] }[];
    /** The schedule could not be had, so these are only the days in the cache. */
    isPartial: boolean;
}

export const PICKER_DAYS = 10;

// Few enough that none waits out its timeout behind the others.
const REQUESTS_AT_ONCE = 4;

/** One range for each month that the days fall in. */
export function monthlyRanges(days: Day[]): DayRange[] {
    const ranges = new Map<string, DayRange>();
    for (const day of [...new Set(days)].sort()) {
        ranges.set(monthOf(day), { from: ranges.get(monthOf(day))?.from ?? day, to: day });
    }
    return [...ranges.values()];
}

/** Rejects if any month fails. */
export async function gamesAround(days: Day[], stats: StatsProvider): Promise<Game[]> {
    const waiting = monthlyRanges(days);
    const months: Game[][] = [];
    while (waiting.length > 0) {
        const ranges = waiting.splice(0, REQUESTS_AT_ONCE);
        months.push(...(await Promise.all(ranges.map(({ from, to }) => stats.getGames(from, to)))));
    }
    return months.flat();
}

export function loadRecentGames(): AppThunk<Promise<RecentGames>> {
    return async (_dispatch, getState, { stats }) => {
        const today = selectToday(getState());
        const recent = Array.from({ length: PICKER_DAYS }, (_, back) => shiftDay(today, -back));
        const earliest = recent.findLast((day) => seasonOf(day) === seasonOf(today)) ?? today;
        const fetched = await stats.getGames(earliest, today).catch(() => null);
        const gamesOn = (day: Day): Game[] => {
            const listed = fetched ?? selectEntries(getState())[`slate/${day}`]?.data ?? [];
            return listed.filter((game) => game.date === day && !isResumption(game)).sort(byStartTime);
        };
        const days = recent.map((day) => ({ day, games: gamesOn(day) })).filter(({ games }) => games.length > 0);
        return { days, isPartial: fetched === null };
    };
}
