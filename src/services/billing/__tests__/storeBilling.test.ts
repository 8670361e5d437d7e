import { setImmediate as settled } from 'node:timers/promises';
import type { StoreBillingModule, StoreOffer, StorePurchase } from '../../../../modules/store-billing';
import { createStoreBilling } from '../storeBilling';
import { aGooglePurchase, anApplePurchase, NOW } from './storeRecords';

const MONTHLY: StoreOffer = { productId: 'pro_monthly', price: '4,99 €', amount: 4.99, isBasePlan: true, offerToken: 'month' };
const ANNUAL: StoreOffer = { productId: 'pro_annual', price: '29,99 €', amount: 29.99, isBasePlan: true, offerToken: 'year' };
const UNREACHABLE = new Error('The store cannot be reached');
const OPTIONS = { now: () => NOW, androidPackage: 'com.sixouts.app' };

function aStore(storeName: StoreBillingModule['storeName'], purchases: StorePurchase[]) {
    const listeners = new Set<() => void>();
    const store = {
        storeName,
        getOffers: jest.fn().mockResolvedValue([ANNUAL, MONTHLY]),
        getPurchases: jest.fn().mockResolvedValue(purchases),
        purchase: jest.fn().mockResolvedValue('cancelled'),
        finish: jest.fn().mockResolvedValue(undefined),
        addListener(_event: string, listener: () => void) {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
        sheetLeaves(purchase: StorePurchase, result = 'completed') {
            store.purchase.mockImplementation(async () => {
                store.getPurchases.mockResolvedValue([purchase]);
                return result;
            });
        },
        async announceChange() {
            listeners.forEach((listener) => listener());
            await settled();
        },
    };
    return store;
}

function onAppStore(...purchases: StorePurchase[]) {
    const store = { ...aStore('appStore', purchases), sync: jest.fn().mockResolvedValue(undefined) };
    return { store, billing: createStoreBilling({ ...OPTIONS, store }) };
}

function onGooglePlay(...purchases: StorePurchase[]) {
    const store = aStore('googlePlay', purchases);
    return { store, billing: createStoreBilling({ ...OPTIONS, store, playLicenseKey: 'public-key' }) };
}

describe('getPlans', () => {
    it("gives both plans at the store's prices", async () => {
        expect(await onAppStore().billing.getPlans()).toEqual({
            monthly: { price: '4,99 €', amount: 4.99 },
            annual: { price: '29,99 €', amount: 29.99 },
        });
    });

    it('rejects when the store lacks a product', async () => {
        const { store, billing } = onAppStore();
        store.getOffers.mockResolvedValue([MONTHLY]);
        await expect(billing.getPlans()).rejects.toThrow('The store does not sell pro_annual');
    });
});

describe('purchase', () => {
    it('ends with Pro on the plan bought', async () => {
        const { store, billing } = onAppStore();
        store.sheetLeaves(anApplePurchase({ productId: 'pro_annual' }));
        expect(await billing.purchase('annual')).toMatchObject({
            status: 'purchased',
            entitlement: { isPro: true, plan: 'annual' },
        });
    });

    it("buys with the base plan's offer token, not a trial's", async () => {
        const { store, billing } = onGooglePlay();
        store.getOffers.mockResolvedValue([{ ...ANNUAL, isBasePlan: false, offerToken: 'trial' }, ANNUAL]);
        await billing.purchase('annual');
        expect(store.purchase).toHaveBeenCalledWith('pro_annual', 'year');
    });

    it('finishes what was bought', async () => {
        const { store, billing } = onAppStore();
        store.sheetLeaves(anApplePurchase({ id: '42', isFinished: false }));
        await billing.purchase('monthly');
        expect(store.finish.mock.calls).toEqual([['42']]);
    });

    it('ends cancelled when the customer closes the sheet', async () => {
        const { store, billing } = onAppStore();
        store.purchase.mockResolvedValue('cancelled');
        expect(await billing.purchase('monthly')).toEqual({ status: 'cancelled' });
    });

    it('ends pending while Apple waits for a parent to agree', async () => {
        const { store, billing } = onAppStore();
        store.purchase.mockResolvedValue('pending');
        expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
    });

    it('ends pending while Google waits for a slow payment', async () => {
        const { store, billing } = onGooglePlay();
        store.sheetLeaves(aGooglePurchase({ isPending: true }));
        expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
    });

    it('ends with Pro when Google finds that the customer owns it already', async () => {
        const { store, billing } = onGooglePlay();
        store.sheetLeaves(aGooglePurchase(), 'alreadyOwned');
        expect(await billing.purchase('monthly')).toMatchObject({ status: 'purchased' });
    });

    it('rejects when the store refuses', async () => {
        const { store, billing } = onGooglePlay();
        store.purchase.mockRejectedValue(new Error('Declined'));
        await expect(billing.purchase('monthly')).rejects.toThrow('Declined');
    });

    it('rejects a purchase whose signature is bad', async () => {
        const { store, billing } = onAppStore();
        store.sheetLeaves(anApplePurchase({ isVerified: false }));
        await expect(billing.purchase('monthly')).rejects.toThrow('The store did not confirm the purchase');
    });

    it('sells no second plan to a subscriber', async () => {
        const { store, billing } = onGooglePlay(aGooglePurchase({ productId: 'pro_monthly' }));
        expect(await billing.purchase('annual')).toMatchObject({ status: 'purchased', entitlement: { plan: 'monthly' } });
        expect(store.purchase).not.toHaveBeenCalled();
    });

    it('sells no second plan while a payment is on its way', async () => {
        const { store, billing } = onGooglePlay(aGooglePurchase({ productId: 'pro_monthly', isPending: true }));
        expect(await billing.purchase('annual')).toEqual({ status: 'pending' });
        expect(store.purchase).not.toHaveBeenCalled();
    });
});

describe('getEntitlement', () => {
    it('rejects when the store cannot be reached', async () => {
        const { store, billing } = onGooglePlay();
        store.getPurchases.mockRejectedValue(UNREACHABLE);
        await expect(billing.getEntitlement()).rejects.toBe(UNREACHABLE);
    });

    it("has Google's signatures checked against the licence key", async () => {
        const { store, billing } = onGooglePlay();
        await billing.getEntitlement();
        expect(store.getPurchases).toHaveBeenCalledWith('public-key');
    });

    it('never asks an Apple customer to sign in', async () => {
        const { store, billing } = onAppStore();
        await billing.getEntitlement();
        expect(store.sync).not.toHaveBeenCalled();
    });

    it('acknowledges a purchase that completed while the app was shut', async () => {
        const { store, billing } = onGooglePlay(aGooglePurchase({ id: 'token-7', isFinished: false }));
        await billing.getEntitlement();
        expect(store.finish.mock.calls).toEqual([['token-7']]);
    });

    it.each([
        ['fails', () => Promise.reject(UNREACHABLE)],
        ['never answers', () => new Promise(() => undefined)],
    ])('gives Pro when the acknowledgement %s', async (_, finish) => {
        const { store, billing } = onGooglePlay(aGooglePurchase({ isFinished: false }));
        store.finish.mockImplementation(finish);
        expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
    });

    it('tries a failed acknowledgement again at the next check', async () => {
        const { store, billing } = onGooglePlay(aGooglePurchase({ id: 'token-7', isFinished: false }));
        store.finish.mockRejectedValueOnce(UNREACHABLE);
        await billing.getEntitlement();
        await billing.getEntitlement();
        expect(store.finish.mock.calls).toEqual([['token-7'], ['token-7']]);
    });

    it('answers a slow check before a later one', async () => {
        const { store, billing } = onGooglePlay(aGooglePurchase());
        store.getPurchases.mockReturnValueOnce(settled([]));
        const answers: boolean[] = [];
        const check = () => billing.getEntitlement().then(({ isPro }) => answers.push(isPro));
        await Promise.all([check(), check()]);
        expect(answers).toEqual([false, true]);
    });
});

describe('restore', () => {
    it('finds the purchase that a sync with the App Store brings', async () => {
        const { store, billing } = onAppStore();
        store.sync.mockImplementation(async () => {
            await settled();
            store.getPurchases.mockResolvedValue([anApplePurchase()]);
        });
        expect(await billing.restore()).toMatchObject({ isPro: true });
    });

    it('rejects when the sync fails', async () => {
        const { store, billing } = onAppStore();
        store.sync.mockRejectedValue(UNREACHABLE);
        await expect(billing.restore()).rejects.toBe(UNREACHABLE);
    });

    it('finds a purchase on Google Play, which has no sync', async () => {
        expect(await onGooglePlay(aGooglePurchase()).billing.restore()).toMatchObject({ isPro: true });
    });

    it('is not Pro when there is nothing to restore', async () => {
        expect(await onAppStore().billing.restore()).toMatchObject({ isPro: false });
    });
});

describe('onChange', () => {
    it.each([
        ['unlocks when a pending purchase completes', aGooglePurchase({ isPending: true }), [aGooglePurchase()], true],
        ['locks after a refund', aGooglePurchase(), [], false],
    ])('%s', async (_, before, after, isPro) => {
        const { store, billing } = onGooglePlay(before);
        const listener = jest.fn();
        billing.onChange(listener);
        store.getPurchases.mockResolvedValue(after);
        await store.announceChange();
        expect(listener.mock.calls).toEqual([[expect.objectContaining({ isPro })]]);
    });

    it('finishes a renewal', async () => {
        const { store, billing } = onAppStore(anApplePurchase({ id: '43', isFinished: false }));
        billing.onChange(jest.fn());
        await store.announceChange();
        expect(store.finish.mock.calls).toEqual([['43']]);
    });

    it('says nothing when the store cannot be asked what changed', async () => {
        const { store, billing } = onGooglePlay();
        const listener = jest.fn();
        billing.onChange(listener);
        store.getPurchases.mockRejectedValue(UNREACHABLE);
        await store.announceChange();
        expect(listener).not.toHaveBeenCalled();
    });

    it('says nothing once stopped', async () => {
        const { store, billing } = onAppStore();
        const listener = jest.fn();
        const stop = billing.onChange(listener);
        stop();
        await store.announceChange();
        expect(listener).not.toHaveBeenCalled();
    });
});

describe('manageUrl', () => {
    it("is Apple's subscriptions page on the App Store", () => {
        expect(onAppStore().billing.manageUrl('annual')).toBe('https://apps.apple.com/account/subscriptions');
    });

    it("is the plan's own page on Google Play", () => {
        expect(onGooglePlay().billing.manageUrl('annual')).toBe(
            'https://play.google.com/store/account/subscriptions?sku=pro_annual&package=com.sixouts.app'
        );
    });

    it("is Google Play's list of subscriptions when there is no plan", () => {
        expect(onGooglePlay().billing.manageUrl(null)).toBe('https://play.google.com/store/account/subscriptions');
    });
});

it.each([
    ['the App Store', onAppStore],
    ['Google Play', onGooglePlay],
])('is available on %s', (_, onStore) => {
    expect(onStore().billing.isAvailable).toBe(true);
});

describe.each([
    ['without the store module', null],
    ['on Google Play without the licence key', aStore('googlePlay', [aGooglePurchase()])],
])('%s', (_, store) => {
    const billing = createStoreBilling({ ...OPTIONS, store });

    it('is not available', () => {
        expect(billing.isAvailable).toBe(false);
    });

    it('is never Pro', async () => {
        expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
    });

    it.each(['getPlans', 'purchase', 'restore'] as const)('refuses %s', async (call) => {
        await expect(billing[call]('monthly')).rejects.toThrow('Purchases are not available in this build');
    });
});
