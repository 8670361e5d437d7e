import { lastDayOf, seasonOf } from '../../domain/leagueDay';
import { createFeedClient, type FeedAddress } from '../feedClient';
import { calendarAnswer } from './calendar';
import { FIRST_INNINGS_FIELDS, firstInningsAnswer } from './firstInnings';
import { gameLogsAnswer, PEOPLE_FIELDS, seasonLinesAnswer } from './people';
import { SCHEDULE_FIELDS, scheduleAnswer } from './schedule';
import type { StatsProvider } from './statsProvider';
import { TEAM_STATS_FIELDS, teamBattingAnswer, teamTotalsAnswer } from './teamStats';

export const MLB_STATS_URL = 'https://statsapi.mlb.com';

const MAJOR_LEAGUES = 1;

// A page holds 50 rows unless told otherwise, and the splits come to 60.
const TEAM_STATS_QUERY = { group: 'hitting', sportIds: MAJOR_LEAGUES, limit: 100, fields: TEAM_STATS_FIELDS };

function peopleQuery(playerIds: number[], type: 'gameLog' | 'season', season: number): Record<string, string> {
    const hydrate = `stats(group=[pitching],type=[${type}],season=${season})`;
    return { personIds: playerIds.join(','), hydrate, fields: PEOPLE_FIELDS };
}

export function createMlbStats(address: FeedAddress): StatsProvider {
    const get = createFeedClient(address);
    return {
        getGames(from, to) {
            const days = from === to ? { date: from } : { startDate: from, endDate: to };
            const hydrate = 'probablePitcher,linescore,weather';
            return get('/api/v1/schedule', { sportId: MAJOR_LEAGUES, ...days, hydrate, fields: SCHEDULE_FIELDS }, scheduleAnswer);
        },
        getPitchersBefore(day, playerIds) {
            return get('/api/v1/people', peopleQuery(playerIds, 'gameLog', seasonOf(day)), gameLogsAnswer(day));
        },
        getPitcherSeasons(season, playerIds) {
            return get('/api/v1/people', peopleQuery(playerIds, 'season', season), seasonLinesAnswer);
        },
        getTeamBatting(season) {
            const query = { stats: 'statSplits', sitCodes: 'vl,vr', season, ...TEAM_STATS_QUERY };
            return get('/api/v1/teams/stats', query, teamBattingAnswer);
        },
        getTeamTotals(season) {
            return get('/api/v1/teams/stats', { stats: 'season', season, ...TEAM_STATS_QUERY }, teamTotalsAnswer);
        },
        getFirstInnings(month) {
            const query = {
                sportId: MAJOR_LEAGUES,
                gameTypes: 'R',
                startDate: `${month}-01`,
                endDate: lastDayOf(month),
                hydrate: 'probablePitcher,linescore',
                fields: FIRST_INNINGS_FIELDS,
            };
            return get('/api/v1/schedule', query, firstInningsAnswer);
        },
        getCalendar(season) {
            return get(`/api/v1/seasons/${season}`, { sportId: MAJOR_LEAGUES }, calendarAnswer);
        },
    };
}
