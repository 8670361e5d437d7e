import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { type ChoiceProps, optionsOf } from './choice';
import { Glyph } from './Glyph';
import { Row } from './Row';
import { Tappable } from './Tappable';

interface Props<Value extends string> extends ChoiceProps<Value> {
    /** Draws the control that shows the chosen label and opens the list. */
    anchor: (label: string, open: () => void) => ReactNode;
}

export function RadioMark({ checked }: { checked: boolean }): ReactNode {
    return <Glyph name={checked ? 'radiobox-marked' : 'radiobox-blank'} size={24} color={checked ? 'primary' : 'dim'} />;
}

export function Chooser<Value extends string>({ title, labels, value, onChange, anchor }: Props<Value>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);

    function choose(option: Value): void {
        setIsOpen(false);
        onChange(option);
    }

    return (
        <>
            {anchor(labels[value] ?? '', () => setIsOpen(true))}
            {isOpen && (
                <AppDialog title={title} onDismiss={() => setIsOpen(false)}>
                    <View role="radiogroup">
                        {optionsOf(labels).map(([option, label]) => (
                            <Tappable key={option} role="radio" aria-checked={option === value} onPress={() => choose(option)}>
                                <Row gap={12}>
                                    <RadioMark checked={option === value} />
                                    <AppText bold={option === value}>{label}</AppText>
                                </Row>
                            </Tappable>
                        ))}
                    </View>
                </AppDialog>
            )}
        </>
    );
}
