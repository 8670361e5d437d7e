import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import type { Prediction } from '../../domain/prediction';
import { usePalette } from '../../styles/theme';
import { AppText } from './AppText';

interface Props {
    /** Without one the ring is an empty placeholder. */
    prediction?: Prediction;
    large?: boolean;
}

const SMALL = { size: 58, stroke: 5, figure: 'title', sign: 'fine' } as const;
const LARGE = { size: 116, stroke: 9, figure: 'figure', sign: 'heading' } as const;

// The ring does not grow with the text, and its figure is large already.
const LARGEST_TEXT_SCALE = 1.15;

export function ScoreRing({ prediction, large }: Props): ReactNode {
    const palette = usePalette();
    const { size, stroke, figure, sign } = large ? LARGE : SMALL;
    const center = size / 2;
    const circle = { cx: center, cy: center, r: center - stroke / 2, strokeWidth: stroke, fill: 'none' };
    const length = 2 * Math.PI * circle.r;
    const label = prediction ? `No-run score ${prediction.score}%` : 'Score loading';
    return (
        <View accessible role="img" aria-label={label} style={[styles.ring, { width: size, height: size }]}>
            <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
                <Circle {...circle} stroke={palette.line} />
                {prediction && (
                    <Circle
                        {...circle}
                        stroke={palette[`${prediction.band}Ring`]}
                        strokeLinecap="round"
                        strokeDasharray={[(length * prediction.score) / 100, length]}
                        transform={`rotate(-90 ${center} ${center})`}
                    />
                )}
            </Svg>
            {prediction && (
                <AppText variant={figure} maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
                    {prediction.score}
                    <AppText variant={sign} maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
                        %
                    </AppText>
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
});
