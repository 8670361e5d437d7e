import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Matchup } from '../../domain/matchup';
import type { Hand } from '../../domain/pitchers';
import type { Side } from '../../domain/sides';
import { teamsOf } from '../../domain/teams';
import { dotted } from '../../utils/joinParts';
import { AppText, Caption } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { PITCHER_TBD } from '../slate/gameWords';
import { StarterStats } from './StarterStats';

const HAND_NAMES: Record<Hand, string> = { L: 'Left-handed', R: 'Right-handed' };

function StarterName({ matchup: { game, analysis }, side }: { matchup: Matchup; side: Side }): ReactNode {
    const starter = analysis?.inputs.starters[side];
    const align = side === 'away' ? 'left' : 'right';
    return (
        <Fill>
            <AppText variant="lead" align={align} maxFontSizeMultiplier={1.4}>
                {starter?.name ?? game.pitcherNames[side] ?? PITCHER_TBD}
            </AppText>
            <Caption align={align} maxFontSizeMultiplier={1.4}>
                {dotted(teamsOf(game)[side].code, starter?.hand && HAND_NAMES[starter.hand])}
            </Caption>
        </Fill>
    );
}

export function StartersPanel({ matchup, withStats }: { matchup: Matchup; withStats: boolean }): ReactNode {
    return (
        <Panel title="Starting pitchers">
            <Row style={styles.names}>
                <StarterName matchup={matchup} side="away" />
                <StarterName matchup={matchup} side="home" />
            </Row>
            {withStats && matchup.analysis && <StarterStats analysis={matchup.analysis} />}
        </Panel>
    );
}

const styles = StyleSheet.create({
    names: { alignItems: 'flex-start' },
});
