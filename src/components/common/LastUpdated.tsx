import type { ReactNode } from 'react';
import { leagueDayAt } from '../../domain/leagueDay';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../state/slate/slateSlice';
import { localDateAndTime, localTime } from '../../utils/formatDates';
import { Notice } from './Notice';

export function LastUpdated({ at, strip = true }: { at: string | null; strip?: boolean }): ReactNode {
    const today = useAppSelector(selectToday);
    if (!at) return null;
    const when = leagueDayAt(at) === today ? localTime(at, today) : localDateAndTime(at);
    return <Notice strip={strip} icon="cloud-off-outline" title={`Last updated ${when}`} />;
}
