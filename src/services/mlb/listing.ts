// The parts of a schedule listing that both the slate and the season's first innings read.
import { z } from 'zod';
import type { GameStatus } from '../../domain/game';
import { bySide, type Sides } from '../../domain/sides';

// `abstractGameState` calls a rain-out "Final" and a warm-up "Live", so the coded state is read instead.
const STATUS_BY_CODE: Record<string, GameStatus> = {
    I: 'live', // in progress
    M: 'live', // manager's challenge
    N: 'live', // umpire's review
    T: 'live', // suspended
    U: 'live', // suspended
    O: 'final', // game over
    F: 'final',
    Q: 'final', // forfeit
    R: 'final', // forfeit
    D: 'postponed',
    C: 'postponed', // cancelled
};

// The one state coded T that is not a suspension.
const SCHEDULED_UNDER_T = 'T9';

export const listedStatus = z.object({
    codedGameState: z.string().optional(),
    statusCode: z.string().optional(),
    detailedState: z.string().optional(),
    reason: z.string().nullish(),
    startTimeTBD: z.boolean().optional(),
});

export type ListedStatus = z.infer<typeof listedStatus>;

const listedSide = z.object({
    team: z.object({ id: z.number(), name: z.string().catch('TBD') }),
    probablePitcher: z.object({ id: z.number(), fullName: z.string().optional() }).nullable().catch(null),
});

export const listedTeams = z.object({ away: listedSide, home: listedSide });

// `runs` is absent, not 0, until that half has scored or ended.
const listedHalf = z.object({ runs: z.number().nullish() }).optional();

export const listedInnings = z.array(z.object({ away: listedHalf, home: listedHalf })).default([]);

/** A code that is not known counts as scheduled, so that nothing settles on it. */
export function statusOf({ codedGameState = '', statusCode }: ListedStatus): GameStatus {
    if (statusCode === SCHEDULED_UNDER_T) return 'scheduled';
    return STATUS_BY_CODE[codedGameState] ?? 'scheduled';
}

export function firstInningRunsOf(innings: z.infer<typeof listedInnings> = []): Sides<number | null> {
    return bySide((side) => innings[0]?.[side]?.runs ?? null);
}
