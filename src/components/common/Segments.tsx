import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { CARD_RADIUS } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { AppText } from './AppText';
import { type ChoiceProps, optionsOf } from './choice';
import { Tappable } from './Tappable';

const MOST_IN_A_CRAMPED_ROW = 3;

export function Segments<Value extends string>({ title, labels, value, onChange }: ChoiceProps<Value>): ReactNode {
    const { outline, card, tint } = usePalette();
    const options = optionsOf(labels);
    const flexDirection = useIsCramped() && options.length > MOST_IN_A_CRAMPED_ROW ? 'column' : 'row';
    return (
        <View
            role="radiogroup"
            aria-label={title}
            style={[styles.group, { flexDirection, borderColor: outline, backgroundColor: outline }]}
        >
            {options.map(([option, label]) => (
                <Tappable
                    key={option}
                    role="radio"
                    aria-checked={option === value}
                    onPress={() => onChange(option)}
                    style={[flexDirection === 'row' && styles.even, { backgroundColor: option === value ? tint : card }]}
                >
                    <AppText bold={option === value} align="center" maxFontSizeMultiplier={1.7}>
                        {label}
                    </AppText>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { borderRadius: CARD_RADIUS, borderWidth: 1, gap: 1, overflow: 'hidden' },
    even: { flex: 1 },
});
