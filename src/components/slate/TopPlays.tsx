import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STRONG_ABOVE } from '../../domain/band';
import type { Banner } from '../../domain/banner';
import type { ScoredMatchup } from '../../domain/matchup';
import type { Tally } from '../../domain/tally';
import { clubsLabel } from '../../domain/teams';
import { bandNoRunRate } from '../../domain/trackRecord';
import { GAP } from '../../styles/metrics';
import { counted, percent } from '../../utils/formatNumbers';
import { dotted } from '../../utils/joinParts';
import { openTrends } from '../../utils/navigation';
import { AppText, Caption } from '../common/AppText';
import { Lamps } from '../common/Lamps';
import { Scoreboard } from '../common/Panel';
import { Row } from '../common/Row';
import { Tappable } from '../common/Tappable';
import { gameNumberText } from './gameWords';
import { PlayTiles } from './PlayTiles';

function Highest({
    highest: { game, analysis },
    strongOnesAreOver,
}: {
    highest: ScoredMatchup;
    strongOnesAreOver: boolean;
}): ReactNode {
    const { score, complete } = analysis.prediction;
    return (
        <AppText>
            {strongOnesAreOver ? `No game over ${STRONG_ABOVE} is left.` : `No game is over ${STRONG_ABOVE}.`} Highest:{' '}
            <AppText bold>{`${dotted(clubsLabel(game), gameNumberText(game))}, ${score}%`}</AppText>
            {!complete && ' (incomplete)'}
        </AppText>
    );
}

function Recap({ all, strong }: { all: Tally; strong: Tally }): ReactNode {
    if (all.games === 0) return <AppText>No first inning was played.</AppText>;
    return (
        <AppText>
            No run in <AppText bold>{`${all.noRun} of ${counted(all.games, 'first inning')}`}</AppText>.
            {strong.games > 0 && ` Strong games: ${strong.noRun} of ${strong.games}.`}
        </AppText>
    );
}

export function TopPlays({ banner }: { banner: Banner }): ReactNode {
    return (
        <Scoreboard style={styles.banner}>
            <Row justify="space-between" wrap>
                <Row>
                    <Lamps width={20} />
                    <AppText variant="eyebrow" color="primary" role="heading">
                        {banner.kind === 'recap' ? 'How the day went' : 'Top no-run plays'}
                    </AppText>
                </Row>
                {banner.kind === 'plays' && <Caption>Score over {STRONG_ABOVE}</Caption>}
            </Row>
            {banner.kind === 'waiting' && <AppText color="dim">Working out the scores…</AppText>}
            {banner.kind === 'highest' && <Highest {...banner} />}
            {banner.kind === 'recap' && <Recap {...banner} />}
            {banner.kind === 'plays' && (
                <>
                    <PlayTiles plays={banner.plays} />
                    <Tappable role="link" onPress={() => openTrends('record')} style={styles.record}>
                        <Caption>Such games have had no run {percent(bandNoRunRate('strong'))} of the time ›</Caption>
                    </Tappable>
                </>
            )}
        </Scoreboard>
    );
}

const styles = StyleSheet.create({
    banner: { paddingHorizontal: GAP, gap: 8 },
    record: { marginVertical: -GAP, paddingVertical: GAP },
});
