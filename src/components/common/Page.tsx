import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, PADDING } from '../../styles/metrics';

interface Props extends ScrollViewProps {
    ref?: Ref<ScrollView>;
    /** No bar stands between the page and the foot of the screen. */
    reachesBottom?: boolean;
}

/** A screen's scrolling body. */
export function Page({ reachesBottom, ...rest }: Props): ReactNode {
    const { bottom } = useSafeAreaInsets();
    const paddingBottom = PADDING + (reachesBottom ? bottom : 0);
    return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom }]} {...rest} />;
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: PADDING, paddingTop: GAP, gap: GAP },
});
