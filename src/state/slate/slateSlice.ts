import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '../../domain/leagueDay';

interface SlateState {
    today: Day;
    shownDay: Day;
    online: boolean;
}

// Both days are set at launch, before any screen is drawn.
const initialState: SlateState = { today: '', shownDay: '', online: true };

export const slateSlice = createSlice({
    name: 'slate',
    initialState,
    reducers: {
        dayTurned(state, { payload: today }: PayloadAction<Day>) {
            state.today = today;
            state.shownDay = today;
        },
        dayShown(state, { payload: day }: PayloadAction<Day>) {
            state.shownDay = day;
        },
        networkChanged(state, { payload: online }: PayloadAction<boolean>) {
            state.online = online;
        },
    },
    selectors: {
        selectToday: (state) => state.today,
        selectShownDay: (state) => state.shownDay,
        selectIsOnline: (state) => state.online,
    },
});

export const { dayTurned, dayShown, networkChanged } = slateSlice.actions;
export const { selectToday, selectShownDay, selectIsOnline } = slateSlice.selectors;
