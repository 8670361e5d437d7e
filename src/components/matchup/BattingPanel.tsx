import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { handFaced } from '../../domain/halfFigures';
import type { ScoredMatchup } from '../../domain/matchup';
import { BATTING_SIDE, type Half, PITCHING_SIDE } from '../../domain/sides';
import { TEAMS, teamsOf } from '../../domain/teams';
import { opsAgainst } from '../../domain/teamSplits';
import { counted, opsText, ordinal, percent } from '../../utils/formatNumbers';
import { dotted } from '../../utils/joinParts';
import { AppText, Caption } from '../common/AppText';
import { ClubBadge } from '../common/ClubBadge';
import { Panel } from '../common/Panel';
import { FULL_FIRST_INNING_RATE, RateBar } from '../common/RateBar';
import { Row } from '../common/Row';
import { RunsStrip } from './RunsStrip';

function ClubBatting({ game, analysis: { inputs }, half }: ScoredMatchup & { half: Half }): ReactNode {
    const team = teamsOf(game)[BATTING_SIDE[half]];
    const splits = inputs.teams[BATTING_SIDE[half]];
    const hand = handFaced(inputs.starters[PITCHING_SIDE[half]]);
    const otherHand = hand === 'L' ? 'R' : 'L';
    const { gamesPlayed, firstInningScoredGames, firstInningRate, firstInningRank } = splits;
    const standing = dotted(
        gamesPlayed !== null && `${firstInningScoredGames} of ${counted(gamesPlayed, 'game')}`,
        firstInningRank !== null && `${ordinal(firstInningRank)} of ${TEAMS.length}`
    );
    return (
        <>
            <Row justify="space-between" wrap>
                <Row>
                    <ClubBadge team={team} />
                    <AppText bold>{team.shortName}</AppText>
                </Row>
                <AppText variant="lead">
                    {opsText(opsAgainst(hand, splits))}
                    <Caption>{` OPS vs ${hand}HP (${opsText(opsAgainst(otherHand, splits))} vs ${otherHand}HP)`}</Caption>
                </AppText>
            </Row>
            <Row justify="space-between" wrap>
                <Caption color="text">
                    Scores in the 1st:{' '}
                    <Caption bold color="text">
                        {percent(firstInningRate)}
                    </Caption>
                </Caption>
                <Caption>{standing}</Caption>
            </Row>
            <RateBar value={firstInningRate} tick={inputs.leagueFirstInningRate} full={FULL_FIRST_INNING_RATE} />
            <Row>
                <Caption maxFontSizeMultiplier={1.4}>Last 10</Caption>
                <RunsStrip label={`${team.shortName} first-inning runs`} runs={splits.recentRuns} justify="flex-end" />
            </Row>
        </>
    );
}

export function BattingPanel(matchup: ScoredMatchup): ReactNode {
    const { leagueFirstInningRate } = matchup.analysis.inputs;
    return (
        <Panel title="Team batting">
            <ClubBatting {...matchup} half="top" />
            <Divider />
            <ClubBatting {...matchup} half="bottom" />
            {leagueFirstInningRate !== null && <Caption>The tick marks the league, {percent(leagueFirstInningRate)}.</Caption>}
        </Panel>
    );
}
