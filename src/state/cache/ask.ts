import { messageOf } from '../../utils/errors';
import type { AppThunk } from '../thunk';
import { requestFailed, selectEntries, selectFailures } from './cacheSlice';
import { cacheEntry } from './cacheStorage';
import type { FeedRequest } from './feedRequests';

function send(request: FeedRequest): AppThunk {
    return async (dispatch, _getState, services) => {
        const { key, covers = [] } = request;
        // An answer is only known to be as new as its request.
        const fetchedAt = services.now().toISOString();
        await request.send(services).then(
            (data) => dispatch(cacheEntry(key, { data, fetchedAt, covers })),
            (error: unknown) => dispatch(requestFailed({ key, reason: messageOf(error) }))
        );
    };
}

/**
 * The one way to a cached feed. It skips what is fresh, joins a request in flight, saves a success, and on a failure keeps
 * the old answer and notes why. It never rejects.
 */
export function ask(request: FeedRequest): AppThunk {
    return async (dispatch, getState, { requestsInFlight, now }) => {
        const { key, covers } = request;
        if (covers?.length === 0) return;
        const isCovered = (): boolean => (covers ?? []).every((item) => selectEntries(getState())[key]?.covers.includes(item));
        const hasFailed = (): boolean => key in selectFailures(getState());

        const inFlight = requestsInFlight.get(key);
        if (inFlight) {
            await inFlight;
            if (!isCovered() && !hasFailed()) await dispatch(ask(request));
            return;
        }

        const entry = selectEntries(getState())[key];
        if (entry && isCovered() && !hasFailed() && request.isFresh(entry, now())) return;

        const sending = dispatch(send(request)).finally(() => requestsInFlight.delete(key));
        requestsInFlight.set(key, sending);
        await sending;
    };
}

export function askAll(requests: FeedRequest[]): AppThunk {
    return async (dispatch) => {
        await Promise.all(requests.map((request) => dispatch(ask(request))));
    };
}
