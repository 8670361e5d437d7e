import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../state/entitlement/entitlementSlice';
import { Page } from '../common/Page';
import { ProLock } from '../common/ProLock';
import { Segments } from '../common/Segments';
import { TopBar } from '../common/TopBar';
import { ParksTable } from './ParksTable';
import { RecordView } from './RecordView';
import { TeamsView } from './TeamsView';

const VIEWS = { record: 'Record', teams: 'Teams', parks: 'Parks' };

const LOCKS = {
    teams: {
        title: 'All 30 clubs in the first',
        points: ['How often each one scores', 'How often each one allows a run', 'OPS against left and right'],
        action: 'Unlock team trends',
    },
    parks: {
        title: 'All 30 parks',
        points: ['Run factors and multipliers', 'Open air, dome or retractable roof'],
        action: 'Unlock park factors',
    },
};

export function TrendsPage(): ReactNode {
    const { view: named } = useLocalSearchParams<{ view?: string }>();
    const view = named === 'teams' || named === 'parks' ? named : 'record';
    const isPro = useAppSelector(selectIsPro);
    return (
        <>
            <TopBar title="Trends" />
            <Page key={view}>
                <Segments title="Trends" labels={VIEWS} value={view} onChange={(chosen) => router.setParams({ view: chosen })} />
                {view === 'record' && <RecordView />}
                {view !== 'record' && !isPro && <ProLock {...LOCKS[view]} />}
                {view === 'teams' && isPro && <TeamsView />}
                {view === 'parks' && isPro && <ParksTable />}
            </Page>
        </>
    );
}
