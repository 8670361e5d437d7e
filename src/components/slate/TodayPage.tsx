import type { ReactNode } from 'react';
import { isWithinReach, shiftDay } from '../../domain/leagueDay';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { showDay } from '../../state/slate/loadDay';
import { selectLastUpdated, selectMatchups, selectSlateFailure } from '../../state/slate/slateSelectors';
import { selectShownDay, selectToday } from '../../state/slate/slateSlice';
import { dayName, weekdayAndDate } from '../../utils/formatDates';
import { counted } from '../../utils/formatNumbers';
import { dotted } from '../../utils/joinParts';
import { GlyphButton } from '../common/GlyphButton';
import { LastUpdated } from '../common/LastUpdated';
import { Page } from '../common/Page';
import { BetResponsibly } from '../common/SmallPrint';
import { TopBar } from '../common/TopBar';
import { NoConnection } from './NoConnection';
import { NoGames } from './NoGames';
import { SlateList } from './SlateList';
import { SlatePlaceholder } from './SlatePlaceholder';

function DayArrow({ step }: { step: -1 | 1 }): ReactNode {
    const dispatch = useAppDispatch();
    const today = useAppSelector(selectToday);
    const target = shiftDay(useAppSelector(selectShownDay), step);
    return (
        <GlyphButton
            icon={step < 0 ? 'chevron-left' : 'chevron-right'}
            label={step < 0 ? 'Previous day' : 'Next day'}
            disabled={!isWithinReach(target, today)}
            onPress={() => dispatch(showDay(target))}
        />
    );
}

export function TodayPage(): ReactNode {
    const today = useAppSelector(selectToday);
    const day = useAppSelector(selectShownDay);
    const matchups = useAppSelector((state) => selectMatchups(state, day));
    const hasFailed = useAppSelector((state) => selectSlateFailure(state, day) !== null);
    const lastUpdated = useAppSelector((state) => selectLastUpdated(state, day));
    const refreshControl = usePullToRefresh();
    const hasGames = matchups !== null && matchups.length > 0;

    return (
        <>
            <TopBar
                title={dayName(day, today)}
                subtitle={dotted(weekdayAndDate(day), hasGames && counted(matchups.length, 'game'))}
                left={<DayArrow step={-1} />}
                right={<DayArrow step={1} />}
            />
            <LastUpdated at={lastUpdated} />
            {hasGames ? (
                <SlateList key={day} day={day} matchups={matchups} />
            ) : (
                <Page refreshControl={refreshControl}>
                    {matchups && <NoGames day={day} today={today} />}
                    {!matchups && (hasFailed ? <NoConnection /> : <SlatePlaceholder />)}
                    <BetResponsibly />
                </Page>
            )}
        </>
    );
}
