import { z } from 'zod';
import type { MonthOfFirstInnings, PlayedFirstInning } from '../../domain/firstInningRecords';
import { isOver } from '../../domain/game';
import type { Day } from '../../domain/leagueDay';
import { bySide } from '../../domain/sides';
import { tolerantList } from '../feedClient';
import { firstInningRunsOf, listedInnings, listedStatus, listedTeams, statusOf } from './listing';

export const FIRST_INNINGS_FIELDS =
    'dates,date,games,gamePk,resumeGameDate,status,codedGameState,teams,away,home,team,id,probablePitcher,linescore,innings,runs';

const listing = z.object({
    gamePk: z.number(),
    resumeGameDate: z.string().optional(),
    status: listedStatus,
    teams: listedTeams,
    linescore: z.object({ innings: listedInnings }).optional(),
});

type Listing = z.infer<typeof listing>;

function playedFirstInning(date: Day, { gamePk, resumeGameDate, status, teams, linescore }: Listing): PlayedFirstInning | null {
    const { away, home } = firstInningRunsOf(linescore?.innings);
    // A suspended game ends as final under both of its dates, and counts under the second.
    if (statusOf(status) !== 'final' || resumeGameDate || away === null || home === null) return null;
    return {
        gamePk,
        date,
        teamIds: bySide((side) => teams[side].team.id),
        starterIds: bySide((side) => teams[side].probablePitcher?.id ?? null),
        runs: { away, home },
    };
}

export const firstInningsAnswer: z.ZodType<MonthOfFirstInnings> = z
    .object({ dates: z.array(z.object({ date: z.iso.date(), games: tolerantList(listing) })) })
    .transform(({ dates }) => ({
        played: dates.flatMap(({ date, games }) => games.flatMap((listed) => playedFirstInning(date, listed) ?? [])),
        allOver: dates.every(({ games }) => games.every((one) => one.resumeGameDate || isOver({ status: statusOf(one.status) }))),
    }));
