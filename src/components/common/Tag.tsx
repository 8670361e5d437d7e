import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Band } from '../../domain/band';
import { CHIP_RADIUS } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Row';

export const BAND_NAMES: Record<Band, string> = { strong: 'Strong', neutral: 'Neutral', fade: 'Fade' };

interface Props {
    label: string;
    tone?: Band | 'notice';
    icon?: GlyphName;
}

export function Tag({ label, tone = 'neutral', icon }: Props): ReactNode {
    return (
        <Row gap={4} style={[styles.tag, { backgroundColor: usePalette()[`${tone}Fill`] }]}>
            {icon && <Glyph name={icon} size={14} color={`${tone}Text`} />}
            <AppText variant="fine" bold color={`${tone}Text`}>
                {label}
            </AppText>
        </Row>
    );
}

export function BandTag({ band }: { band: Band }): ReactNode {
    return <Tag label={BAND_NAMES[band]} tone={band} />;
}

const styles = StyleSheet.create({
    tag: { borderRadius: CHIP_RADIUS, paddingHorizontal: 8, paddingVertical: 3 },
});
