import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Game, hasBegun } from '../../domain/game';
import type { Matchup } from '../../domain/matchup';
import type { Side } from '../../domain/sides';
import { teamsOf } from '../../domain/teams';
import { bandNoRunRate } from '../../domain/trackRecord';
import { PADDING } from '../../styles/metrics';
import { longDate } from '../../utils/formatDates';
import { percent } from '../../utils/formatNumbers';
import { AppText, Caption } from '../common/AppText';
import { ClubBadge } from '../common/ClubBadge';
import { Scoreboard, Well } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { ScoreRing } from '../common/ScoreRing';
import { BAND_NAMES, BandTag } from '../common/Tag';
import { runsText } from '../slate/gameWords';
import { StatusLine } from '../slate/StatusLine';

function Club({ game, side }: { game: Game; side: Side }): ReactNode {
    const team = teamsOf(game)[side];
    const runs = runsText(game, side);
    return (
        <Fill style={styles.club}>
            <ClubBadge team={team} large />
            <AppText bold align="center" maxFontSizeMultiplier={1.1}>
                {team.shortName}
            </AppText>
            {hasBegun(game) && (
                <Well accessible aria-label={`${team.shortName} runs in the first: ${runs}`} style={styles.runs}>
                    <AppText variant="heading" align="center">
                        <Caption>1st </Caption>
                        {runs}
                    </AppText>
                </Well>
            )}
        </Fill>
    );
}

export function MatchupScoreboard({ matchup }: { matchup: Matchup }): ReactNode {
    const { game, analysis } = matchup;
    const band = analysis?.prediction.band;
    return (
        <Scoreboard style={styles.board}>
            <StatusLine matchup={matchup} justify="center" />
            <Row gap={4}>
                <Club game={game} side="away" />
                {game.resumedFrom ? <AppText variant="title">@</AppText> : <ScoreRing prediction={analysis?.prediction} large />}
                <Club game={game} side="home" />
            </Row>
            {band && (
                <>
                    <Row justify="center" wrap>
                        <BandTag band={band} />
                        <AppText>no-run score</AppText>
                    </Row>
                    <Caption align="center">
                        {BAND_NAMES[band]} games have had no run {percent(bandNoRunRate(band))} of the time.
                    </Caption>
                </>
            )}
            {game.resumedFrom !== null && (
                <Caption align="center">
                    This game began on {longDate(game.resumedFrom)}. Its score and wagers belong to that day.
                </Caption>
            )}
        </Scoreboard>
    );
}

const styles = StyleSheet.create({
    board: { paddingHorizontal: 8, paddingBottom: PADDING },
    club: { alignItems: 'center', gap: 4 },
    runs: { paddingVertical: 2 },
});
