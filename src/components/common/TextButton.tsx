import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/palette';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Row';
import { Tappable } from './Tappable';

interface Props {
    label: string;
    onPress: () => void;
    icon?: GlyphName;
    color?: ColorName;
    /** Keeps a full touch target without making its line any taller. */
    inline?: boolean;
}

export function TextButton({ label, onPress, icon, color = 'primary', inline }: Props): ReactNode {
    return (
        <Tappable onPress={onPress} style={inline && styles.inline}>
            <Row gap={4} justify="center">
                {icon && <Glyph name={icon} size={18} color={color} />}
                <AppText variant="small" bold color={color}>
                    {label}
                </AppText>
            </Row>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    inline: { marginVertical: -11, paddingVertical: 11 },
});
