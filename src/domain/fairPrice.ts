// Prices are only ever worked out from the chance. The score is a ranking, and would give wrong ones.
import { americanFromDecimal, decimalFromAmerican } from './odds';
import { roundHalfUp } from './rounding';
import type { WagerPick } from './wager';

export type PriceVerdict = 'better' | 'close' | 'worse';

const CLOSE_WITHIN = 0.02;

function chanceFor(pick: WagerPick, noRunChance: number): number {
    return pick === 'NRFI' ? noRunChance : 1 - noRunChance;
}

/** The American price at which the pick would neither gain nor lose. */
export function fairOdds(pick: WagerPick, noRunChance: number): number {
    return americanFromDecimal(1 / chanceFor(pick, noRunChance));
}

/** How often a bet at this price must win to lose nothing. */
export function breakEvenRate(american: number): number {
    return 1 / decimalFromAmerican(american);
}

export function judgePrice(american: number, pick: WagerPick, noRunChance: number): PriceVerdict {
    const margin = chanceFor(pick, noRunChance) - breakEvenRate(american);
    if (roundHalfUp(Math.abs(margin), 6) <= CLOSE_WITHIN) return 'close';
    return margin > 0 ? 'better' : 'worse';
}
