import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GAP } from '../../styles/metrics';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Row';
import { Tappable } from './Tappable';

interface Props {
    icon: GlyphName;
    label: string;
    onPress: () => void;
    value?: string;
    /** It opens another screen. */
    leadsOn?: boolean;
    danger?: boolean;
    busy?: boolean;
}

export function MenuLine({ icon, label, onPress, value, leadsOn, danger, busy }: Props): ReactNode {
    return (
        <Tappable onPress={onPress} disabled={busy} style={styles.line}>
            <Row gap={GAP}>
                <Glyph name={icon} color={danger ? 'loss' : 'dim'} />
                <Row justify="space-between" wrap style={styles.words}>
                    <AppText color={danger ? 'loss' : 'text'}>{label}</AppText>
                    {value !== undefined && <AppText color="dim">{value}</AppText>}
                </Row>
                {busy && <ActivityIndicator />}
                {leadsOn && <Glyph name="chevron-right" size={20} />}
            </Row>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    line: { minHeight: 50, paddingVertical: 6 },
    words: { flex: 1 },
});
