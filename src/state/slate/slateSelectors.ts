import { createSelector } from '@reduxjs/toolkit';
import { type Game, isOver } from '../../domain/game';
import { type Day, seasonOf } from '../../domain/leagueDay';
import { type Matchup, matchupOf } from '../../domain/matchup';
import { comingSeason, type SeasonCalendar } from '../../domain/seasonCalendar';
import type { SlateOrder } from '../../domain/slateOrder';
import type { Weather } from '../../domain/weather';
import { oldestFetch } from '../../utils/oldestFetch';
import { selectEntries, selectFailures } from '../cache/cacheSlice';
import { seasonRequests } from '../cache/seasonFigures';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { selectSlateOrder } from '../preferences/preferencesSlice';
import type { RootState } from '../rootReducer';
import { gameRequests } from './dayRequests';
import { selectIsOnline, selectToday } from './slateSlice';

/** Null until the day's slate is in. */
export const selectMatchups: (state: RootState, day: Day) => Matchup[] | null = createSelector(
    [
        (state: RootState, day: Day) => selectEntries(state)[`slate/${day}`]?.data,
        (state: RootState, day: Day) => selectEntries(state)[`inputs/${day}`]?.data,
        (state: RootState, day: Day) => selectEntries(state)[`startersLastSeason/${day}`]?.data ?? null,
        (state: RootState, day: Day) => selectEntries(state)[`teamsLastSeason/${seasonOf(day)}`]?.data ?? null,
        selectToday,
    ],
    (slate, kept, pitchers, teams, today) =>
        slate?.map((game) => matchupOf(game, kept?.[game.gamePk], { pitchers, teams }, today)) ?? null
);

/** Why the latest request for the day's schedule failed, or null if it did not. */
export function selectSlateFailure(state: RootState, day: Day): string | null {
    return selectFailures(state)[`slate/${day}`] ?? null;
}

/** When what is on screen was fetched, if the phone is offline or a refresh has failed. Null while it is current. */
export function selectLastUpdated(state: RootState, day: Day): string | null {
    const { entries, failures } = state.cache;
    if (!selectIsOnline(state) || `slate/${day}` in failures) return entries[`slate/${day}`]?.fetchedAt ?? null;
    const needed = [...seasonRequests(day), ...gameRequests(entries, day)].filter(({ covers }) => covers?.length !== 0);
    return oldestFetch(needed.filter(({ key }) => key in failures).map(({ key }) => entries[key]));
}

/** The reading now at the park of one of today's games, until it ends. A reading that could not be refreshed is no longer "now". */
export function selectWeatherNow(state: RootState, { date, venueId, status }: Game): Weather | undefined {
    const isCurrent = date === selectToday(state) && selectIsOnline(state) && !(`weather/${date}` in selectFailures(state));
    if (!isCurrent || isOver({ status })) return undefined;
    return selectEntries(state)[`weather/${date}`]?.data.current.find((reading) => reading.venueId === venueId);
}

export function selectCalendar(state: RootState, day: Day): SeasonCalendar | undefined {
    return selectEntries(state)[`calendar/${comingSeason(day)}`]?.data;
}

/** Sorting by chance ends with Pro, and comes back with it. */
export function selectUsableOrder(state: RootState): SlateOrder {
    const order = selectSlateOrder(state);
    return order === 'chance' && !selectIsPro(state) ? 'score' : order;
}
