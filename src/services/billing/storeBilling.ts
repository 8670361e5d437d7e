import type { StoreBillingModule, StoreOffer, StorePurchase } from '../../../modules/store-billing';
import type { Entitlement, Plan, PlanId } from '../../domain/entitlement';
import { createQueue } from '../../utils/queue';
import type { BillingService, PurchaseOutcome } from './billingService';
import { offerFor, PRODUCT_IDS } from './products';
import { entitlementFrom, needsFinishing, outcomeFrom } from './purchases';

const APP_STORE_SUBSCRIPTIONS = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS = 'https://play.google.com/store/account/subscriptions';

interface StoreBillingOptions {
    store: StoreBillingModule | null;
    now: () => Date;
    androidPackage: string;
    /** The app's public key from Play Console. Without it no Google purchase can be verified, so none is sold. */
    playLicenseKey?: string;
}

export function createStoreBilling({ store, now, androidPackage, playLicenseKey }: StoreBillingOptions): BillingService {
    const onGooglePlay = store?.storeName === 'googlePlay';

    function manageUrl(plan: PlanId | null): string {
        if (!onGooglePlay) return APP_STORE_SUBSCRIPTIONS;
        return plan ? `${PLAY_SUBSCRIPTIONS}?sku=${PRODUCT_IDS[plan]}&package=${androidPackage}` : PLAY_SUBSCRIPTIONS;
    }

    if (!store || (onGooglePlay && !playLicenseKey)) return { ...sellNothing(now), manageUrl };
    return { ...sellThrough(store, now, playLicenseKey), manageUrl };
}

type Seller = Omit<BillingService, 'manageUrl'>;

function sellNothing(now: () => Date): Seller {
    const refuse = (): Promise<never> => Promise.reject(new Error('Purchases are not available in this build'));
    return {
        isAvailable: false,
        getPlans: refuse,
        purchase: refuse,
        restore: refuse,
        getEntitlement: async () => entitlementFrom([], now()),
        onChange: () => () => undefined,
    };
}

function sellThrough(store: StoreBillingModule, now: () => Date, playLicenseKey: string | undefined): Seller {
    // Checks answer in the order asked, so that a slow one from before a purchase cannot lock Pro after it.
    const inTurn = createQueue();

    async function checkPurchases(): Promise<StorePurchase[]> {
        const purchases = await inTurn(() => store.getPurchases(playLicenseKey));
        // Not awaited: someone who has paid gets Pro whether or not this gets through.
        for (const { id } of purchases.filter(needsFinishing)) store.finish(id).catch(leaveToNextCheck);
        return purchases;
    }

    async function getEntitlement(): Promise<Entitlement> {
        return entitlementFrom(await checkPurchases(), now());
    }

    async function buy(plan: PlanId): Promise<PurchaseOutcome> {
        const { productId, offerToken } = offerFor(plan, await store.getOffers([PRODUCT_IDS[plan]]));
        const result = await store.purchase(productId, offerToken);
        if (result === 'pending' || result === 'cancelled') return { status: result };
        const outcome = outcomeFrom(await checkPurchases(), now());
        if (!outcome) throw new Error('The store did not confirm the purchase');
        return outcome;
    }

    return {
        isAvailable: true,
        getEntitlement,
        async getPlans() {
            const offers = await store.getOffers(Object.values(PRODUCT_IDS));
            return { monthly: priceOf(offerFor('monthly', offers)), annual: priceOf(offerFor('annual', offers)) };
        },
        async purchase(plan) {
            // Google would sell the second plan to someone who has the first, and bill for both.
            return outcomeFrom(await checkPurchases(), now()) ?? buy(plan);
        },
        async restore() {
            await store.sync?.();
            return getEntitlement();
        },
        onChange(listener) {
            const subscription = store.addListener('onPurchasesChanged', () => getEntitlement().then(listener, leaveToNextCheck));
            return () => subscription.remove();
        },
    };
}

function priceOf({ price, amount }: StoreOffer): Plan {
    return { price, amount };
}

/** Every check reads the store's whole list, so it makes good whatever an earlier one missed. */
function leaveToNextCheck(): void {}
