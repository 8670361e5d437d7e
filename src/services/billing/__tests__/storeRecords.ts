import type { StorePurchase } from '../../../../modules/store-billing';

export const NOW = new Date('2026-08-04T18:00:00Z');

export function aGooglePurchase(fields: Partial<StorePurchase> = {}): StorePurchase {
    return {
        id: 'token-1',
        productId: 'pro_monthly',
        isVerified: true,
        isPending: false,
        isRevoked: false,
        isCurrent: true,
        isFinished: true,
        ...fields,
    };
}

export function anApplePurchase(fields: Partial<StorePurchase> = {}): StorePurchase {
    return aGooglePurchase({ id: '2000000001', paidUntil: Date.parse('2026-09-01T12:00:00Z'), graceUntil: null, ...fields });
}
