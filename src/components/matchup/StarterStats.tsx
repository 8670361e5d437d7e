import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { hasEnoughInnings } from '../../domain/halfFigures';
import type { Analysis } from '../../domain/matchup';
import { type PitcherStats, type PitchingLine, pitchingRates } from '../../domain/pitchers';
import { bySide, type Side, SIDES } from '../../domain/sides';
import { figure, inningsText, NO_FIGURE, percent } from '../../utils/formatNumbers';
import { AppText, Caption } from '../common/AppText';
import { Row } from '../common/Row';
import { PITCHER_TBD } from '../slate/gameWords';
import { RunsStrip } from './RunsStrip';

function rateText(rate: number | null): string {
    return rate === null ? NO_FIGURE : figure(rate, 2);
}

function shareOfBatters(count: number, { battersFaced }: PitchingLine): string {
    return percent(battersFaced > 0 ? count / battersFaced : null);
}

const STATS: Record<string, (starter: PitcherStats) => string> = {
    ERA: ({ era }) => rateText(era),
    WHIP: ({ whip }) => rateText(whip),
    'Innings pitched': ({ line }) => inningsText(line.outs),
    Strikeouts: ({ line }) => shareOfBatters(line.strikeouts, line),
    Walks: ({ line }) => shareOfBatters(line.walks, line),
    'Scoreless 1st innings': ({ firstInnings: record }) => (record?.starts ? `${record.scoreless} of ${record.starts}` : NO_FIGURE),
};

function lastSeasonText({ lastName, season }: PitcherStats, line: PitchingLine): string {
    if (line.outs === 0) return `${lastName} had no major-league innings in ${season - 1}.`;
    const { era, whip } = pitchingRates(line);
    return `${lastName} in ${season - 1}: ${rateText(era)} ERA, ${rateText(whip)} WHIP, ${inningsText(line.outs)} innings.`;
}

export function StarterStats({ analysis: { inputs, startersLastSeason } }: { analysis: Analysis }): ReactNode {
    const { starters } = inputs;
    if (!starters.away && !starters.home) return null;
    const names = bySide((side) => starters[side]?.lastName ?? PITCHER_TBD);
    const recentRuns = (side: Side): number[] => starters[side]?.firstInnings?.recentRuns ?? [];

    return (
        <>
            <Divider />
            {Object.entries(STATS).map(([label, textOf]) => {
                const { away, home } = bySide((side) => (starters[side] ? textOf(starters[side]) : NO_FIGURE));
                return (
                    <Row key={label} accessible aria-label={`${label}: ${names.away} ${away}, ${names.home} ${home}`}>
                        <AppText variant="lead" maxFontSizeMultiplier={1.4} style={styles.value}>
                            {away}
                        </AppText>
                        <Caption align="center" maxFontSizeMultiplier={1.7} style={styles.label}>
                            {label}
                        </Caption>
                        <AppText variant="lead" align="right" maxFontSizeMultiplier={1.4} style={styles.value}>
                            {home}
                        </AppText>
                    </Row>
                );
            })}
            <Row>
                <RunsStrip label={`First-inning runs against ${names.away}`} runs={recentRuns('away')} />
                <Caption maxFontSizeMultiplier={1.4}>Last 5</Caption>
                <RunsStrip label={`First-inning runs against ${names.home}`} runs={recentRuns('home')} justify="flex-end" />
            </Row>
            {SIDES.map((side) => {
                const starter = starters[side];
                const lastSeason = startersLastSeason[side];
                if (!starter || !lastSeason || hasEnoughInnings(starter)) return null;
                return <Caption key={side}>{lastSeasonText(starter, lastSeason)}</Caption>;
            })}
        </>
    );
}

const styles = StyleSheet.create({
    value: { flex: 1 },
    label: { flex: 1.8 },
});
