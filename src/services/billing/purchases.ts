import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { StorePurchase } from '../../../modules/store-billing';
import type { Entitlement } from '../../domain/entitlement';
import type { PurchaseOutcome } from './billingService';
import { planOf } from './products';

/** Google gives no expiry date. */
const UNDATED_HOLD_MS = 3 * millisecondsInDay;

/** Apple can call a subscription current before the phone has the date of its renewal or grace period. */
const OVERDUE_HOLD_MS = 5 * millisecondsInMinute;

export function entitlementFrom(purchases: StorePurchase[], now: Date): Entitlement {
    const checkedAt = now.toISOString();
    const [longest] = purchases
        .filter((purchase) => wasPaidFor(purchase) && !purchase.isRevoked)
        .map((purchase) => ({ plan: planOf(purchase.productId), end: endOf(purchase, now) }))
        .filter(({ end }) => end > now)
        .sort((a, b) => b.end.getTime() - a.end.getTime());
    if (!longest) return { isPro: false, plan: null, expiresAt: null, checkedAt };
    return { isPro: true, plan: longest.plan, expiresAt: longest.end.toISOString(), checkedAt };
}

/** Null when the customer neither holds Pro nor has a payment for it on the way. */
export function outcomeFrom(purchases: StorePurchase[], now: Date): PurchaseOutcome | null {
    const entitlement = entitlementFrom(purchases, now);
    if (entitlement.isPro) return { status: 'purchased', entitlement };
    if (purchases.some(({ isPending }) => isPending)) return { status: 'pending' };
    return null;
}

/** Google refunds what goes three days unacknowledged. Apple sends what is unfinished again at every launch, even if lapsed. */
export function needsFinishing(purchase: StorePurchase): boolean {
    return wasPaidFor(purchase) && !purchase.isFinished;
}

function wasPaidFor({ productId, isVerified, isPending }: StorePurchase): boolean {
    return planOf(productId) !== null && isVerified && !isPending;
}

function endOf({ paidUntil, graceUntil, isCurrent }: StorePurchase, now: Date): Date {
    const storeEnd = new Date(Math.max(paidUntil ?? 0, graceUntil ?? 0));
    if (storeEnd > now || !isCurrent) return storeEnd;
    return new Date(now.getTime() + (paidUntil ? OVERDUE_HOLD_MS : UNDATED_HOLD_MS));
}
