import { needsLiveRefresh } from '../../domain/firstInning';
import { type Day, isWithinReach, seasonOf } from '../../domain/leagueDay';
import { ask, askAll } from '../cache/ask';
import { selectEntries } from '../cache/cacheSlice';
import { forced, slateRequest, teamsLastSeasonRequest } from '../cache/feedRequests';
import { seasonRequests } from '../cache/seasonFigures';
import type { AppThunk } from '../thunk';
import { extraRequests, gameRequests } from './dayRequests';
import { dayShown, selectShownDay, selectToday } from './slateSlice';
import { updateInputs } from './updateInputs';

export interface LoadOptions {
    /** Ask for the slate even if it is fresh. */
    force?: boolean;
}

/** Asks for whatever the day lacks, in two round trips: the slate and the season, then the starters and the weather. */
export function loadDay(day: Day, { force = false }: LoadOptions = {}): AppThunk {
    return async (dispatch, getState) => {
        const slate = dispatch(ask(force ? forced(slateRequest(day)) : slateRequest(day)));
        const season = dispatch(askAll(seasonRequests(day)));
        const lastSeason = dispatch(ask(teamsLastSeasonRequest(seasonOf(day))));

        await slate;
        const entries = selectEntries(getState());
        const games = dispatch(askAll(gameRequests(entries, day)));
        const extras = dispatch(askAll(extraRequests(entries, day)));

        await Promise.all([season, games]);
        dispatch(updateInputs(day));
        await Promise.all([lastSeason, extras]);
    };
}

export function showDay(day: Day): AppThunk {
    return async (dispatch, getState) => {
        if (day === selectShownDay(getState()) || !isWithinReach(day, selectToday(getState()))) return;
        dispatch(dayShown(day));
        await dispatch(loadDay(day));
    };
}

/** The 30-second refresh: the slate alone, and only while a first inning is under way or due. */
export function followFirstInnings(day: Day): AppThunk {
    return async (dispatch, getState, { now, requestsInFlight }) => {
        const games = selectEntries(getState())[`slate/${day}`]?.data ?? [];
        const isLoading = requestsInFlight.size > 0;
        if (isLoading || !games.some((game) => needsLiveRefresh(game, now()))) return;

        const needs = (): string[] => gameRequests(selectEntries(getState()), day).flatMap(({ covers = [] }) => covers);
        const neededBefore = needs();
        await dispatch(ask(forced(slateRequest(day))));

        const hasNewStarterOrTime = needs().some((item) => !neededBefore.includes(item));
        if (hasNewStarterOrTime) await dispatch(loadDay(day));
        else dispatch(updateInputs(day));
    };
}
