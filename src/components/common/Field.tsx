import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps, useTheme } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CARD_RADIUS } from '../../styles/metrics';
import { Caption } from './AppText';

export interface FieldProps extends Omit<TextInputProps, 'label'> {
    label: string;
}

export function Field(props: FieldProps): ReactNode {
    const { dark, colors } = useTheme();
    return (
        <TextInput
            mode="outlined"
            aria-label={props.label}
            returnKeyType="done"
            keyboardAppearance={dark ? 'dark' : 'light'}
            outlineStyle={styles.outline}
            style={{ backgroundColor: colors.surface }}
            {...props}
        />
    );
}

export function Problem({ text }: { text?: string }): ReactNode {
    useAnnouncement(text);
    if (!text) return null;
    return (
        <Caption color="loss" role="alert">
            {text}
        </Caption>
    );
}

const styles = StyleSheet.create({
    outline: { borderRadius: CARD_RADIUS },
});
