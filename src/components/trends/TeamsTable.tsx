import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEAMS } from '../../domain/teams';
import { allowedRate, type TeamSplits } from '../../domain/teamSplits';
import type { LeagueTable } from '../../state/trends/leagueTable';
import { opsText, percent } from '../../utils/formatNumbers';
import { spoken } from '../../utils/joinParts';
import { AppText, Caption } from '../common/AppText';
import { Chooser } from '../common/Chooser';
import { Panel } from '../common/Panel';
import { FULL_FIRST_INNING_RATE, RateBar } from '../common/RateBar';
import { Row } from '../common/Row';
import { TextButton } from '../common/TextButton';
import { RankedLine } from './RankedLine';

type Measure = 'scores' | 'allows' | 'opsVsL' | 'opsVsR';

const MEASURES: Record<Measure, { name: string; of: (team: TeamSplits) => number | null; beside: Measure; isRate: boolean }> = {
    scores: { name: 'Scores', of: (team) => team.firstInningRate, beside: 'allows', isRate: true },
    allows: { name: 'Allows', of: allowedRate, beside: 'scores', isRate: true },
    opsVsL: { name: 'vs LHP', of: (team) => team.opsVsL, beside: 'opsVsR', isRate: false },
    opsVsR: { name: 'vs RHP', of: (team) => team.opsVsR, beside: 'opsVsL', isRate: false },
};

const SORT_LABELS: Record<Measure, string> = {
    scores: 'Scores in the 1st',
    allows: 'Allows in the 1st',
    opsVsL: 'OPS vs LHP',
    opsVsR: 'OPS vs RHP',
};

const FIGURES_WIDTH = '43%';

export function TeamsTable({ season, teams, leagueRate }: LeagueTable): ReactNode {
    const [sortedBy, setSortedBy] = useState<Measure>('scores');
    const main = MEASURES[sortedBy];
    const other = MEASURES[main.beside];
    const textOf = main.isRate ? percent : opsText;
    const sorted = [...teams].sort((a, b) => (main.of(b) ?? 0) - (main.of(a) ?? 0));

    return (
        <Panel
            title={`${main.isRate ? 'First inning' : 'Batting'}, ${season}`}
            action={
                <Chooser
                    title="Sort clubs by"
                    labels={SORT_LABELS}
                    value={sortedBy}
                    onChange={setSortedBy}
                    anchor={(label, open) => <TextButton inline icon="sort" label={label} onPress={open} />}
                />
            }
        >
            <Row justify="space-between" aria-hidden style={styles.headings}>
                <Caption bold color="text">
                    {main.name} ↓
                </Caption>
                <TextButton inline color="dim" label={other.name} onPress={() => setSortedBy(main.beside)} />
            </Row>
            {sorted.map((splits) => {
                const team = TEAMS.find(({ teamId }) => teamId === splits.teamId);
                const value = main.of(splits);
                const rank = 1 + sorted.findIndex((one) => main.of(one) === value);
                const figures = spoken(`${main.name} ${textOf(value)}`, `${other.name} ${textOf(other.of(splits))}`);
                return (
                    team && (
                        <RankedLine
                            key={team.teamId}
                            rank={rank}
                            team={team}
                            name={team.shortName}
                            spokenFigures={figures}
                            figuresWidth={FIGURES_WIDTH}
                        >
                            <AppText bold>{textOf(value)}</AppText>
                            <View style={styles.bar}>
                                {main.isRate && <RateBar value={value} tick={leagueRate} full={FULL_FIRST_INNING_RATE} />}
                            </View>
                            <AppText color="dim">{textOf(other.of(splits))}</AppText>
                        </RankedLine>
                    )
                );
            })}
            {main.isRate && <Caption>The tick marks the league, {percent(leagueRate)}.</Caption>}
        </Panel>
    );
}

const styles = StyleSheet.create({
    headings: { alignSelf: 'flex-end', minWidth: FIGURES_WIDTH },
    bar: { flex: 1 },
});
