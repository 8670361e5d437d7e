import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoredMatchup } from '../../domain/matchup';
import { clubsLabel } from '../../domain/teams';
import { useIsCramped } from '../../hooks/useIsCramped';
import { dotted, spoken } from '../../utils/joinParts';
import { openGame } from '../../utils/navigation';
import { AppText, Caption } from '../common/AppText';
import { Well } from '../common/Panel';
import { Tag } from '../common/Tag';
import { Tappable } from '../common/Tappable';
import { firstInningText, gameNumberText, startText, warningsOf } from './gameWords';

function PlayTile({ play, shareRow }: { play: ScoredMatchup; shareRow: boolean }): ReactNode {
    const { game, analysis } = play;
    const { score } = analysis.prediction;
    const when = dotted(firstInningText(game) ?? startText(game), gameNumberText(game));
    const label = spoken(`Top play: ${clubsLabel(game)}`, `${score}%`, when, ...warningsOf(play));
    return (
        <Tappable aria-label={label} onPress={() => openGame(game)} style={shareRow && styles.share}>
            <Well style={styles.tile}>
                <AppText variant="figure" color="primary">
                    {score}
                    <AppText variant="heading" color="primary">
                        %
                    </AppText>
                </AppText>
                <AppText bold align="center">
                    {clubsLabel(game)}
                </AppText>
                <Caption align="center">{when}</Caption>
                {warningsOf(play).map((warning) => (
                    <Tag key={warning} label={warning} tone="notice" />
                ))}
            </Well>
        </Tappable>
    );
}

export function PlayTiles({ plays }: { plays: ScoredMatchup[] }): ReactNode {
    const shareRow = !useIsCramped();
    return (
        <View style={[styles.tiles, shareRow && styles.row]}>
            {plays.map((play) => (
                <PlayTile key={play.game.gamePk} play={play} shareRow={shareRow} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { gap: 8 },
    row: { flexDirection: 'row' },
    share: { flex: 1 },
    tile: { flexGrow: 1, paddingHorizontal: 2, paddingTop: 4, gap: 1 },
});
