import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../styles/metrics';

interface Props extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** Anything that takes a tap: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, ...rest }: Props): ReactNode {
    return <Pressable role="button" style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...rest} />;
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
    pressed: { opacity: 0.65 },
});
