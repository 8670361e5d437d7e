import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Ledger, LedgerPage } from './ledgerPages';

interface LedgerState extends Ledger {
    /** False until the log has been read. A failed read is not an empty log, so nothing is written while it is false. */
    isOpen: boolean;
}

const initialState: LedgerState = { isOpen: false, pages: [], unreadablePages: [] };

export const ledgerSlice = createSlice({
    name: 'ledger',
    initialState,
    reducers: {
        ledgerRead: (_state, { payload }: PayloadAction<Ledger>) => ({ ...payload, isOpen: true }),
        ledgerReadFailed: () => initialState,
        pagesWritten(state, { payload: written }: PayloadAction<LedgerPage[]>) {
            const numbers = new Set(written.map(({ number }) => number));
            state.pages = [...state.pages.filter(({ number }) => !numbers.has(number)), ...written];
        },
    },
    selectors: {
        selectIsLedgerOpen: (state) => state.isOpen,
        selectPages: (state) => state.pages,
        selectHasDamage: (state) => state.unreadablePages.length > 0 || state.pages.some(({ damaged }) => damaged.length > 0),
    },
});

export const { ledgerRead, ledgerReadFailed, pagesWritten } = ledgerSlice.actions;
export const { selectIsLedgerOpen, selectPages, selectHasDamage } = ledgerSlice.selectors;
