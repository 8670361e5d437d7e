import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import type { Queue } from '../utils/queue';
import type { RootState } from './rootReducer';

/** A thunk's extra argument: the services, and the work that this store has under way. */
export interface ThunkContext extends Services {
    requestsInFlight: Map<string, Promise<void>>;
    ledgerQueue: Queue;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
