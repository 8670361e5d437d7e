import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { ColorName } from '../../styles/palette';
import { usePalette } from '../../styles/theme';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

export const GLYPH_FONT_FILE = MaterialCommunityIcons.font;

interface Props {
    name: GlyphName;
    size?: number;
    color?: ColorName;
}

/** An icon beside words that say the same, so screen readers skip it. */
export function Glyph({ name, size = 22, color = 'dim' }: Props): ReactNode {
    return <MaterialCommunityIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
