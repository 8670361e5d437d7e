import { roundHalfUp } from './rounding';

export type OddsFormat = 'american' | 'decimal';

/** American odds are at most −100 or at least +100. Both ends are even money. */
export const EVEN_MONEY = 100;

/** The profit on one unit staked. */
export function payoutPerUnit(american: number): number {
    return american > 0 ? american / EVEN_MONEY : EVEN_MONEY / -american;
}

export function decimalFromAmerican(american: number): number {
    return 1 + payoutPerUnit(american);
}

/** The nearest whole American price to decimal odds over 1. */
export function americanFromDecimal(decimal: number): number {
    const payout = decimal - 1;
    return payout >= 1 ? roundHalfUp(EVEN_MONEY * payout) : -roundHalfUp(EVEN_MONEY / payout);
}
