import { z } from 'zod';
import { type Game, hasBegun, type Inning, type Interruption, type Stage } from '../../domain/game';
import type { Day } from '../../domain/leagueDay';
import { bySide } from '../../domain/sides';
import { tolerantList } from '../feedClient';
import { firstInningRunsOf, listedInnings, type ListedStatus, listedStatus, listedTeams, statusOf } from './listing';

export const SCHEDULE_FIELDS = [
    'dates,date,games,gamePk,gameType,gameDate,doubleHeader,gameNumber,rescheduleGameDate,resumedFromDate',
    'status,codedGameState,detailedState,statusCode,startTimeTBD,reason',
    'teams,away,home,team,id,name,probablePitcher,fullName',
    'venue,weather,condition',
    'linescore,currentInning,inningState,outs,innings,runs',
].join(',');

const STAGE_BY_GAME_TYPE: Record<string, Stage> = {
    R: 'regular',
    S: 'spring',
    A: 'allStar',
    F: 'postseason',
    D: 'postseason',
    L: 'postseason',
    W: 'postseason',
};

const PART_BY_INNING_STATE: Record<string, Inning['part']> = { Top: 'top', Middle: 'middle', Bottom: 'bottom', End: 'end' };
const SUSPENDED_CODES = ['T', 'U'];
const CANCELLED_CODE = 'C';
const SHUT_ROOF_CONDITIONS = ['Dome', 'Roof Closed'];
const NO_VENUE = { id: 0, name: 'Ballpark TBD' };

const listing = z.object({
    gamePk: z.number(),
    gameType: z.string().default('R'),
    gameDate: z.iso.datetime({ offset: true }),
    status: listedStatus,
    teams: listedTeams,
    venue: z.object({ id: z.number(), name: z.string().default(NO_VENUE.name) }).catch(NO_VENUE),
    weather: z
        .object({ condition: z.string().min(1) })
        .nullable()
        .catch(null),
    linescore: z
        .object({
            currentInning: z.number().optional(),
            inningState: z.string().default('Top'),
            outs: z.number().default(0),
            innings: listedInnings,
        })
        .nullable()
        .catch(null),
    doubleHeader: z.string().default('N'),
    gameNumber: z.number().default(1),
    rescheduleGameDate: z.iso.date().nullable().catch(null),
    resumedFromDate: z.iso.date().nullable().catch(null),
});

type Listing = z.infer<typeof listing>;

function interruptionOf(status: ListedStatus): Interruption | null {
    const { codedGameState = '', detailedState = '' } = status;
    if (codedGameState === CANCELLED_CODE) return 'cancelled';
    if (SUSPENDED_CODES.includes(codedGameState) && statusOf(status) === 'live') return 'suspended';
    return detailedState.startsWith('Delayed') ? 'delayed' : null;
}

function inningOf({ linescore }: Listing): Inning | null {
    if (!linescore?.currentInning) return null;
    return { number: linescore.currentInning, part: PART_BY_INNING_STATE[linescore.inningState] ?? 'top', outs: linescore.outs };
}

function announcedRoofOf({ weather }: Listing): Game['announcedRoof'] {
    if (!weather) return null;
    return SHUT_ROOF_CONDITIONS.includes(weather.condition) ? 'closed' : 'open';
}

function gameOf(date: Day, listed: Listing): Game {
    const { teams } = listed;
    const status = statusOf(listed.status);
    return {
        gamePk: listed.gamePk,
        date,
        startTime: listed.gameDate,
        startTimeSet: !listed.status.startTimeTBD,
        awayTeamId: teams.away.team.id,
        homeTeamId: teams.home.team.id,
        venueId: listed.venue.id,
        awayPitcherId: teams.away.probablePitcher?.id ?? null,
        homePitcherId: teams.home.probablePitcher?.id ?? null,
        status,
        // A linescore can show inning 1 hours early, and a game washed out in mid-play keeps its own.
        firstInningRuns: firstInningRunsOf(hasBegun({ status }) ? listed.linescore?.innings : []),
        stage: STAGE_BY_GAME_TYPE[listed.gameType] ?? 'exhibition',
        gameNumber: listed.doubleHeader === 'N' ? null : listed.gameNumber,
        interruption: interruptionOf(listed.status),
        reason: listed.status.reason ?? null,
        makeUpDate: listed.rescheduleGameDate,
        resumedFrom: listed.resumedFromDate,
        announcedRoof: announcedRoofOf(listed),
        inning: status === 'live' ? inningOf(listed) : null,
        teamNames: bySide((side) => teams[side].team.name),
        pitcherNames: bySide((side) => teams[side].probablePitcher?.fullName ?? null),
        venueName: listed.venue.name,
    };
}

// A game's day is the date that it is listed under: `gameDate` is UTC, and a rain-out's `officialDate` is its make-up's.
export const scheduleAnswer: z.ZodType<Game[]> = z
    .object({ dates: z.array(z.object({ date: z.iso.date(), games: tolerantList(listing) })) })
    .transform(({ dates }) => dates.flatMap(({ date, games }) => games.map((listed) => gameOf(date, listed))));
