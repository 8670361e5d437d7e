import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';
import { dayPalette, nightPalette, type Palette, scoreboardPalette } from './palette';
import { FONTS } from './typography';

export interface AppTheme extends MD3Theme {
    palette: Palette;
}

/** Every one of Paper's color roles, so that none of its own shows through. */
function paperColors(palette: Palette): MD3Theme['colors'] {
    const { card, text, dim, primary, onPrimary, tint } = palette;
    return {
        primary,
        onPrimary,
        primaryContainer: tint,
        onPrimaryContainer: text,
        secondary: primary,
        onSecondary: onPrimary,
        secondaryContainer: tint,
        onSecondaryContainer: text,
        tertiary: palette.noticeText,
        onTertiary: palette.noticeFill,
        tertiaryContainer: palette.noticeFill,
        onTertiaryContainer: palette.noticeText,
        error: palette.loss,
        onError: palette.onLoss,
        errorContainer: palette.fadeFill,
        onErrorContainer: palette.fadeText,
        background: palette.page,
        onBackground: text,
        surface: card,
        onSurface: text,
        surfaceVariant: palette.well,
        onSurfaceVariant: dim,
        surfaceDisabled: palette.line,
        onSurfaceDisabled: dim,
        outline: palette.outline,
        outlineVariant: palette.line,
        inverseSurface: text,
        inverseOnSurface: card,
        inversePrimary: tint,
        shadow: palette.shade,
        scrim: palette.shade,
        backdrop: palette.backdrop,
        elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
    };
}

function themeOf(base: MD3Theme, palette: Palette): AppTheme {
    // Each weight is a family of its own, and Android drops a loaded font that is asked for in another weight.
    const fonts = configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } });
    return { ...base, colors: paperColors(palette), fonts, palette };
}

export const dayTheme = themeOf(MD3LightTheme, dayPalette);
export const nightTheme = themeOf(MD3DarkTheme, nightPalette);
export const scoreboardTheme = themeOf(MD3DarkTheme, scoreboardPalette);

/** A postponed game's card: all color is gone, and the text keeps its contrast. */
export function greyedOut(theme: AppTheme): AppTheme {
    const { mutedCard, dim, outline, neutralFill } = theme.palette;
    const words = { text: dim, strongText: dim, neutralText: dim, fadeText: dim, noticeText: dim };
    const fills = { card: mutedCard, line: outline, strongFill: neutralFill, fadeFill: neutralFill, noticeFill: neutralFill };
    const rings = { strongRing: dim, neutralRing: dim, fadeRing: dim };
    return { ...theme, palette: { ...theme.palette, ...words, ...fills, ...rings } };
}

export function usePalette(): Palette {
    return useTheme<AppTheme>().palette;
}
