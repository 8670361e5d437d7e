import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { Barlow_400Regular, Barlow_600SemiBold, BarlowCondensed_600SemiBold };

export const FONTS = {
    regular: 'Barlow_400Regular',
    bold: 'Barlow_600SemiBold',
    condensed: 'BarlowCondensed_600SemiBold',
} satisfies Record<string, keyof typeof FONT_FILES>;

export const TEXT_STYLES = {
    lead: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
    small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    fine: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
    eyebrow: { fontFamily: FONTS.condensed, fontSize: 14, lineHeight: 18, letterSpacing: 1, textTransform: 'uppercase' },
    code: { fontFamily: FONTS.condensed, fontSize: 15, lineHeight: 20, letterSpacing: 0.4 },
    heading: { fontFamily: FONTS.condensed, fontSize: 20, lineHeight: 26 },
    title: { fontFamily: FONTS.condensed, fontSize: 24, lineHeight: 30 },
    figure: { fontFamily: FONTS.condensed, fontSize: 40, lineHeight: 48 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
