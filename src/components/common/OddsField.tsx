import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { withPlainSign } from '../../domain/numberText';
import type { OddsFormat } from '../../domain/odds';
import { CHIP_RADIUS } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { oddsText } from '../../utils/formatNumbers';
import { Field, type FieldProps } from './Field';

interface Props extends Pick<FieldProps, 'label' | 'error' | 'onFocus'> {
    format: OddsFormat;
    /** American odds always start with their sign. */
    value: string;
    onChange: (value: string) => void;
}

/** What the field holds for a price. With none, the sign starts on minus. */
export function oddsFieldText(american: number | undefined, format: OddsFormat): string {
    if (american !== undefined) return withPlainSign(oddsText(american, format));
    return format === 'american' ? '-' : '';
}

/** The iPhone's number pad has no minus, so American odds have a switch for their sign. */
export function OddsField({ format, value, onChange, ...rest }: Props): ReactNode {
    const { tint, text } = usePalette();
    if (format === 'decimal') return <Field {...rest} keyboardType="decimal-pad" value={value} onChangeText={onChange} />;

    const sign = value.charAt(0);
    const digits = value.slice(1);

    // A sign that is pasted or typed on a full keyboard throws the switch.
    function changeDigits(typed: string): void {
        const plain = withPlainSign(typed);
        onChange(/^[+-]/.test(plain) ? plain : sign + plain);
    }

    return (
        <Field
            {...rest}
            keyboardType="number-pad"
            value={digits}
            onChangeText={changeDigits}
            left={
                <TextInput.Icon
                    icon={sign === '-' ? 'minus' : 'plus'}
                    accessibilityLabel={sign === '-' ? 'Minus odds. Switch to plus' : 'Plus odds. Switch to minus'}
                    onPress={() => onChange((sign === '-' ? '+' : '-') + digits)}
                    color={text}
                    containerColor={tint}
                    style={styles.sign}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    sign: { height: 32, borderRadius: CHIP_RADIUS },
});
