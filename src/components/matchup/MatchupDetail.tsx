import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, type ScrollView, StyleSheet, View } from 'react-native';
import type { Matchup } from '../../domain/matchup';
import { clubsLabel } from '../../domain/teams';
import { isResumption } from '../../domain/game';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../state/entitlement/entitlementSlice';
import { selectOddsFormat } from '../../state/preferences/preferencesSlice';
import { selectLastUpdated } from '../../state/slate/slateSelectors';
import { GAP } from '../../styles/metrics';
import { weekdayAndDate } from '../../utils/formatDates';
import { dotted } from '../../utils/joinParts';
import { LastUpdated } from '../common/LastUpdated';
import { oddsFieldText } from '../common/OddsField';
import { Page } from '../common/Page';
import { ProLock } from '../common/ProLock';
import { BacktestCredit, BetResponsibly } from '../common/SmallPrint';
import { BackBar } from '../common/TopBar';
import { gameNumberText, startText } from '../slate/gameWords';
import { BattingPanel } from './BattingPanel';
import { FactorsPanel } from './FactorsPanel';
import { LogWagerBar } from './LogWagerBar';
import { MatchupScoreboard } from './MatchupScoreboard';
import { ParkPanel } from './ParkPanel';
import { PriceCheck, type Quote } from './PriceCheck';
import { ScoreCaveats } from './ScoreCaveats';
import { StartersPanel } from './StartersPanel';

const LOCKED_POINTS = [
    'Both starters, side by side',
    'OPS splits and first-inning rates',
    'Park factor and wind',
    'Each factor’s effect, and a fair price',
];

export function MatchupDetail({ matchup }: { matchup: Matchup }): ReactNode {
    const { game, analysis } = matchup;
    const isPro = useAppSelector(selectIsPro);
    const format = useAppSelector(selectOddsFormat);
    const lastUpdated = useAppSelector((state) => selectLastUpdated(state, game.date));
    const [quote, setQuote] = useState<Quote>({ pick: 'NRFI', odds: oddsFieldText(undefined, format) });
    const page = useRef<ScrollView>(null);
    const priceCheckTop = useRef(0);
    const liftAboveKeyboard = (): void => page.current?.scrollTo({ y: priceCheckTop.current - GAP });

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <BackBar title={clubsLabel(game)} subtitle={dotted(gameNumberText(game), weekdayAndDate(game.date), startText(game))} />
            <LastUpdated at={lastUpdated} />
            <Page ref={page} reachesBottom refreshControl={usePullToRefresh()}>
                <MatchupScoreboard matchup={matchup} />
                {analysis && <ScoreCaveats game={game} analysis={analysis} />}
                {isPro && analysis && game.status !== 'postponed' && (
                    <View onLayout={({ nativeEvent }) => (priceCheckTop.current = nativeEvent.layout.y)}>
                        <PriceCheck
                            game={game}
                            chance={analysis.chance}
                            quote={quote}
                            onChange={setQuote}
                            onFocus={liftAboveKeyboard}
                        />
                    </View>
                )}
                <StartersPanel matchup={matchup} withStats={isPro} />
                {isPro && analysis && (
                    <>
                        <BattingPanel game={game} analysis={analysis} />
                        <ParkPanel game={game} analysis={analysis} />
                        <FactorsPanel game={game} analysis={analysis} />
                    </>
                )}
                {!isPro && analysis && (
                    <ProLock
                        title={`Why this game scores ${analysis.prediction.score}`}
                        points={LOCKED_POINTS}
                        action="See the full breakdown"
                    />
                )}
                <BetResponsibly />
                {analysis && <BacktestCredit />}
            </Page>
            {isPro && !isResumption(game) && <LogWagerBar game={game} quote={quote} />}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
