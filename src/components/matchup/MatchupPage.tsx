import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { isWithinReach } from '../../domain/leagueDay';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { showDay } from '../../state/slate/loadDay';
import { selectMatchups, selectSlateFailure } from '../../state/slate/slateSelectors';
import { selectToday } from '../../state/slate/slateSlice';
import { Page } from '../common/Page';
import { Spinner } from '../common/Spinner';
import { BackBar } from '../common/TopBar';
import { NotFoundPage } from '../shell/NotFoundPage';
import { NoConnection } from '../slate/NoConnection';
import { MatchupDetail } from './MatchupDetail';

export function MatchupPage(): ReactNode {
    const { date, gamePk } = useLocalSearchParams<{ date: string; gamePk: string }>();
    const dispatch = useAppDispatch();
    const today = useAppSelector(selectToday);
    const matchups = useAppSelector((state) => selectMatchups(state, date));
    const hasFailed = useAppSelector((state) => selectSlateFailure(state, date) !== null);
    const refreshControl = usePullToRefresh();

    // Only a link can name a day other than the one shown, so a tap on a card sends no request.
    useEffect(() => void dispatch(showDay(date)), [date, dispatch]);

    // The app opens on today after a night in the background, so another day's game does not stay open.
    const [openedOn] = useState(today);
    useLeaveWhen(today !== openedOn && today !== date);

    const matchup = matchups?.find(({ game }) => String(game.gamePk) === gamePk);
    if (matchup) return <MatchupDetail matchup={matchup} />;
    if (matchups || !isWithinReach(date, today)) {
        return <NotFoundPage title="Game not found" text="It is not on the schedule for the past week or the next two days." />;
    }
    return (
        <>
            <BackBar title="Game" />
            <Page reachesBottom refreshControl={refreshControl}>
                {hasFailed ? <NoConnection /> : <Spinner label="Loading the game" />}
            </Page>
        </>
    );
}
