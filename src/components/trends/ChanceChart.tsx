import type { ReactNode } from 'react';
import { Circle, G, Line, Path, Text } from 'react-native-svg';
import { roomForLuck } from '../../domain/tally';
import type { ChanceGroup } from '../../domain/backtest';
import { usePalette } from '../../styles/theme';
import { FONTS } from '../../styles/typography';
import { percent } from '../../utils/formatNumbers';
import { Chart, linearScale } from '../common/Chart';

const WIDTH = 324;
const HEIGHT = 170;
const PLOT = { left: 34, right: WIDTH - 2, top: 6, bottom: HEIGHT - 22 };

// Both axes run between multiples of this.
const AXIS_STEP = 0.02;

export function ChanceChart({ groups }: { groups: ChanceGroup[] }): ReactNode {
    const { primary, outline, dim } = usePalette();
    const points = groups.map((group) => ({ given: group.chance, happened: group.noRun / group.games, room: roomForLuck(group) }));
    const rates = points.flatMap(({ given, happened, room }) => [given, happened - room, happened + room]);
    const low = Math.floor(Math.min(...rates) / AXIS_STEP) * AXIS_STEP;
    const high = Math.ceil(Math.max(...rates) / AXIS_STEP) * AXIS_STEP;
    const x = linearScale([low, high], [PLOT.left, PLOT.right]);
    const y = linearScale([low, high], [PLOT.bottom, PLOT.top]);
    const label = points.map(({ given, happened }) => `Given ${percent(given)}, no run in ${percent(happened)}`).join('. ');
    const lettering = { fill: dim, fontFamily: FONTS.regular, fontSize: 12 };

    return (
        <Chart width={WIDTH} height={HEIGHT} label={label}>
            <Path d={`M${PLOT.left} ${PLOT.top} V${PLOT.bottom} H${PLOT.right}`} fill="none" stroke={outline} />
            <Line x1={x(low)} y1={y(low)} x2={x(high)} y2={y(high)} stroke={outline} strokeDasharray={[4, 4]} />
            {points.map(({ given, happened, room }) => (
                <G key={given}>
                    <Line x1={x(given)} x2={x(given)} y1={y(happened - room)} y2={y(happened + room)} stroke={primary} />
                    <Circle cx={x(given)} cy={y(happened)} r={4.5} fill={primary} />
                </G>
            ))}
            <Text {...lettering} x={PLOT.left - 6} y={PLOT.top + 8} textAnchor="end">
                {percent(high)}
            </Text>
            <Text {...lettering} x={PLOT.left + 8} y={PLOT.top + 8}>
                What happened
            </Text>
            <Text {...lettering} x={PLOT.left - 6} y={PLOT.bottom + 10} textAnchor="end">
                {percent(low)}
            </Text>
            <Text {...lettering} x={x((low + high) / 2)} y={HEIGHT - 5} textAnchor="middle">
                Chance given
            </Text>
            <Text {...lettering} x={PLOT.right} y={HEIGHT - 5} textAnchor="end">
                {percent(high)}
            </Text>
        </Chart>
    );
}
