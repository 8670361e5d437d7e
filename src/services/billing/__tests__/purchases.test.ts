import { entitlementFrom, needsFinishing } from '../purchases';
import { aGooglePurchase, anApplePurchase, NOW } from './storeRecords';

const AUGUST_1 = Date.parse('2026-08-01T12:00:00Z');

describe('entitlementFrom', () => {
    it('is not Pro with no purchase', () => {
        expect(entitlementFrom([], NOW)).toEqual({
            isPro: false,
            plan: null,
            expiresAt: null,
            checkedAt: '2026-08-04T18:00:00.000Z',
        });
    });

    it('holds an Apple purchase until the end of the period paid for', () => {
        const purchase = anApplePurchase({ productId: 'pro_annual', paidUntil: Date.parse('2027-03-01T09:30:00Z') });
        expect(entitlementFrom([purchase], NOW)).toEqual({
            isPro: true,
            plan: 'annual',
            expiresAt: '2027-03-01T09:30:00.000Z',
            checkedAt: '2026-08-04T18:00:00.000Z',
        });
    });

    it('holds a Google purchase for three days from the check', () => {
        expect(entitlementFrom([aGooglePurchase()], NOW).expiresAt).toBe('2026-08-07T18:00:00.000Z');
    });

    it("holds to the end of Apple's grace period after a failed renewal", () => {
        const purchase = anApplePurchase({ paidUntil: AUGUST_1, graceUntil: Date.parse('2026-08-17T12:00:00Z') });
        expect(entitlementFrom([purchase], NOW).expiresAt).toBe('2026-08-17T12:00:00.000Z');
    });

    it.each([
        ['has passed', AUGUST_1],
        ['is this instant', NOW.getTime()],
        ['is less than a millisecond away', NOW.getTime() + 0.5],
    ])('holds five more minutes when Apple calls a purchase current and its date %s', (_, paidUntil) => {
        expect(entitlementFrom([anApplePurchase({ paidUntil })], NOW).expiresAt).toBe('2026-08-04T18:05:00.000Z');
    });

    it('counts a new Apple purchase that is not yet listed as current', () => {
        expect(entitlementFrom([anApplePurchase({ isCurrent: false, isFinished: false })], NOW).isPro).toBe(true);
    });

    it.each([
        ['is unverified', anApplePurchase({ isVerified: false })],
        ['is unpaid', aGooglePurchase({ isPending: true })],
        ['was refunded', anApplePurchase({ isRevoked: true })],
        ['has lapsed', anApplePurchase({ paidUntil: AUGUST_1, isCurrent: false })],
        ['is of another product', aGooglePurchase({ productId: 'season_pass' })],
    ])('does not count a purchase that %s', (_, purchase) => {
        expect(entitlementFrom([purchase], NOW).isPro).toBe(false);
    });

    it('names the plan that lasts longest when there are two', () => {
        const monthly = anApplePurchase({ productId: 'pro_monthly', paidUntil: Date.parse('2026-09-01') });
        const annual = anApplePurchase({ productId: 'pro_annual', paidUntil: Date.parse('2027-08-04') });
        expect(entitlementFrom([monthly, annual], NOW).plan).toBe('annual');
    });
});

describe('needsFinishing', () => {
    it.each([
        ['is new', {}],
        ['lapsed while the app was shut', { paidUntil: AUGUST_1, isCurrent: false }],
        ['was refunded', { isRevoked: true, isCurrent: false }],
    ])('finishes a purchase that %s', (_, fields) => {
        expect(needsFinishing(anApplePurchase({ isFinished: false, ...fields }))).toBe(true);
    });

    it.each([
        ['is finished already', { isFinished: true }],
        ['is unpaid', { isPending: true }],
        ['is unverified', { isVerified: false }],
        ['is of another product', { productId: 'season_pass' }],
    ])('leaves alone a purchase that %s', (_, fields) => {
        expect(needsFinishing(aGooglePurchase({ isFinished: false, ...fields }))).toBe(false);
    });
});
