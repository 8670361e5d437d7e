import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Line, Path } from 'react-native-svg';
import { usePalette } from '../../styles/theme';
import { counted, signedFigure } from '../../utils/formatNumbers';
import { Chart, linearScale } from '../common/Chart';

const WIDTH = 324;
const HEIGHT = 56;
const INSET = 2;

/** A long log has more points than the chart has pixels, so only every few are drawn, and the last. */
function thinned(profits: number[]): [number, number][] {
    const step = Math.ceil(profits.length / WIDTH);
    return [...profits.entries()].filter(([index]) => index % step === 0 || index === profits.length - 1);
}

export function ProfitLine({ profits }: { profits: number[] }): ReactNode {
    const { primary, lampOff } = usePalette();
    const [low, high] = [Math.min(...profits), Math.max(...profits)];
    const x = linearScale([0, profits.length - 1], [INSET, WIDTH - INSET]);
    const y = linearScale([low, high], [HEIGHT - INSET, INSET]);
    const path = line()(thinned(profits).map(([index, profit]) => [x(index), y(profit)]));
    const range = `lowest ${signedFigure(low, 2)}, highest ${signedFigure(high, 2)}`;
    return (
        <Chart width={WIDTH} height={HEIGHT} label={`Running profit over ${counted(profits.length - 1, 'wager')}: ${range}`}>
            <Line x1={0} x2={WIDTH} y1={y(0)} y2={y(0)} stroke={lampOff} strokeDasharray={[3, 3]} />
            <Path d={path ?? ''} fill="none" stroke={primary} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round" />
        </Chart>
    );
}
