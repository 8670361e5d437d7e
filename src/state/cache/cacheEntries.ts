import type { MonthOfFirstInnings } from '../../domain/firstInningRecords';
import type { Game } from '../../domain/game';
import type { KeptInputs } from '../../domain/keptInputs';
import type { Pitcher } from '../../domain/pitchers';
import type { SeasonCalendar } from '../../domain/seasonCalendar';
import type { TeamBatting, TeamTotals } from '../../domain/teamSplits';
import type { WeatherReport } from '../../domain/weather';

export interface CachedData {
    // Kept by day.
    slate: Game[];
    starters: Pitcher[];
    startersLastSeason: Pitcher[];
    weather: WeatherReport;
    inputs: Record<Game['gamePk'], KeptInputs>;
    // Kept by month.
    firstInnings: MonthOfFirstInnings;
    // Kept by season.
    teamBatting: TeamBatting[];
    teamsLastSeason: TeamTotals[];
    calendar: SeasonCalendar;
}

export type CacheKind = keyof CachedData;

/** The kind, then the day, month or season that it serves: `slate/2026-06-19`. */
export type CacheKey<Kind extends CacheKind = CacheKind> = `${Kind}/${string}`;

export interface CacheEntry<Kind extends CacheKind = CacheKind> {
    data: CachedData[Kind];
    fetchedAt: string;
    /** The pitchers or first pitches that a batched request asked about. */
    covers: string[];
}

export type CacheEntries = { [Kind in CacheKind as CacheKey<Kind>]: CacheEntry<Kind> };
