import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { bannerOf } from '../../domain/banner';
import type { Day } from '../../domain/leagueDay';
import type { Matchup } from '../../domain/matchup';
import { sortSlate } from '../../domain/slateOrder';
import { isOnGame } from '../../domain/wager';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAppSelector } from '../../hooks/useStore';
import { selectUsableOrder } from '../../state/slate/slateSelectors';
import { selectWagersOn } from '../../state/wagers/ledgerSelectors';
import { GAP, PADDING } from '../../styles/metrics';
import { BacktestCredit, BetResponsibly } from '../common/SmallPrint';
import { MatchupCard } from './MatchupCard';
import { SlateHeading } from './SlateHeading';

export function SlateList({ day, matchups }: { day: Day; matchups: Matchup[] }): ReactNode {
    const order = useAppSelector(selectUsableOrder);
    const wagers = useAppSelector((state) => selectWagersOn(state, day));
    const banner = bannerOf(matchups);
    return (
        <FlashList
            data={sortSlate(matchups, order)}
            keyExtractor={({ game }) => String(game.gamePk)}
            renderItem={({ item }) => (
                <View style={styles.item}>
                    <MatchupCard matchup={item} wagers={wagers.filter((wager) => isOnGame(wager, item.game))} />
                </View>
            )}
            // Otherwise the list would chase the top card to its new place after a sort.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={usePullToRefresh()}
            contentContainerStyle={styles.content}
            ListHeaderComponent={<SlateHeading matchups={matchups} banner={banner} order={order} />}
            ListFooterComponent={
                <>
                    <BetResponsibly />
                    {banner.kind === 'plays' && <BacktestCredit />}
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: PADDING, paddingBottom: PADDING },
    item: { paddingBottom: GAP },
});
