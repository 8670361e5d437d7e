import type { Plan, PlanId } from '../../domain/entitlement';
import type { AppThunk } from '../thunk';
import { acceptEntitlement } from './entitlementChecks';
import { selectEntitlement } from './entitlementSlice';

export type PlansResult = Record<PlanId, Plan> | 'unavailable' | 'unreachable';
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'failed';
export type RestoreResult = 'restored' | 'nothingToRestore' | 'unavailable' | 'unreachable';

export function askForPlans(): AppThunk<Promise<PlansResult>> {
    return async (_dispatch, _getState, { billing }) => {
        if (!billing.isAvailable) return 'unavailable';
        return billing.getPlans().catch(() => 'unreachable' as const);
    };
}

export function purchase(plan: PlanId): AppThunk<Promise<PurchaseResult>> {
    return async (dispatch, _getState, { billing }) => {
        const outcome = await billing.purchase(plan).catch(() => null);
        if (outcome?.status === 'purchased') dispatch(acceptEntitlement(outcome.entitlement));
        return outcome?.status ?? 'failed';
    };
}

export function restorePurchases(): AppThunk<Promise<RestoreResult>> {
    return async (dispatch, _getState, { billing }) => {
        if (!billing.isAvailable) return 'unavailable';
        const entitlement = await billing.restore().catch(() => null);
        if (!entitlement) return 'unreachable';
        dispatch(acceptEntitlement(entitlement));
        return entitlement.isPro ? 'restored' : 'nothingToRestore';
    };
}

export function subscriptionPageUrl(): AppThunk<string> {
    return (_dispatch, getState, { billing }) => billing.manageUrl(selectEntitlement(getState())?.plan ?? null);
}
