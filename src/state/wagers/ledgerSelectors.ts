import { createSelector } from '@reduxjs/toolkit';
import type { Game } from '../../domain/game';
import type { Day } from '../../domain/leagueDay';
import { newestFirst, type Wager } from '../../domain/wager';
import { selectEntries } from '../cache/cacheSlice';
import type { RootState } from '../rootReducer';
import { selectPages } from './ledgerSlice';

/** Newest first. */
export const selectWagers: (state: RootState) => Wager[] = createSelector([selectPages], (pages) => {
    const inStoredOrder = [...pages].sort((a, b) => a.number - b.number).flatMap(({ wagers }) => wagers);
    return newestFirst(inStoredOrder);
});

export const selectWagersOn: (state: RootState, day: Day) => Wager[] = createSelector(
    [selectWagers, (_state: RootState, day: Day) => day],
    (wagers, day) => wagers.filter(({ gameDate }) => gameDate === day)
);

export const selectPendingWagers: (state: RootState) => Wager[] = createSelector([selectWagers], (wagers) =>
    wagers.filter(({ status }) => status === 'pending')
);

export function selectWager(state: RootState, id: string): Wager | undefined {
    return selectWagers(state).find((wager) => wager.id === id);
}

export const selectLastStake: (state: RootState) => number | undefined = createSelector([selectWagers], (wagers) => {
    if (wagers.length === 0) return undefined;
    return wagers.reduce((latest, wager) => (wager.createdAt > latest.createdAt ? wager : latest)).stake;
});

/** The wager's game, while its day is in the cache. */
export function selectGameOf(state: RootState, { gamePk, gameDate }: Pick<Wager, 'gamePk' | 'gameDate'>): Game | undefined {
    return selectEntries(state)[`slate/${gameDate}`]?.data.find((game) => game.gamePk === gamePk);
}
