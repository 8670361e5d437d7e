import type { Entitlement, Plan, PlanId } from '../../domain/entitlement';

export type PurchaseOutcome = { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' } | { status: 'cancelled' };

/** A call rejects when the store cannot be reached or refuses. It never answers "not Pro" in place of "don't know". */
export interface BillingService {
    /** False in a build without the store module, such as Expo Go. */
    isAvailable: boolean;
    getPlans(): Promise<Record<PlanId, Plan>>;
    purchase(plan: PlanId): Promise<PurchaseOutcome>;
    restore(): Promise<Entitlement>;
    getEntitlement(): Promise<Entitlement>;
    /** Tells of a renewal, a refund, or a pending purchase that completes. Returns the function that stops the listening. */
    onChange(listener: (entitlement: Entitlement) => void): () => void;
    /** The store's own page for changing or cancelling the subscription. */
    manageUrl(plan: PlanId | null): string;
}
