import { z } from 'zod';
import { type Entitlement, hasExpired } from '../../domain/entitlement';
import { readJson } from '../../utils/json';
import { withTimeout } from '../../utils/timeout';
import type { AppThunk } from '../thunk';
import { entitlementChanged, selectEntitlement } from './entitlementSlice';

// The secure store allows no slash in a key.
const KEY = 'entitlement.1';
const STORE_TIMEOUT_MS = 10_000;

const storedEntitlement: z.ZodType<Entitlement> = z.object({
    isPro: z.boolean(),
    plan: z.enum(['monthly', 'annual']).nullable(),
    expiresAt: z.iso.datetime().nullable(),
    checkedAt: z.iso.datetime(),
});

/** Takes the cached entitlement even past `expiresAt`, so that a renewed subscriber sees no lock while the store is asked. */
export function restoreEntitlement(): AppThunk {
    return async (dispatch, _getState, { secureStorage }) => {
        const stored = readJson(await secureStorage.getItem(KEY).catch(() => null), storedEntitlement);
        if (stored) dispatch(entitlementChanged(stored));
    };
}

export function acceptEntitlement(entitlement: Entitlement): AppThunk<void> {
    return (dispatch, _getState, { secureStorage }) => {
        dispatch(entitlementChanged(entitlement));
        // If the write fails, the store is asked again at the next launch.
        secureStorage.setItem(KEY, JSON.stringify(entitlement)).catch(() => undefined);
    };
}

/** Asks the store. If it cannot be reached, the entitlement holds until `expiresAt` and no longer. */
export function checkEntitlement(): AppThunk {
    return async (dispatch, getState, { billing, now }) => {
        const held = selectEntitlement(getState());
        const answer = await withTimeout(billing.getEntitlement(), STORE_TIMEOUT_MS).catch(() => null);
        // A purchase that went through in the meantime is newer than this answer.
        if (selectEntitlement(getState()) !== held) return;
        if (answer) dispatch(acceptEntitlement(answer));
        else if (held?.isPro && hasExpired(held, now())) dispatch(acceptEntitlement({ ...held, isPro: false }));
    };
}
