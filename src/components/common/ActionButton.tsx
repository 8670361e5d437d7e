import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CARD_RADIUS, PADDING } from '../../styles/metrics';
import type { ColorName } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Row';
import { Tappable } from './Tappable';

type Kind = 'filled' | 'outlined' | 'danger';

interface Props {
    label: string;
    onPress: () => void;
    kind?: Kind;
    icon?: GlyphName;
    after?: ReactNode;
    busy?: boolean;
}

const LABEL_COLORS: Record<Kind, ColorName> = { filled: 'onPrimary', outlined: 'primary', danger: 'loss' };

// Paper's own button cuts its label to one line, which large text overruns.
export function ActionButton({ label, onPress, kind = 'filled', icon, after, busy }: Props): ReactNode {
    const palette = usePalette();
    const color = LABEL_COLORS[kind];
    const look = kind === 'filled' ? { backgroundColor: palette.primary } : { borderWidth: 1, borderColor: palette.outline };
    return (
        <Tappable onPress={onPress} disabled={busy} aria-busy={busy} style={[styles.button, look]}>
            <Row justify="center">
                {busy ? <ActivityIndicator color={palette[color]} /> : icon && <Glyph name={icon} size={20} color={color} />}
                <AppText variant="lead" color={color} align="center">
                    {label}
                </AppText>
                {after}
            </Row>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: CARD_RADIUS, paddingHorizontal: PADDING, paddingVertical: 8 },
});
