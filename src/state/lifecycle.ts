// What the app does at launch, on a refresh, and on coming back to the foreground or the network.
import { leagueDayAt } from '../domain/leagueDay';
import { dropEntries, restoreCache } from './cache/cacheStorage';
import { pruneCache } from './cache/pruneCache';
import { checkEntitlement, restoreEntitlement } from './entitlement/entitlementChecks';
import { restorePreferences } from './preferences/preferencesStorage';
import { followFirstInnings, loadDay, type LoadOptions } from './slate/loadDay';
import { dayTurned, networkChanged, selectIsOnline, selectShownDay, selectToday } from './slate/slateSlice';
import type { AppThunk } from './thunk';
import { openLedger } from './wagers/ledgerStorage';
import { settleFromCache, settleWagers } from './wagers/settlement';

function syncLeagueDay(): AppThunk<void> {
    return (dispatch, getState, { now }) => {
        const today = leagueDayAt(now());
        if (today === selectToday(getState())) return;
        dispatch(dayTurned(today));
        dispatch(pruneCache(today));
    };
}

function checkNetwork(): AppThunk {
    return async (dispatch, _getState, { network }) => {
        dispatch(networkChanged(await network.isOnline().catch(() => true)));
    };
}

/** Reads all that is stored on the phone, and sends no request. The splash screen stays up until it is done. */
export function restoreApp(): AppThunk {
    return async (dispatch) => {
        await Promise.all([restoreCache(), restorePreferences(), restoreEntitlement(), openLedger()].map((read) => dispatch(read)));
        dispatch(syncLeagueDay());
    };
}

/** Today is loaded whichever day is shown, so that its scores have their inputs by first pitch. */
export function refreshApp(options?: LoadOptions): AppThunk {
    return async (dispatch, getState) => {
        dispatch(syncLeagueDay());
        const days = new Set([selectShownDay(getState()), selectToday(getState())]);
        await Promise.all([dispatch(checkNetwork()), ...[...days].map((day) => dispatch(loadDay(day, options)))]);
        await dispatch(settleWagers());
    };
}

export function refreshLive(): AppThunk {
    return async (dispatch, getState) => {
        await dispatch(followFirstInnings(selectToday(getState())));
        await dispatch(settleFromCache());
    };
}

export function resumeApp(): AppThunk {
    return async (dispatch, _getState, { requestsInFlight }) => {
        dispatch(syncLeagueDay());
        // A request from before the pause or the outage will fail or bring old news, so it is waited out and not joined.
        const refreshing = Promise.all(requestsInFlight.values()).then(() => dispatch(refreshApp()));
        await Promise.all([refreshing, dispatch(checkEntitlement())]);
    };
}

export function noteNetwork(online: boolean): AppThunk {
    return async (dispatch, getState) => {
        const isBack = online && !selectIsOnline(getState());
        dispatch(networkChanged(online));
        if (isBack) await dispatch(resumeApp());
    };
}

/** The way out of a crash that cached stats may have caused. Wagers and settings are untouched. */
export function reloadStats(): AppThunk {
    return (dispatch) => {
        dispatch(dropEntries(() => true));
        return dispatch(refreshApp());
    };
}
