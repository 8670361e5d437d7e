import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { CARD_RADIUS } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Caption } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Tappable } from '../common/Tappable';

interface Props extends PropsWithChildren {
    label: string;
    onPress: () => void;
    onDelete: () => void;
}

const ROW_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function SwipeToDelete({ label, onPress, onDelete, children }: Props): ReactNode {
    const { loss } = usePalette();
    const [isSwiped, setIsSwiped] = useState(false);
    return (
        <ReanimatedSwipeable
            overshootRight={false}
            onSwipeableOpenStartDrag={() => setIsSwiped(true)}
            onSwipeableClose={() => setIsSwiped(false)}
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
            {/* Letting go of a swipe is not a tap on the row. */}
            <Tappable
                aria-label={label}
                disabled={isSwiped}
                onPress={onPress}
                accessibilityActions={ROW_ACTIONS}
                onAccessibilityAction={onDelete}
            >
                {children}
            </Tappable>
        </ReanimatedSwipeable>
    );
}

const styles = StyleSheet.create({
    action: { alignItems: 'center', minWidth: 80, paddingHorizontal: 8, marginLeft: 8, borderRadius: CARD_RADIUS },
});
