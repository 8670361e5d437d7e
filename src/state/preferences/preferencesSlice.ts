import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../../domain/preferences';

export const DEFAULT_PREFERENCES: Preferences = {
    oddsFormat: 'american',
    units: 'imperial',
    appearance: 'system',
    slateOrder: 'time',
};

export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState: DEFAULT_PREFERENCES,
    reducers: {
        preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({ ...state, ...payload }),
    },
    selectors: {
        selectOddsFormat: (state) => state.oddsFormat,
        selectUnits: (state) => state.units,
        selectAppearance: (state) => state.appearance,
        selectSlateOrder: (state) => state.slateOrder,
    },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectOddsFormat, selectUnits, selectAppearance, selectSlateOrder } = preferencesSlice.selectors;
