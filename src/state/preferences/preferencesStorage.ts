import { z } from 'zod';
import type { Preferences } from '../../domain/preferences';
import { readJson } from '../../utils/json';
import type { AppThunk } from '../thunk';
import { DEFAULT_PREFERENCES, preferencesChanged } from './preferencesSlice';

const KEY = 'preferences/1';

const storedPreferences: z.ZodType<Preferences> = z.object({
    oddsFormat: z.enum(['american', 'decimal']).catch(DEFAULT_PREFERENCES.oddsFormat),
    units: z.enum(['imperial', 'metric']).catch(DEFAULT_PREFERENCES.units),
    appearance: z.enum(['system', 'light', 'dark']).catch(DEFAULT_PREFERENCES.appearance),
    slateOrder: z.enum(['time', 'score', 'chance']).catch(DEFAULT_PREFERENCES.slateOrder),
});

export function restorePreferences(): AppThunk {
    return async (dispatch, _getState, { storage }) => {
        const stored = readJson(await storage.getItem(KEY).catch(() => null), storedPreferences);
        if (stored) dispatch(preferencesChanged(stored));
    };
}

/** The change shows at once. Rejects if it could not be stored for the next launch. */
export function changePreferences(change: Partial<Preferences>): AppThunk {
    return async (dispatch, getState, { storage }) => {
        dispatch(preferencesChanged(change));
        await storage.setItem(KEY, JSON.stringify(getState().preferences));
    };
}
