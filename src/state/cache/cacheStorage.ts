// Storage failures are let pass here: the cache only spares requests, and the app works without it.
import { z } from 'zod';
import { readJson } from '../../utils/json';
import { readUnder } from '../storedKeys';
import type { AppThunk } from '../thunk';
import type { CacheEntries, CacheEntry, CacheKey, CacheKind } from './cacheEntries';
import { cacheRestored, entriesDropped, entryReceived, selectEntries } from './cacheSlice';

export const CACHE_PREFIX = 'cache/1/';

const storedEntry = z.object({
    data: z.custom((data) => typeof data === 'object' && data !== null),
    fetchedAt: z.iso.datetime(),
    covers: z.array(z.string()),
});

export function restoreCache(): AppThunk {
    return async (dispatch, _getState, { storage }) => {
        const stored = await readUnder(CACHE_PREFIX, storage).catch(() => []);
        const readable = stored.map(({ name, text }) => [name, readJson(text, storedEntry)]).filter(([, entry]) => entry);
        dispatch(cacheRestored(Object.fromEntries(readable) as CacheEntries));
    };
}

/** Shows the entry at once, and writes it behind. */
export function cacheEntry<Kind extends CacheKind>(key: CacheKey<Kind>, entry: CacheEntry<Kind>): AppThunk<void> {
    return (dispatch, _getState, { storage }) => {
        dispatch(entryReceived({ key, entry }));
        storage.setItem(CACHE_PREFIX + key, JSON.stringify(entry)).catch(() => undefined);
    };
}

export function dropEntries(shouldDrop: (key: CacheKey) => boolean): AppThunk<void> {
    return (dispatch, getState, { storage }) => {
        const keys = (Object.keys(selectEntries(getState())) as CacheKey[]).filter(shouldDrop);
        if (keys.length === 0) return;
        dispatch(entriesDropped(keys));
        storage.multiRemove(keys.map((key) => CACHE_PREFIX + key)).catch(() => undefined);
    };
}
