import { router } from 'expo-router';
import type { Game } from '../domain/game';

/** A screen opened by a link may have nothing behind it. */
export function goBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

export function openGame({ date, gamePk }: Game): void {
    router.navigate({ pathname: '/game/[date]/[gamePk]', params: { date, gamePk } });
}

export function openPaywall(): void {
    router.navigate('/paywall');
}

export function openTrends(view: 'record' | 'teams'): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate({ pathname: '/trends', params: { view } });
}
