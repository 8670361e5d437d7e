import { type Game, hasBegun, isResumption } from './game';

export type FirstInningResult = 'noRun' | 'runScored';

const OUTS_IN_A_HALF = 3;
export const OUTS_IN_AN_INNING = 6;

/** How many of the first inning's six outs have been made. */
export function firstInningOuts({ status, inning }: Game): number {
    if (status === 'final') return OUTS_IN_AN_INNING;
    if (!inning) return 0;
    if (inning.number > 1 || inning.part === 'end') return OUTS_IN_AN_INNING;
    if (inning.part === 'middle') return OUTS_IN_A_HALF;
    return inning.part === 'top' ? inning.outs : OUTS_IN_A_HALF + inning.outs;
}

export function isInFirstInning(game: Game): boolean {
    return game.status === 'live' && firstInningOuts(game) < OUTS_IN_AN_INNING;
}

/** The first run decides the inning at once. Without one it takes all six outs. */
export function firstInningResult(game: Game): FirstInningResult | null {
    if (!hasBegun(game)) return null;
    const { away, home } = game.firstInningRuns;
    if ((away ?? 0) + (home ?? 0) > 0) return 'runScored';
    return away === 0 && home === 0 && !isInFirstInning(game) ? 'noRun' : null;
}

/** Whether the game calls for the 30-second refresh: its first inning is being played, or is due to have started. */
export function needsLiveRefresh(game: Game, now: Date): boolean {
    if (game.interruption) return false;
    if (game.status !== 'scheduled') return isInFirstInning(game);
    return game.startTimeSet && !isResumption(game) && now >= new Date(game.startTime);
}
