import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Game } from '../../domain/game';
import { PICKER_DAYS } from '../../state/wagers/schedule';
import { usePalette } from '../../styles/theme';
import { GlyphButton } from '../common/GlyphButton';
import { Fill } from '../common/Row';
import { TopBar } from '../common/TopBar';
import { RecentGamesList } from './RecentGamesList';

interface Props {
    visible: boolean;
    onPick: (game: Game) => void;
    onClose: () => void;
}

export function GamePicker({ visible, onPick, onClose }: Props): ReactNode {
    const { page } = usePalette();
    const animationType = useReducedMotion() ? 'none' : 'slide';

    function pick(game: Game): void {
        onPick(game);
        onClose();
    }

    return (
        <Modal
            visible={visible}
            animationType={animationType}
            onRequestClose={onClose}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
        >
            <Fill style={{ backgroundColor: page }}>
                <TopBar
                    title="Which game?"
                    subtitle={`The last ${PICKER_DAYS} days`}
                    left={<GlyphButton icon="close" label="Close the list" onPress={onClose} />}
                />
                <RecentGamesList onPick={pick} />
            </Fill>
        </Modal>
    );
}
