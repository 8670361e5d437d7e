import type { MonthOfFirstInnings } from '../../domain/firstInningRecords';
import type { Game } from '../../domain/game';
import type { Day, Month } from '../../domain/leagueDay';
import type { Pitcher } from '../../domain/pitchers';
import type { SeasonCalendar } from '../../domain/seasonCalendar';
import type { TeamBatting, TeamTotals } from '../../domain/teamSplits';

/** Each call is one request, and rejects when it fails. Nothing here is cached. */
export interface StatsProvider {
    /** Every listing from the first day to the last. Keep a range inside one calendar year. */
    getGames(from: Day, to: Day): Promise<Game[]>;
    /** Each pitcher's regular season as it stood on the morning of the day. */
    getPitchersBefore(day: Day, playerIds: number[]): Promise<Pitcher[]>;
    getPitcherSeasons(season: number, playerIds: number[]): Promise<Pitcher[]>;
    /** Always the season so far: the feed cannot give it as of a past day. */
    getTeamBatting(season: number): Promise<TeamBatting[]>;
    /** For a season that has been played. */
    getTeamTotals(season: number): Promise<TeamTotals[]>;
    getFirstInnings(month: Month): Promise<MonthOfFirstInnings>;
    getCalendar(season: number): Promise<SeasonCalendar>;
}
