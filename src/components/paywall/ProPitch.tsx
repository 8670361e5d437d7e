import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, PADDING } from '../../styles/metrics';
import { AppText, Caption } from '../common/AppText';
import { Glyph, type GlyphName } from '../common/Glyph';
import { Lamps } from '../common/Lamps';
import { Fill, Row } from '../common/Row';

const BENEFITS: { icon: GlyphName; title: string; text: string }[] = [
    { icon: 'baseball', title: 'Starters and team batting', text: 'ERA, WHIP, splits and first-inning records' },
    { icon: 'weather-windy', title: 'Park and wind', text: 'Run factors and the forecast for first pitch' },
    { icon: 'scale-balance', title: 'Price check', text: 'A no-run chance and fair odds for every game' },
    { icon: 'ticket-confirmation-outline', title: 'Private wager log', text: 'Settles itself and stays on your phone' },
];

export function ProPitch(): ReactNode {
    return (
        <>
            <View style={styles.brand}>
                <Lamps width={76} />
                <AppText variant="figure" role="heading" align="center" maxFontSizeMultiplier={1.3}>
                    Six Outs Pro
                </AppText>
                <AppText color="dim" align="center">
                    See what is behind every score.
                </AppText>
            </View>
            <View style={styles.benefits}>
                {BENEFITS.map(({ icon, title, text }) => (
                    <Row key={title} gap={PADDING} accessible>
                        <Glyph name={icon} color="primary" />
                        <Fill>
                            <AppText bold>{title}</AppText>
                            <Caption>{text}</Caption>
                        </Fill>
                    </Row>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    brand: { alignItems: 'center', gap: 6 },
    benefits: { flexGrow: 1, justifyContent: 'center', padding: 8, gap: GAP },
});
