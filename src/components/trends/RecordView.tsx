import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { bandTally } from '../../domain/backtest';
import { type Band, BANDS, FADE_BELOW, STRONG_ABOVE } from '../../domain/band';
import { ALL_GAMES_NO_RUN_RATE, bandNoRunRate, RECORD_SEASONS, TRACK_RECORD } from '../../domain/trackRecord';
import { counted, percent } from '../../utils/formatNumbers';
import { AppText, Caption } from '../common/AppText';
import { Panel } from '../common/Panel';
import { RateBar } from '../common/RateBar';
import { Row } from '../common/Row';
import { BacktestCredit } from '../common/SmallPrint';
import { BandTag } from '../common/Tag';
import { ChanceChart } from './ChanceChart';
import { SeasonsTable } from './SeasonsTable';

const BAND_RANGES: Record<Band, string> = {
    strong: `Over ${STRONG_ABOVE}`,
    neutral: `${FADE_BELOW} to ${STRONG_ABOVE}`,
    fade: `Under ${FADE_BELOW}`,
};

function BandRecord({ band }: { band: Band }): ReactNode {
    return (
        <View accessible style={styles.band}>
            <Row>
                <Row wrap style={styles.name}>
                    <BandTag band={band} />
                    <Caption>{`${BAND_RANGES[band]} · ${counted(bandTally(TRACK_RECORD, band).games, 'game')}`}</Caption>
                </Row>
                <AppText variant="lead">{percent(bandNoRunRate(band))}</AppText>
            </Row>
            <RateBar value={bandNoRunRate(band)} tick={ALL_GAMES_NO_RUN_RATE} full={1} color={`${band}Ring`} />
        </View>
    );
}

export function RecordView(): ReactNode {
    return (
        <>
            <Panel title="How often there was no run">
                <Caption>Backtest, from each morning’s figures, {RECORD_SEASONS}</Caption>
                {BANDS.map((band) => (
                    <BandRecord key={band} band={band} />
                ))}
                <Caption>
                    The tick marks all games, {percent(ALL_GAMES_NO_RUN_RATE)}. Sportsbooks charge more for strong games, so this is
                    not a record of profit.
                </Caption>
            </Panel>
            <SeasonsTable />
            <Panel title="The chance against results">
                <ChanceChart groups={TRACK_RECORD.chance.groups} />
                <Caption>
                    {counted(TRACK_RECORD.chance.games, 'game')}, grouped by the chance that they were given. A dot on the dashed
                    line came true exactly as often as promised. Its bar is the room for luck.
                </Caption>
            </Panel>
            <Panel title="What this does not show">
                <Caption>
                    Every game was scored afterwards from the stats of its morning, but with the real starter and weather in place
                    of forecasts. The chance was fitted on these same seasons, so expect it to do less well on new ones.
                </Caption>
            </Panel>
            <BacktestCredit />
        </>
    );
}

const styles = StyleSheet.create({
    band: { gap: 6 },
    name: { flex: 1 },
});
