import type { PurchaseResult, RestoreResult } from '../../state/entitlement/purchases';

export const STORE_MESSAGES: Record<PurchaseResult | RestoreResult, string> = {
    purchased: 'Pro is unlocked.',
    pending: 'Your purchase is pending. Pro unlocks as soon as the store completes it.',
    cancelled: 'The purchase was cancelled. You have not been charged.',
    failed: 'The purchase did not go through. Try again, or use Restore purchases if you were charged.',
    restored: 'Pro is restored.',
    nothingToRestore: 'There is no subscription to restore on this store account.',
    unreachable: 'The store could not be reached. Check your connection and try again.',
    unavailable: 'Purchases are not available in this copy of the app.',
};
