// Every read and write of the log goes through one queue, and the state changes only after the storage has.
import type { KeyValueStorage } from '../../services/services';
import { Refusal } from '../../utils/errors';
import { keysUnder, readUnder } from '../storedKeys';
import type { AppThunk } from '../thunk';
import type { Ledger, LedgerPage } from './ledgerPages';
import { ledgerRead, ledgerReadFailed, pagesWritten, selectIsLedgerOpen } from './ledgerSlice';
import { pageFromText, pageToText } from './pageFormat';

const PAGE_PREFIX = 'wagers/';

async function readLedger(storage: KeyValueStorage): Promise<Ledger> {
    const ledger: Ledger = { pages: [], unreadablePages: [] };
    for (const { name, text } of await readUnder(PAGE_PREFIX, storage)) {
        const page = pageFromText(Number(name), text);
        if (page) ledger.pages.push(page);
        else ledger.unreadablePages.push(Number(name));
    }
    return ledger;
}

export function openLedger(): AppThunk {
    return (dispatch, _getState, { storage, ledgerQueue }) =>
        ledgerQueue(async () => {
            const ledger = await readLedger(storage).catch(() => null);
            dispatch(ledger ? ledgerRead(ledger) : ledgerReadFailed());
        });
}

export function requireOpenLedger(): AppThunk<void> {
    return (_dispatch, getState) => {
        if (!selectIsLedgerOpen(getState())) throw new Refusal('Your wagers could not be read. Open the Wagers tab to try again.');
    };
}

/** Each page stands alone, so a failure or a stop between two writes leaves a log that opens. */
export function writePages(changedPages: (ledger: Ledger) => LedgerPage[]): AppThunk {
    return (dispatch, getState, { storage, ledgerQueue }) =>
        ledgerQueue(async () => {
            dispatch(requireOpenLedger());
            const written: LedgerPage[] = [];
            try {
                for (const page of changedPages(getState().ledger)) {
                    await storage.setItem(PAGE_PREFIX + page.number, pageToText(page));
                    written.push(page);
                }
            } finally {
                if (written.length > 0) dispatch(pagesWritten(written));
            }
        });
}

export function clearLedger(): AppThunk {
    return async (dispatch, _getState, { storage, ledgerQueue }) => {
        try {
            await ledgerQueue(async () => storage.multiRemove(await keysUnder(PAGE_PREFIX, storage)));
        } finally {
            // A removal can fail part of the way through, so the state is read back from what is left.
            await dispatch(openLedger());
        }
    };
}
