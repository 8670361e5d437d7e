import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Wager, winningsOf } from '../../domain/wager';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../state/entitlement/entitlementSlice';
import { selectOddsFormat } from '../../state/preferences/preferencesSlice';
import { selectToday } from '../../state/slate/slateSlice';
import { selectGameOf } from '../../state/wagers/ledgerSelectors';
import { GAP } from '../../styles/metrics';
import { figure, signedFigure } from '../../utils/formatNumbers';
import { dotted, spoken } from '../../utils/joinParts';
import { AppText, Caption } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';
import { signColor } from '../common/signColor';
import { Tag } from '../common/Tag';
import { FirstInningMark } from '../slate/FirstInningMark';
import { firstInningText } from '../slate/gameWords';
import { SwipeToDelete } from './SwipeToDelete';
import { STATUS_NAMES, wagerDetails } from './wagerWords';

interface Props {
    wager: Wager;
    onDelete: () => void;
}

export function WagerLine({ wager, onDelete }: Props): ReactNode {
    const isPro = useAppSelector(selectIsPro);
    const details = wagerDetails(wager, useAppSelector(selectOddsFormat), useAppSelector(selectToday));
    const pendingGame = useAppSelector((state) => (wager.status === 'pending' ? selectGameOf(state, wager) : undefined));
    const amount = wager.profit === null ? `to win ${figure(winningsOf(wager), 2)}` : signedFigure(wager.profit, 2);
    const status = dotted(STATUS_NAMES[wager.status], wager.overridden && 'set by you');
    const label = spoken(
        wager.gameLabel,
        wager.pick,
        details,
        status,
        amount,
        pendingGame && firstInningText(pendingGame),
        wager.note
    );

    const card = (
        <Panel style={styles.card}>
            <Row justify="space-between" wrap>
                <Row wrap>
                    <AppText bold>{wager.gameLabel}</AppText>
                    <Tag label={wager.pick} />
                </Row>
                <AppText variant="lead" color={signColor(wager.profit ?? 0)}>
                    {amount}
                </AppText>
            </Row>
            <Row justify="space-between" wrap>
                <Caption>{details}</Caption>
                <Caption>{status}</Caption>
            </Row>
            {pendingGame && (
                <Row>
                    <FirstInningMark game={pendingGame} />
                </Row>
            )}
            {wager.note !== '' && <Caption color="text">{wager.note}</Caption>}
        </Panel>
    );

    if (!isPro) {
        return (
            <View accessible aria-label={label} style={styles.line}>
                {card}
            </View>
        );
    }
    return (
        <View style={styles.line}>
            {/* The list reuses its rows. The key keeps one wager's open swipe from passing to another. */}
            <SwipeToDelete
                key={wager.id}
                label={label}
                onPress={() => router.navigate({ pathname: '/wager', params: { id: wager.id } })}
                onDelete={onDelete}
            >
                {card}
            </SwipeToDelete>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { paddingBottom: GAP },
    card: { gap: 2 },
});
