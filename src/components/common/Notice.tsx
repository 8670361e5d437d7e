import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_RADIUS, GAP, PADDING } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Caption } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Fill, Row } from './Row';

interface Props extends PropsWithChildren {
    title?: string;
    lines?: string[];
    icon?: GlyphName;
    /** Runs from edge to edge, under the top bar. */
    strip?: boolean;
}

export function Notice({ title, lines = [], icon = 'information-outline', strip, children }: Props): ReactNode {
    return (
        <Row style={[styles.notice, strip && styles.strip, { backgroundColor: usePalette().noticeFill }]}>
            <Glyph name={icon} size={18} color="noticeText" />
            <Fill style={styles.words}>
                {title !== undefined && (
                    <Caption bold color="noticeText">
                        {title}
                    </Caption>
                )}
                {lines.map((line) => (
                    <Caption key={line} color="noticeText">
                        {line}
                    </Caption>
                ))}
                {children}
            </Fill>
        </Row>
    );
}

const styles = StyleSheet.create({
    notice: { alignItems: 'flex-start', borderRadius: CARD_RADIUS, padding: GAP },
    strip: { borderRadius: 0, paddingHorizontal: PADDING, paddingVertical: 8 },
    words: { gap: 4, alignItems: 'flex-start' },
});
