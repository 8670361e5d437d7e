import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { CARD_RADIUS, CHIP_RADIUS, GAP, PADDING } from '../../styles/metrics';
import { scoreboardTheme, usePalette } from '../../styles/theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface Props extends ViewProps {
    title?: string;
    action?: ReactNode;
}

export function Panel({ title, action, style, children, ...rest }: Props): ReactNode {
    const palette = usePalette();
    return (
        <View style={[styles.panel, { backgroundColor: palette.card, borderColor: palette.line }, style]} {...rest}>
            {title !== undefined && (
                <Row justify="space-between" wrap>
                    <AppText variant="heading" role="heading">
                        {title}
                    </AppText>
                    {action}
                </Row>
            )}
            {children}
        </View>
    );
}

/** The navy panel. Everything inside it takes the scoreboard's colors. */
export function Scoreboard(props: Props): ReactNode {
    return (
        <ThemeProvider theme={scoreboardTheme}>
            <Panel {...props} />
        </ThemeProvider>
    );
}

/** A sunken tile inside a panel. */
export function Well({ style, ...rest }: ViewProps): ReactNode {
    return <View style={[styles.well, { backgroundColor: usePalette().well }, style]} {...rest} />;
}

const styles = StyleSheet.create({
    panel: { borderRadius: CARD_RADIUS, borderWidth: 1, paddingHorizontal: PADDING, paddingVertical: GAP, gap: 10 },
    well: { borderRadius: CHIP_RADIUS, padding: 8, alignItems: 'center' },
});
