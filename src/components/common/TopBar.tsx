import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PADDING, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { goBack } from '../../utils/navigation';
import { AppText, Caption } from './AppText';
import { GlyphButton } from './GlyphButton';
import { Fill, Row } from './Row';

interface Props {
    title: string;
    subtitle?: string;
    /** With a button on the left, the title is centered. */
    left?: ReactNode;
    right?: ReactNode;
}

export function TopBar({ title, subtitle, left, right }: Props): ReactNode {
    const { top } = useSafeAreaInsets();
    const align = left ? 'center' : 'left';
    return (
        <View style={{ paddingTop: top, backgroundColor: usePalette().header }}>
            <Row gap={0} style={[styles.bar, !left && styles.inset]}>
                {left}
                <Fill>
                    <AppText variant="title" color="onHeader" align={align} role="heading" maxFontSizeMultiplier={1.4}>
                        {title}
                    </AppText>
                    {subtitle !== undefined && (
                        <Caption color="onHeaderDim" align={align} maxFontSizeMultiplier={1.4}>
                            {subtitle}
                        </Caption>
                    )}
                </Fill>
                <View style={styles.corner}>{right}</View>
            </Row>
        </View>
    );
}

export function BackBar(props: Omit<Props, 'left'>): ReactNode {
    return <TopBar {...props} left={<GlyphButton icon="chevron-left" label="Back" onPress={goBack} />} />;
}

const styles = StyleSheet.create({
    bar: { minHeight: 58, paddingHorizontal: 4, paddingVertical: 4 },
    inset: { paddingLeft: PADDING },
    corner: { width: TOUCH_TARGET },
});
