import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CacheEntries, CacheEntry, CacheKey } from './cacheEntries';

interface CacheState {
    entries: CacheEntries;
    /** Why the latest try at a request failed, until one succeeds. */
    failures: Record<CacheKey, string>;
}

const initialState: CacheState = { entries: {}, failures: {} };

export const cacheSlice = createSlice({
    name: 'cache',
    initialState,
    reducers: {
        cacheRestored(state, { payload }: PayloadAction<CacheEntries>) {
            state.entries = payload;
        },
        entryReceived(state, { payload: { key, entry } }: PayloadAction<{ key: CacheKey; entry: CacheEntry }>) {
            Object.assign(state.entries, { [key]: entry });
            delete state.failures[key];
        },
        requestFailed(state, { payload: { key, reason } }: PayloadAction<{ key: CacheKey; reason: string }>) {
            state.failures[key] = reason;
        },
        entriesDropped(state, { payload: keys }: PayloadAction<CacheKey[]>) {
            for (const key of keys) delete state.entries[key];
        },
    },
    selectors: {
        selectEntries: (state) => state.entries,
        selectFailures: (state) => state.failures,
    },
});

export const { cacheRestored, entryReceived, requestFailed, entriesDropped } = cacheSlice.actions;
export const { selectEntries, selectFailures } = cacheSlice.selectors;
