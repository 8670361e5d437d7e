import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Services } from '../services/services';
import { LIVE_SLATE_FRESH_MS, SLATE_FRESH_MS } from '../state/cache/feedRequests';
import { acceptEntitlement, checkEntitlement } from '../state/entitlement/entitlementChecks';
import { selectEntitlement } from '../state/entitlement/entitlementSlice';
import { noteNetwork, refreshApp, refreshLive, resumeApp } from '../state/lifecycle';
import { useAppDispatch, useAppSelector } from './useStore';

// A longer delay overflows and fires at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

// A timer can fire a moment early, and a check made then would find Pro still running.
const PAST_EXPIRY_MS = 100;

function useIsInForeground(): boolean {
    const [state, setState] = useState(AppState.currentState);
    useEffect(() => {
        const subscription = AppState.addEventListener('change', setState);
        return () => subscription.remove();
    }, []);
    return state !== 'background';
}

/** Owns the refresh and expiry timers, and the foreground, network and store events. Nothing refreshes in the background. */
export function useKeepCurrent({ billing, network, now }: Services): void {
    const dispatch = useAppDispatch();
    const isInForeground = useIsInForeground();
    const entitlement = useAppSelector(selectEntitlement);
    const proEndsAt = entitlement?.isPro ? entitlement.expiresAt : null;

    useEffect(() => billing.onChange((changed) => dispatch(acceptEntitlement(changed))), [billing, dispatch]);

    useEffect(() => {
        if (!isInForeground) return;
        void dispatch(resumeApp());
        const fullRefresh = setInterval(() => dispatch(refreshApp({ force: true })), SLATE_FRESH_MS);
        const liveRefresh = setInterval(() => dispatch(refreshLive()), LIVE_SLATE_FRESH_MS);
        const stopListening = network.onChange((online) => dispatch(noteNetwork(online)));
        return () => {
            clearInterval(fullRefresh);
            clearInterval(liveRefresh);
            stopListening();
        };
    }, [isInForeground, network, dispatch]);

    useEffect(() => {
        if (!isInForeground || !proEndsAt) return;
        const delay = Math.min(Date.parse(proEndsAt) - now().getTime() + PAST_EXPIRY_MS, LONGEST_TIMER_MS);
        const timer = setTimeout(() => dispatch(checkEntitlement()), delay);
        return () => clearTimeout(timer);
    }, [isInForeground, proEndsAt, now, dispatch]);
}
