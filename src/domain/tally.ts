import type { FirstInningResult } from './firstInning';

/** How many of some games had no run in the first. */
export interface Tally {
    games: number;
    noRun: number;
}

export const NO_GAMES: Tally = { games: 0, noRun: 0 };

export function tallyOf(results: FirstInningResult[]): Tally {
    return { games: results.length, noRun: results.filter((result) => result === 'noRun').length };
}

export function noRunRate({ games, noRun }: Tally): number | null {
    return games > 0 ? noRun / games : null;
}

const STANDARD_ERRORS_FOR_95_PERCENT = 1.96;

/** How far luck alone could have moved the rate either way, 19 times in 20. */
export function roomForLuck({ games, noRun }: Tally): number {
    const rate = noRun / games;
    return STANDARD_ERRORS_FOR_95_PERCENT * Math.sqrt((rate * (1 - rate)) / games);
}
