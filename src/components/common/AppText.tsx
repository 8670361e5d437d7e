import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { FONTS, TEXT_STYLES, type TextVariant } from '../../styles/typography';

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    bold?: boolean;
    align?: 'left' | 'center' | 'right';
}

const LARGEST_TEXT_SCALE = 2;

export function AppText({ variant = 'body', color = 'text', bold, align, style, ...rest }: AppTextProps): ReactNode {
    const palette = usePalette();
    return (
        <Text
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
            style={[styles.text, TEXT_STYLES[variant], bold && styles.bold, { color: palette[color], textAlign: align }, style]}
            {...rest}
        />
    );
}

/** The small, dim text that explains a figure. */
export function Caption(props: AppTextProps): ReactNode {
    return <AppText variant="small" color="dim" {...props} />;
}

const styles = StyleSheet.create({
    text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
    bold: { fontFamily: FONTS.bold },
});
