import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { hasBegun, isResumption } from '../../domain/game';
import type { Matchup } from '../../domain/matchup';
import type { Wager } from '../../domain/wager';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../state/entitlement/entitlementSlice';
import { selectOddsFormat } from '../../state/preferences/preferencesSlice';
import { GAP } from '../../styles/metrics';
import { type AppTheme, greyedOut } from '../../styles/theme';
import { spoken } from '../../utils/joinParts';
import { openGame } from '../../utils/navigation';
import { Caption } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { ScoreRing } from '../common/ScoreRing';
import { BandTag, Tag } from '../common/Tag';
import { Tappable } from '../common/Tappable';
import { chanceText, matchupSentence, ownWagersText } from './cardWords';
import { ClubLine } from './ClubLine';
import { StatusLine } from './StatusLine';

interface Props {
    matchup: Matchup;
    wagers: Wager[];
}

function Card({ matchup, wagers }: Props): ReactNode {
    const { game, analysis } = matchup;
    const theme = useTheme<AppTheme>();
    const isCramped = useIsCramped();
    const isPro = useAppSelector(selectIsPro);
    const format = useAppSelector(selectOddsFormat);
    const isPostponed = game.status === 'postponed';
    const chance = isPro && !isPostponed && analysis?.chance ? chanceText(analysis.chance, format) : null;
    const ownWagers = ownWagersText(wagers, format);

    return (
        <Tappable aria-label={spoken(matchupSentence(matchup), chance, ownWagers)} onPress={() => openGame(game)}>
            <ThemeProvider theme={isPostponed ? greyedOut(theme) : theme}>
                <Panel style={!isCramped && styles.sideBySide}>
                    <View style={[styles.lines, !isCramped && styles.fill]}>
                        <Row>
                            <Fill>
                                <StatusLine matchup={matchup} />
                            </Fill>
                            {hasBegun(game) && <Caption style={styles.runsHeading}>1st</Caption>}
                        </Row>
                        <ClubLine matchup={matchup} side="away" />
                        <ClubLine matchup={matchup} side="home" />
                        {(chance !== null || ownWagers !== null) && (
                            <Row wrap>
                                {chance !== null && <Caption>{chance}</Caption>}
                                {ownWagers !== null && <Tag label={ownWagers} />}
                            </Row>
                        )}
                    </View>
                    {!isResumption(game) && (
                        <View style={[styles.score, isCramped && styles.scoreBelow]}>
                            <ScoreRing prediction={analysis?.prediction} />
                            {analysis && <BandTag band={analysis.prediction.band} />}
                        </View>
                    )}
                </Panel>
            </ThemeProvider>
        </Tappable>
    );
}

// Every refresh makes new records, so they are compared by value: only a game that changed is drawn again.
export const MatchupCard = memo(Card, isEqual);

const styles = StyleSheet.create({
    sideBySide: { flexDirection: 'row', alignItems: 'center', paddingRight: GAP },
    lines: { gap: 5 },
    fill: { flex: 1 },
    runsHeading: { minWidth: 22, textAlign: 'center', alignSelf: 'flex-end' },
    score: { alignItems: 'center', gap: 4 },
    scoreBelow: { flexDirection: 'row', gap: GAP },
});
