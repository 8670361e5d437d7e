import type { ReactNode } from 'react';
import { type Day, daysBetween } from '../../domain/leagueDay';
import { datesAfter } from '../../domain/seasonCalendar';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../state/entitlement/entitlementSlice';
import { selectCalendar } from '../../state/slate/slateSelectors';
import { longDate } from '../../utils/formatDates';
import { counted } from '../../utils/formatNumbers';
import { openTrends } from '../../utils/navigation';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Tag } from '../common/Tag';
import { Vacancy } from '../common/Vacancy';

interface Props {
    day: Day;
    today: Day;
}

function WhatComesNext({ day, today }: Props): ReactNode {
    const calendar = useAppSelector((state) => selectCalendar(state, day));
    const { springStart, openingDay } = calendar ? datesAfter(day, calendar) : {};
    if (!openingDay) return 'The league has nothing scheduled.';
    return (
        <>
            {springStart && `Spring training starts on ${longDate(springStart)}.\n`}
            <AppText bold color="dim">
                Opening Day is {longDate(openingDay)}
            </AppText>
            , {counted(daysBetween(today, openingDay), 'day')} from now.
        </>
    );
}

export function NoGames({ day, today }: Props): ReactNode {
    const isPro = useAppSelector(selectIsPro);
    return (
        <Vacancy title={day === today ? 'No games today' : 'No games on this day'} text={<WhatComesNext day={day} today={today} />}>
            <ActionButton label="See the track record" onPress={() => openTrends('record')} />
            <ActionButton
                kind="outlined"
                label="Team first-inning rates"
                after={!isPro && <Tag label="Pro" tone="notice" />}
                onPress={() => openTrends('teams')}
            />
        </Vacancy>
    );
}
