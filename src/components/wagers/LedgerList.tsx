import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Wager } from '../../domain/wager';
import { inPeriodAndPick, type WagerFilter, withStatus } from '../../domain/wagerFilter';
import { summarize } from '../../domain/wagerSummary';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../state/slate/slateSlice';
import { GAP, PADDING } from '../../styles/metrics';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { DeleteWagerDialog } from './DeleteWagerDialog';
import { LedgerFilters } from './LedgerFilters';
import { DamageNotice, LapsedNotice } from './LedgerNotices';
import { LedgerSummary } from './LedgerSummary';
import { WagerLine } from './WagerLine';

const NO_FILTER: WagerFilter = { period: 'all', pick: 'all', status: 'all' };
const ROOM_FOR_ADD_BUTTON = 80;

export function LedgerList({ wagers }: { wagers: Wager[] }): ReactNode {
    const today = useAppSelector(selectToday);
    const [filter, setFilter] = useState(NO_FILTER);
    const [deleting, setDeleting] = useState<Wager | null>(null);
    const { period, pick, status } = filter;
    const covered = useMemo(() => inPeriodAndPick(wagers, period, pick, today), [wagers, period, pick, today]);
    const summary = useMemo(() => summarize(covered), [covered]);
    const listed = useMemo(() => withStatus(covered, status), [covered, status]);

    return (
        <>
            <FlashList
                data={listed}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <WagerLine wager={item} onDelete={() => setDeleting(item)} />}
                maintainVisibleContentPosition={{ disabled: true }}
                refreshControl={usePullToRefresh()}
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                    <View style={styles.block}>
                        <LapsedNotice />
                        <DamageNotice />
                        <LedgerSummary summary={summary} />
                        <LedgerFilters filter={filter} onChange={setFilter} />
                    </View>
                }
                ListEmptyComponent={
                    <View style={styles.block}>
                        <AppText color="dim" align="center">
                            No wager fits these filters.
                        </AppText>
                        <ActionButton kind="outlined" label="Show all wagers" onPress={() => setFilter(NO_FILTER)} />
                    </View>
                }
            />
            {deleting && (
                <DeleteWagerDialog wager={deleting} onCancel={() => setDeleting(null)} onDeleted={() => setDeleting(null)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: PADDING, paddingBottom: ROOM_FOR_ADD_BUTTON },
    block: { paddingVertical: GAP, gap: GAP },
});
