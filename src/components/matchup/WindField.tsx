import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { type Wind, windDirection } from '../../domain/wind';
import { usePalette } from '../../styles/theme';
import { Glyph, type GlyphName } from '../common/Glyph';
import { windPathText } from './weatherWords';

interface Props {
    wind: Wind | null;
    /** Stands in the outfield when there is no wind to draw. */
    icon: GlyphName;
}

// Home plate is at the bottom and center field at the top. The arrow is drawn blowing out, then turned about its middle.
const OUTFIELD = 'M70 122 L2 54 A71 71 0 0 1 138 54 Z';
const INFIELD = 'M70 122 L39 91 A32 32 0 0 1 101 91 Z';
const DIAMOND = 'M70 116 L52 98 L70 80 L88 98 Z';
const ARROW = 'M70 62 L70 18 M59 31 L70 18 L81 31';
const ARROW_MIDDLE = '70 40';

export function WindField({ wind, icon }: Props): ReactNode {
    const { grass, dirt, chalk, outline, primary } = usePalette();
    const label = wind ? `The field. Wind: ${windDirection(wind)}, ${windPathText(wind)}` : 'The field, with no wind';
    return (
        <View accessible role="img" aria-label={label}>
            <Svg width={128} height={114} viewBox="0 0 140 124">
                <Path d={OUTFIELD} fill={grass} stroke={outline} />
                <Path d={INFIELD} fill={dirt} />
                <Path d={DIAMOND} fill={grass} stroke={chalk} strokeWidth={1.5} />
                {wind && (
                    <Path
                        d={ARROW}
                        transform={`rotate(${wind.fieldAngle} ${ARROW_MIDDLE})`}
                        fill="none"
                        stroke={primary}
                        strokeWidth={5}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                )}
            </Svg>
            {!wind && (
                <View style={styles.icon}>
                    <Glyph name={icon} size={32} color="primary" />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    icon: { position: 'absolute', top: 18, alignSelf: 'center' },
});
