import type { PlayedFirstInning } from '../../src/domain/firstInningRecords';
import type { Game } from '../../src/domain/game';
import { type Day, monthOf } from '../../src/domain/leagueDay';
import type { Pitcher } from '../../src/domain/pitchers';
import type { SeasonCalendar } from '../../src/domain/seasonCalendar';
import type { TeamBatting } from '../../src/domain/teamSplits';
import type { FirstPitch, Weather } from '../../src/domain/weather';
import type { Services } from '../../src/services/services';
import type { StandInNetwork } from './standInNetwork';

/** The facts that the stand-in feeds serve: the sample days, or a league that a test or the benchmark makes up. */
export interface League {
    games(): Game[];
    pitchersBefore(day: Day): Pitcher[];
    pitchersLastSeason(): Pitcher[];
    teamBatting(season: number): TeamBatting[];
    firstInnings(): PlayedFirstInning[];
    forecast(firstPitch: FirstPitch): Weather | null;
    calendar(season: number): SeasonCalendar;
}

function only(playerIds: number[], pitchers: Pitcher[]): Pitcher[] {
    return pitchers.filter(({ playerId }) => playerIds.includes(playerId));
}

export function createStandInFeeds(league: League, network: StandInNetwork): Pick<Services, 'stats' | 'weather'> {
    return {
        stats: {
            getGames: (from, to) => network.reach(() => league.games().filter(({ date }) => date >= from && date <= to)),
            getPitchersBefore: (day, playerIds) => network.reach(() => only(playerIds, league.pitchersBefore(day))),
            getPitcherSeasons: (_season, playerIds) => network.reach(() => only(playerIds, league.pitchersLastSeason())),
            getTeamBatting: (season) => network.reach(() => league.teamBatting(season)),
            getTeamTotals: (season) => network.reach(() => league.teamBatting(season)),
            getFirstInnings: (month) =>
                network.reach(() => ({
                    played: league.firstInnings().filter(({ date }) => monthOf(date) === month),
                    allOver: true,
                })),
            getCalendar: (season) => network.reach(() => league.calendar(season)),
        },
        weather: {
            getWeather: (_day, firstPitches) =>
                network.reach(() => {
                    const forecasts = firstPitches.flatMap((firstPitch) => league.forecast(firstPitch) ?? []);
                    return { forecasts, current: forecasts };
                }),
        },
    };
}
