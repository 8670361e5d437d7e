import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { PADDING } from '../../styles/metrics';
import { AppText, Caption } from '../common/AppText';
import { GlyphButton } from '../common/GlyphButton';
import { Fill, Row } from '../common/Row';

interface Props extends PropsWithChildren {
    title: string;
    subtitle?: string;
    onClose: () => void;
}

const HEIGHT_UNTIL_MEASURED = 400;

/** The sheet is as tall as its content and rides on the keyboard. What does not fit above the keyboard scrolls. */
export function SheetFrame({ title, subtitle, onClose, children }: Props): ReactNode {
    const { top, bottom } = useSafeAreaInsets();
    const keyboardHeight = useKeyboardHeight();
    // Android leaves the navigation bar out of the keyboard's height, and slides the padding kept for that bar behind it.
    const room = useWindowDimensions().height - top - PADDING - (keyboardHeight > 0 ? keyboardHeight + bottom : 0);
    const [contentHeight, setContentHeight] = useState(HEIGHT_UNTIL_MEASURED);

    // On iOS a dialog of the root host would open behind the sheet. A host has no height of its own for the sheet to fit.
    return (
        <View style={[styles.sheet, { height: Math.min(contentHeight, room) }]}>
            {/* On iOS the sheet forces its own frame on a scroll view that comes first, even after that view is reused elsewhere. */}
            <View collapsable={false} />
            <Portal.Host>
                <ScrollView nestedScrollEnabled alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
                    <View
                        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
                        style={[styles.content, { paddingBottom: PADDING + bottom }]}
                    >
                        <Row>
                            <Fill>
                                <AppText variant="heading" role="heading">
                                    {title}
                                </AppText>
                                {subtitle !== undefined && <Caption>{subtitle}</Caption>}
                            </Fill>
                            <GlyphButton icon="close" label="Close" color="dim" onPress={onClose} />
                        </Row>
                        {children}
                    </View>
                </ScrollView>
            </Portal.Host>
        </View>
    );
}

const styles = StyleSheet.create({
    sheet: { flexGrow: 1 },
    content: { padding: PADDING, gap: 10 },
});
