import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WagerSummary } from '../../domain/wagerSummary';
import { PADDING } from '../../styles/metrics';
import { figure, percent, signedFigure } from '../../utils/formatNumbers';
import { AppText, Caption } from '../common/AppText';
import { FigureTiles } from '../common/FigureTiles';
import { Scoreboard } from '../common/Panel';
import { Row } from '../common/Row';
import { ProfitLine } from './ProfitLine';

function Rate({ value, name }: { value: string; name: string }): ReactNode {
    return (
        <Caption align="right">
            <Caption bold color="text">
                {value}
            </Caption>{' '}
            {name}
        </Caption>
    );
}

export function LedgerSummary({ summary }: { summary: WagerSummary }): ReactNode {
    const { count, byStatus, netProfit, winRate, roi, runningProfit } = summary;
    return (
        <Scoreboard style={styles.board}>
            <Row justify="space-between" wrap style={styles.top}>
                <View accessible aria-label={`Net profit: ${signedFigure(netProfit, 2)} units`} style={styles.profit}>
                    <AppText variant="eyebrow" color="dim">
                        Net profit
                    </AppText>
                    <AppText variant="figure" color="primary" maxFontSizeMultiplier={1.3}>
                        {signedFigure(netProfit, 2)}
                        <AppText variant="heading" color="primary" maxFontSizeMultiplier={1.3}>
                            {' units'}
                        </AppText>
                    </AppText>
                </View>
                {roi !== null && (
                    <View>
                        <Rate value={percent(winRate)} name="win rate" />
                        <Rate value={`${signedFigure(roi * 100, 1)}%`} name="ROI" />
                    </View>
                )}
            </Row>
            {runningProfit.length > 1 && <ProfitLine profits={runningProfit} />}
            <FigureTiles
                tiles={[
                    { label: 'Wagers', value: figure(count) },
                    { label: 'Won', value: figure(byStatus.won) },
                    { label: 'Lost', value: figure(byStatus.lost) },
                    { label: 'Pending', value: figure(byStatus.pending) },
                ]}
            />
        </Scoreboard>
    );
}

const styles = StyleSheet.create({
    board: { paddingVertical: PADDING },
    top: { alignItems: 'flex-end' },
    profit: { flexShrink: 1 },
});
