import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SeasonRecord } from '../../domain/backtest';
import { BANDS } from '../../domain/band';
import { noRunRate } from '../../domain/tally';
import { TRACK_RECORD } from '../../domain/trackRecord';
import { figure, percent } from '../../utils/formatNumbers';
import { spoken } from '../../utils/joinParts';
import { AppText, Caption } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { BAND_NAMES } from '../common/Tag';

// Four columns have no room for more.
const LARGEST_TEXT_SCALE = 1.4;

function SeasonLine({ season, bands }: SeasonRecord): ReactNode {
    const sentences = BANDS.map((band) => `${BAND_NAMES[band]} ${percent(noRunRate(bands[band]))} of ${bands[band].games}`);
    return (
        <Row gap={2} accessible aria-label={spoken(String(season), ...sentences)}>
            <AppText maxFontSizeMultiplier={LARGEST_TEXT_SCALE} style={styles.season}>
                {season}
            </AppText>
            {BANDS.map((band) => (
                <Row key={band} gap={3} justify="flex-end" wrap style={[styles.cell, band === 'neutral' && styles.wide]}>
                    <AppText bold maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
                        {percent(noRunRate(bands[band]))}
                    </AppText>
                    <Caption variant="fine" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
                        of {figure(bands[band].games)}
                    </Caption>
                </Row>
            ))}
        </Row>
    );
}

export function SeasonsTable(): ReactNode {
    return (
        <Panel title="Season by season">
            <Row gap={2} aria-hidden>
                <Fill style={styles.season} />
                {BANDS.map((band) => (
                    <Caption
                        key={band}
                        align="right"
                        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
                        style={[styles.cell, band === 'neutral' && styles.wide]}
                    >
                        {BAND_NAMES[band]}
                    </Caption>
                ))}
            </Row>
            {[...TRACK_RECORD.seasons].reverse().map((record) => (
                <SeasonLine key={record.season} {...record} />
            ))}
        </Panel>
    );
}

const styles = StyleSheet.create({
    season: { flex: 0.8 },
    wide: { flex: 1.25 },
    cell: { flex: 1, alignItems: 'baseline', rowGap: 0 },
});
