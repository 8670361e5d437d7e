import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { OUTS_IN_AN_INNING } from '../../domain/firstInning';
import { usePalette } from '../../styles/theme';

interface Props {
    width: number;
    lit?: number;
}

const CENTERS = [5, 17].flatMap((cy) => [5, 17, 29].map((cx) => ({ cx, cy })));

/** The app's mark: six lamps, three outs for each half. It always stands beside words, so screen readers skip it. */
export function Lamps({ width, lit = OUTS_IN_AN_INNING }: Props): ReactNode {
    const { lamp, lampOff } = usePalette();
    return (
        <View aria-hidden>
            <Svg width={width} height={(width * 22) / 34} viewBox="0 0 34 22">
                {CENTERS.map((center, index) => (
                    <Circle key={index} {...center} r={5} fill={index < lit ? lamp : lampOff} />
                ))}
            </Svg>
        </View>
    );
}
