import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { ScoredMatchup } from '../../domain/matchup';
import { isShut, parkOf } from '../../domain/parks';
import { windAt } from '../../domain/wind';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnits } from '../../state/preferences/preferencesSlice';
import { selectWeatherNow } from '../../state/slate/slateSelectors';
import { PADDING } from '../../styles/metrics';
import { multiplierText, temperatureText } from '../../utils/formatNumbers';
import { dotted } from '../../utils/joinParts';
import { AppText, Caption } from '../common/AppText';
import { LinkLine } from '../common/LinkLine';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';
import { OPEN_METEO_CREDIT } from '../common/SmallPrint';
import { NO_WEATHER, ROOF_NAMES, windPathText, windText } from './weatherWords';
import { WindField } from './WindField';

function Reading({ title, text }: { title: string; text: string }): ReactNode {
    return (
        <View>
            <AppText variant="title">{title}</AppText>
            <Caption>{text}</Caption>
        </View>
    );
}

export function ParkPanel({ game, analysis }: ScoredMatchup): ReactNode {
    const { weather, wind, roof, runFactor } = analysis.inputs;
    const units = useAppSelector(selectUnits);
    const now = useAppSelector((state) => selectWeatherNow(state, game));
    const isCramped = useIsCramped();
    const park = parkOf(game);
    const windCounts = analysis.prediction.factors.some(({ key, effect }) => key === 'windOutKph' && effect !== 0);
    return (
        <Panel title="Park and weather">
            <Row gap={PADDING} wrap={isCramped}>
                <WindField wind={wind} icon={NO_WEATHER[roof].icon} />
                <View style={styles.readings}>
                    {weather && wind ? (
                        <>
                            <Reading
                                title={windText(wind, units)}
                                text={dotted(windPathText(wind), !windCounts && 'no effect on the score')}
                            />
                            <Reading title={temperatureText(weather.tempC, units)} text="forecast for first pitch" />
                        </>
                    ) : (
                        <Reading {...NO_WEATHER[roof]} />
                    )}
                </View>
            </Row>
            {park && now && !isShut(roof) && (
                <Caption>
                    Now: {windText(windAt(park, now), units)}, {temperatureText(now.tempC, units)}
                </Caption>
            )}
            <Divider />
            <Row justify="space-between" wrap>
                <AppText bold>
                    {park?.name ?? game.venueName}
                    <Caption> · {ROOF_NAMES[roof]}</Caption>
                </AppText>
                <AppText bold aria-label={`Run factor ${runFactor}, ${multiplierText(runFactor)} runs`}>
                    {runFactor}
                    <Caption> {multiplierText(runFactor)} runs</Caption>
                </AppText>
            </Row>
            {park && !isShut(roof) && (
                <View style={styles.credit}>
                    <LinkLine {...OPEN_METEO_CREDIT} />
                </View>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    readings: { flexShrink: 1, gap: 4 },
    credit: { marginTop: -18, marginBottom: -12 },
});
