import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/palette';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface Props {
    icon: GlyphName;
    label: string;
    onPress: () => void;
    color?: ColorName;
    disabled?: boolean;
}

export function GlyphButton({ icon, label, onPress, color = 'onHeader', disabled }: Props): ReactNode {
    return (
        <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={[styles.button, disabled && styles.disabled]}>
            <Glyph name={icon} size={24} color={color} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center' },
    disabled: { opacity: 0.3 },
});
