// What a Pro user can do to the log. Each rejects unless the change was written.
import { type Wager, type WagerDraft, withProfit } from '../../domain/wager';
import { MAX_WAGERS, MESSAGES } from '../../domain/wagerLimits';
import { applyTerms, draftOf, type WagerTerms } from '../../domain/wagerTerms';
import type { Game } from '../../domain/game';
import { Refusal } from '../../utils/errors';
import { selectIsPro } from '../entitlement/entitlementSlice';
import type { AppThunk } from '../thunk';
import { type Ledger, type LedgerPage, pagesAfterAdding, pagesAfterRevising } from './ledgerPages';
import { selectWagers } from './ledgerSelectors';
import { writePages } from './ledgerStorage';
import { settleWagers } from './settlement';

function writeAsPro(changedPages: (ledger: Ledger) => LedgerPage[]): AppThunk {
    return async (dispatch, getState) => {
        if (!selectIsPro(getState())) throw new Refusal('Your wagers are read-only until you renew Pro.');
        await dispatch(writePages(changedPages));
    };
}

export function requireRoomFor(count: number): AppThunk<void> {
    return (_dispatch, getState) => {
        if (selectWagers(getState()).length + count > MAX_WAGERS) throw new Refusal(MESSAGES.logFull);
    };
}

export function addWagers(drafts: WagerDraft[]): AppThunk {
    return (dispatch, _getState, { now, newId }) => {
        const createdAt = now().toISOString();
        const wagers = drafts.map((draft): Wager => withProfit({ id: newId(), ...draft, createdAt, updatedAt: createdAt }));
        return dispatch(
            writeAsPro((ledger) => {
                dispatch(requireRoomFor(wagers.length));
                return pagesAfterAdding(ledger, wagers);
            })
        );
    };
}

export function logWager(game: Game, terms: WagerTerms): AppThunk {
    return addWagers([draftOf(game, terms)]);
}

export function editWager(id: string, terms: WagerTerms): AppThunk {
    return async (dispatch, _getState, { now }) => {
        const edit = (wager: Wager): Wager => (wager.id === id ? applyTerms(wager, terms, now()) : wager);
        await dispatch(writeAsPro((ledger) => pagesAfterRevising(ledger, edit)));
        // A status that was handed back is pending again. The form need not wait for the schedule.
        void dispatch(settleWagers());
    };
}

export function deleteWager(id: string): AppThunk {
    return writeAsPro((ledger) => pagesAfterRevising(ledger, (wager) => (wager.id === id ? null : wager)));
}
