import type { Day } from './leagueDay';
import type { Sides } from './sides';

export type GameStatus = 'scheduled' | 'live' | 'final' | 'postponed';

export type Stage = 'regular' | 'postseason' | 'spring' | 'exhibition' | 'allStar';

export type Interruption = 'delayed' | 'suspended' | 'cancelled';

export interface Inning {
    number: number;
    part: 'top' | 'middle' | 'bottom' | 'end';
    outs: number;
}

/** One listing on the schedule. A rain-out and its make-up share a `gamePk`, so a game is a `gamePk` and a `date`. */
export interface Game {
    gamePk: number;
    date: Day;
    /** A dummy unless `startTimeSet`. */
    startTime: string;
    startTimeSet: boolean;
    awayTeamId: number;
    homeTeamId: number;
    venueId: number;
    awayPitcherId: number | null;
    homePitcherId: number | null;
    status: GameStatus;
    /** Null until that half has scored or ended. */
    firstInningRuns: Sides<number | null>;
    stage: Stage;
    /** 1 or 2 in a doubleheader. */
    gameNumber: number | null;
    interruption: Interruption | null;
    /** The league's reason for a delay or postponement, such as "Rain". */
    reason: string | null;
    makeUpDate: Day | null;
    /** Set on a suspended game's second listing. */
    resumedFrom: Day | null;
    /** Null until the league says, a few hours before first pitch. */
    announcedRoof: 'open' | 'closed' | null;
    /** Where play stands, while the game is live. */
    inning: Inning | null;
    /** The schedule's own names, for clubs and parks that are not bundled and pitchers whose stats are not in. */
    teamNames: Sides<string>;
    pitcherNames: Sides<string | null>;
    venueName: string;
}

export function teamIdsOf(game: Game): Sides<number> {
    return { away: game.awayTeamId, home: game.homeTeamId };
}

export function starterIdsOf(game: Game): Sides<number | null> {
    return { away: game.awayPitcherId, home: game.homePitcherId };
}

export function hasBegun({ status }: Pick<Game, 'status'>): boolean {
    return status === 'live' || status === 'final';
}

export function isOver({ status }: Pick<Game, 'status'>): boolean {
    return status === 'final' || status === 'postponed';
}

/** A resumed game's first inning was bet on another day, so this listing takes no score and no wager. */
export function isResumption(game: Game): boolean {
    return game.resumedFrom !== null;
}
