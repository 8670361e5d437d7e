import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../../domain/entitlement';

interface EntitlementState {
    /** Null until the store or the cache has said. */
    current: Entitlement | null;
}

const initialState: EntitlementState = { current: null };

export const entitlementSlice = createSlice({
    name: 'entitlement',
    initialState,
    reducers: {
        entitlementChanged(state, { payload }: PayloadAction<Entitlement>) {
            state.current = payload;
        },
    },
    selectors: {
        selectEntitlement: (state) => state.current,
        selectIsPro: (state) => state.current?.isPro ?? false,
    },
});

export const { entitlementChanged } = entitlementSlice.actions;
export const { selectEntitlement, selectIsPro } = entitlementSlice.selectors;
