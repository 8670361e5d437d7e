import { monthsInYear } from 'date-fns/constants';
import { roundHalfUp } from './rounding';

export type PlanId = 'monthly' | 'annual';

export interface Plan {
    /** As the store prints it, in the buyer's currency. */
    price: string;
    amount: number;
}

export interface Entitlement {
    isPro: boolean;
    plan: PlanId | null;
    /** How long Pro holds without word from the store. It is not a renewal date. */
    expiresAt: string | null;
    checkedAt: string;
}

export function hasExpired({ expiresAt }: Entitlement, now: Date): boolean {
    return expiresAt === null || now >= new Date(expiresAt);
}

/** What a year saves against twelve months, in whole percent. It is 0 or less when it saves nothing. */
export function annualSaving({ monthly, annual }: Record<PlanId, Plan>): number {
    return roundHalfUp(100 * (1 - annual.amount / (monthsInYear * monthly.amount)));
}
