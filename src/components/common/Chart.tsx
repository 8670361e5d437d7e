import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

interface Props extends PropsWithChildren {
    width: number;
    height: number;
    /** What the chart shows, in words, for a screen reader. */
    label: string;
}

type Range = [number, number];

export function linearScale([low, high]: Range, [start, end]: Range): (value: number) => number {
    return (value) => start + ((value - low) / (high - low || 1)) * (end - start);
}

/** A drawing in its own coordinates, scaled to the width that it is given. */
export function Chart({ width, height, label, children }: Props): ReactNode {
    return (
        <View accessible role="img" aria-label={label} style={{ aspectRatio: width / height }}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
                {children}
            </Svg>
        </View>
    );
}
