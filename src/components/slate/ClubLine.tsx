import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasBegun } from '../../domain/game';
import type { Matchup } from '../../domain/matchup';
import type { Side } from '../../domain/sides';
import { teamsOf } from '../../domain/teams';
import { AppText, Caption } from '../common/AppText';
import { ClubBadge } from '../common/ClubBadge';
import { Well } from '../common/Panel';
import { Row } from '../common/Row';
import { runsText, starterText } from './gameWords';

export function ClubLine({ matchup, side }: { matchup: Matchup; side: Side }): ReactNode {
    const { game } = matchup;
    const team = teamsOf(game)[side];
    return (
        <Row>
            <ClubBadge team={team} muted={game.status === 'postponed'} />
            <Row wrap gap={5} style={styles.names}>
                <AppText bold>{side === 'home' ? `@ ${team.shortName}` : team.shortName}</AppText>
                <Caption>{starterText(matchup, side)}</Caption>
            </Row>
            {hasBegun(game) && (
                <Well style={styles.runs}>
                    <AppText variant="code">{runsText(game, side)}</AppText>
                </Well>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    names: { flex: 1, alignItems: 'baseline', rowGap: 0 },
    runs: { minWidth: 22, padding: 2, borderRadius: 6 },
});
