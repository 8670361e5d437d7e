// Nothing here rejects: a wager that could not be settled stays pending, and the next refresh tries again.
import type { Game } from '../../domain/game';
import { isOnGame, statusFromGame, type Wager, withProfit } from '../../domain/wager';
import { selectToday } from '../slate/slateSlice';
import type { AppThunk } from '../thunk';
import { pagesAfterRevising } from './ledgerPages';
import { selectGameOf, selectPendingWagers } from './ledgerSelectors';
import { writePages } from './ledgerStorage';
import { monthlyRanges } from './schedule';

function settleFrom(gameOf: (wager: Wager) => Game | undefined): AppThunk {
    return async (dispatch, getState, { now }) => {
        const settle = (wager: Wager): Wager => {
            const game = wager.status === 'pending' ? gameOf(wager) : undefined;
            const status = game ? statusFromGame(wager.pick, game) : wager.status;
            return status === wager.status ? wager : withProfit({ ...wager, status, updatedAt: now().toISOString() });
        };
        if (selectPendingWagers(getState()).every((wager) => settle(wager) === wager)) return;
        await dispatch(writePages((ledger) => pagesAfterRevising(ledger, settle))).catch(() => undefined);
    };
}

export function settleFromCache(): AppThunk {
    return (dispatch, getState) => dispatch(settleFrom((wager) => selectGameOf(getState(), wager)));
}

/** Settles what the cache can, then asks the schedule about wagers of past days, however old. */
export function settleWagers(): AppThunk {
    return async (dispatch, getState, { stats }) => {
        await dispatch(settleFromCache());
        const today = selectToday(getState());
        const overdue = selectPendingWagers(getState()).filter(({ gameDate }) => gameDate < today);
        for (const { from, to } of monthlyRanges(overdue.map(({ gameDate }) => gameDate))) {
            const games = await stats.getGames(from, to).catch(() => []);
            await dispatch(settleFrom((wager) => games.find((game) => isOnGame(wager, game))));
        }
    };
}
