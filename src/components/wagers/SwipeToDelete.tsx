import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { CARD_RADIUS } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Caption } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Tappable } from '../common/Tappable';

interface Props extends PropsWithChildren {
    onDelete: () => void;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
    const { loss } = usePalette();
    return (
        <ReanimatedSwipeable
            overshootRight={false}
            renderRightActions={(_progress, _translation, { close }) => (
                // A screen reader has the row's own Delete action.
                <Tappable
                    aria-hidden
                    style={[styles.action, { backgroundColor: loss }]}
                    onPress={() => {
                        close();
                        onDelete();
                    }}
                >
                    <Glyph name="trash-can-outline" color="onLoss" />
                    <Caption color="onLoss">Delete</Caption>
                </Tappable>
            )}
        >
            {children}
        </ReanimatedSwipeable>
    );
}

const styles = StyleSheet.create({
    action: { alignItems: 'center', minWidth: 80, paddingHorizontal: 8, marginLeft: 8, borderRadius: CARD_RADIUS },
});
