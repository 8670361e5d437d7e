import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import type { ScoredMatchup } from '../../domain/matchup';
import type { Units } from '../../domain/preferences';
import { type Factor, FACTOR_KEYS, type FactorKey, HALF_CEILING, HALF_FLOOR, TYPICAL_HALF } from '../../domain/score';
import { BATTING_SIDE, type Half, HALVES, type Halves } from '../../domain/sides';
import { teamsOf } from '../../domain/teams';
import { type Wind, windDirection } from '../../domain/wind';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnits } from '../../state/preferences/preferencesSlice';
import { figure, NO_FIGURE, opsText, percent, signedFigure, speedFigure } from '../../utils/formatNumbers';
import { AppText, Caption } from '../common/AppText';
import { Panel, Well } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { FactorCell } from './FactorCell';

const HALF_NAMES: Halves<string> = { top: 'Top', bottom: 'Bottom' };

const FACTOR_NAMES: Record<FactorKey, string> = {
    era: 'Starter ERA',
    whip: 'Starter WHIP',
    ops: 'OPS vs hand',
    firstInningRate: '1st-inning rate',
    runFactor: 'Park',
    windOutKph: 'Wind',
};

function valueText({ key, value }: Factor, wind: Wind | null, units: Units): string {
    return {
        era: figure(value, 2),
        whip: figure(value, 2),
        ops: opsText(value),
        firstInningRate: percent(value),
        runFactor: figure(value),
        windOutKph: wind ? `${speedFigure(wind.speedKph, units)} ${windDirection(wind)}` : NO_FIGURE,
    }[key];
}

function TableLine({ label, bold, cell }: { label?: string; bold?: boolean; cell: (half: Half) => ReactNode }): ReactNode {
    const isCramped = useIsCramped();
    return (
        <Row gap={10} wrap={isCramped}>
            <AppText variant={bold ? 'body' : 'small'} bold={bold} style={isCramped ? styles.labelAbove : styles.label}>
                {label}
            </AppText>
            {HALVES.map((half) => (
                <Fill key={half}>{cell(half)}</Fill>
            ))}
        </Row>
    );
}

export function FactorsPanel({ game, analysis: { prediction, inputs } }: ScoredMatchup): ReactNode {
    const units = useAppSelector(selectUnits);
    const { factors, halves, score, band } = prediction;
    const isClamped = HALVES.some((half) => halves[half].sum !== halves[half].noRun);

    function factorCell(key: FactorKey, half: Half): ReactNode {
        const factor = factors.find((one) => one.key === key && one.half === half);
        const label = `${FACTOR_NAMES[key]}, ${half}`;
        return factor && <FactorCell label={label} value={valueText(factor, inputs.wind, units)} effect={factor.effect} />;
    }

    return (
        <Panel title="How the score adds up">
            <TableLine
                cell={(half) => (
                    <Caption align="right">{`${HALF_NAMES[half]} · ${teamsOf(game)[BATTING_SIDE[half]].code} bats`}</Caption>
                )}
            />
            <TableLine label="Typical half" cell={() => <Caption align="right">{figure(TYPICAL_HALF * 100, 1)}</Caption>} />
            {FACTOR_KEYS.map((key) => (
                <TableLine key={key} label={FACTOR_NAMES[key]} cell={(half) => factorCell(key, half)} />
            ))}
            {isClamped && (
                <TableLine
                    label={`Held to ${figure(HALF_FLOOR * 100)}–${percent(HALF_CEILING)}`}
                    cell={(half) => (
                        <Caption align="right">{signedFigure((halves[half].noRun - halves[half].sum) * 100, 1)}</Caption>
                    )}
                />
            )}
            <Divider />
            <TableLine
                bold
                label="No run"
                cell={(half) => (
                    <AppText bold align="right">
                        {percent(halves[half].noRun, 1)}
                    </AppText>
                )}
            />
            <Well>
                <AppText align="center">
                    {percent(halves.top.noRun, 1)} × {percent(halves.bottom.noRun, 1)} ={' '}
                    <AppText bold color={`${band}Text`}>
                        {score}%
                    </AppText>
                </AppText>
            </Well>
        </Panel>
    );
}

const styles = StyleSheet.create({
    label: { width: 88 },
    labelAbove: { width: '100%' },
});
