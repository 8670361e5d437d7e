import type { StoreOffer } from '../../../modules/store-billing';
import type { PlanId } from '../../domain/entitlement';

/** A product for each plan, because a Google purchase does not name its base plan. */
export const PRODUCT_IDS: Record<PlanId, string> = { monthly: 'pro_monthly', annual: 'pro_annual' };

export function planOf(productId: string): PlanId | null {
    if (productId === PRODUCT_IDS.monthly) return 'monthly';
    if (productId === PRODUCT_IDS.annual) return 'annual';
    return null;
}

/** The paywall states one price for each plan, so a trial or a discount is never the offer sold. */
export function offerFor(plan: PlanId, offers: StoreOffer[]): StoreOffer {
    const offer = offers.find(({ productId, isBasePlan }) => productId === PRODUCT_IDS[plan] && isBasePlan);
    if (!offer) throw new Error(`The store does not sell ${PRODUCT_IDS[plan]}`);
    return offer;
}
