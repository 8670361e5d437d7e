import { addMonths } from 'date-fns/addMonths';
import type { Entitlement, Plan, PlanId } from '../../src/domain/entitlement';
import type { BillingService, PurchaseOutcome } from '../../src/services/billing/billingService';
import type { StandInNetwork } from './standInNetwork';

export type NextPurchase = 'succeeds' | 'fails' | 'waits' | 'cancelled';

const PLANS: Record<PlanId, Plan> = { monthly: { price: '$4.99', amount: 4.99 }, annual: { price: '$29.99', amount: 29.99 } };
const MONTHS: Record<PlanId, number> = { monthly: 1, annual: 12 };

/** A store account, with the levers that the dev panel and the tests pull. */
export class StandInBilling implements BillingService {
    isAvailable = true;
    nextPurchase: NextPurchase = 'succeeds';
    /** A new phone knows nothing of the account's subscription until it is restored. */
    needsRestore = false;
    pendingPlan: PlanId | null = null;
    private subscription: { plan: PlanId; endsAt: Date } | null = null;
    private readonly listeners = new Set<(entitlement: Entitlement) => void>();

    constructor(
        private readonly network: StandInNetwork,
        private readonly now: () => Date
    ) {}

    get entitlement(): Entitlement {
        const checkedAt = this.now().toISOString();
        const { plan, endsAt } = this.subscription ?? {};
        if (this.needsRestore || !plan || !endsAt || endsAt <= this.now())
            return { isPro: false, plan: null, expiresAt: null, checkedAt };
        return { isPro: true, plan, expiresAt: endsAt.toISOString(), checkedAt };
    }

    getPlans(): Promise<Record<PlanId, Plan>> {
        return this.network.reach(() => PLANS);
    }

    purchase(plan: PlanId): Promise<PurchaseOutcome> {
        return this.network.reach((): PurchaseOutcome => {
            if (this.nextPurchase === 'fails') throw new Error('The card was declined');
            if (this.nextPurchase === 'cancelled') return { status: 'cancelled' };
            if (this.nextPurchase === 'waits') {
                this.pendingPlan = plan;
                return { status: 'pending' };
            }
            this.subscribe(plan);
            return { status: 'purchased', entitlement: this.entitlement };
        });
    }

    restore(): Promise<Entitlement> {
        return this.network.reach(() => {
            this.needsRestore = false;
            return this.entitlement;
        });
    }

    getEntitlement(): Promise<Entitlement> {
        return this.network.reach(() => this.entitlement);
    }

    onChange(listener: (entitlement: Entitlement) => void): () => void {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    manageUrl(): string {
        return 'https://apps.apple.com/account/subscriptions';
    }

    /** Starts or renews the subscription. The app learns of it when it next asks, or from `notify`. */
    subscribe(plan: PlanId, endsAt = addMonths(this.now(), MONTHS[plan])): void {
        this.subscription = { plan, endsAt };
        this.pendingPlan = null;
        this.needsRestore = false;
    }

    /** An expiry or a refund. */
    endSubscription(): void {
        this.subscription = null;
    }

    notify(): void {
        this.listeners.forEach((listener) => listener(this.entitlement));
    }
}
