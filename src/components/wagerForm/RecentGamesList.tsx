import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Game } from '../../domain/game';
import { teamsOf } from '../../domain/teams';
import { useAppDispatch } from '../../hooks/useStore';
import { loadRecentGames, type RecentGames } from '../../state/wagers/schedule';
import { GAP, PADDING } from '../../styles/metrics';
import { weekdayAndDate } from '../../utils/formatDates';
import { spoken } from '../../utils/joinParts';
import { AppText, Caption } from '../common/AppText';
import { ClubBadge } from '../common/ClubBadge';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Spinner } from '../common/Spinner';
import { Tappable } from '../common/Tappable';
import { Vacancy } from '../common/Vacancy';
import { statusText } from '../slate/gameWords';

function GameChoice({ game, onPress }: { game: Game; onPress: () => void }): ReactNode {
    const { away, home } = teamsOf(game);
    const clubs = `${away.shortName} @ ${home.shortName}`;
    return (
        <Tappable aria-label={spoken(clubs, weekdayAndDate(game.date), statusText(game))} onPress={onPress}>
            <Panel style={styles.choice}>
                <Row>
                    <ClubBadge team={away} />
                    <ClubBadge team={home} />
                    <Fill>
                        <AppText bold>{clubs}</AppText>
                        <Caption>{statusText(game)}</Caption>
                    </Fill>
                </Row>
            </Panel>
        </Tappable>
    );
}

export function RecentGamesList({ onPick }: { onPick: (game: Game) => void }): ReactNode {
    const dispatch = useAppDispatch();
    const { bottom } = useSafeAreaInsets();
    const [recent, setRecent] = useState<RecentGames>();
    useEffect(() => void dispatch(loadRecentGames()).then(setRecent), [dispatch]);

    if (!recent) return <Spinner label="Loading the schedule" />;
    return (
        <>
            {recent.isPartial && (
                <Notice strip icon="cloud-off-outline" title="No connection. Only days saved on the phone are listed." />
            )}
            {recent.days.length === 0 ? (
                <Vacancy title="No games to pick from" text="Older wagers can be imported from a CSV file." />
            ) : (
                <FlashList
                    data={recent.days.flatMap(({ day, games }) => [day, ...games])}
                    getItemType={(item) => typeof item}
                    contentContainerStyle={{ paddingHorizontal: PADDING, paddingBottom: PADDING + bottom }}
                    renderItem={({ item }) =>
                        typeof item === 'string' ? (
                            <AppText variant="eyebrow" color="dim" role="heading" style={styles.day}>
                                {weekdayAndDate(item)}
                            </AppText>
                        ) : (
                            <GameChoice game={item} onPress={() => onPick(item)} />
                        )
                    }
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    choice: { marginTop: 8, paddingHorizontal: GAP, paddingVertical: 8 },
    day: { paddingTop: PADDING },
});
