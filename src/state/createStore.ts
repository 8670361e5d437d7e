import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { createQueue } from '../utils/queue';
import { rootReducer, type RootState } from './rootReducer';
import type { ThunkContext } from './thunk';

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
    const extraArgument: ThunkContext = { ...services, requestsInFlight: new Map(), ledgerQueue: createQueue() };
    return configureStore({
        reducer: rootReducer,
        // Both checks walk the whole state on every action, and a season of first innings is in it.
        middleware: (defaults) => defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    });
}
