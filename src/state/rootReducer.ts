import { combineSlices } from '@reduxjs/toolkit';
import { cacheSlice } from './cache/cacheSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { slateSlice } from './slate/slateSlice';
import { ledgerSlice } from './wagers/ledgerSlice';

export const rootReducer = combineSlices(cacheSlice, slateSlice, ledgerSlice, entitlementSlice, preferencesSlice);

export type RootState = ReturnType<typeof rootReducer>;
