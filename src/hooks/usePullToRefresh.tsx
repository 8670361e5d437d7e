import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { refreshApp } from '../state/lifecycle';
import { usePalette } from '../styles/theme';
import { useSingleRun } from './useSingleRun';
import { useAppDispatch } from './useStore';

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
    const dispatch = useAppDispatch();
    const { primary, card } = usePalette();
    const { isRunning, run } = useSingleRun();
    return (
        <RefreshControl
            refreshing={isRunning}
            onRefresh={() => run(() => dispatch(refreshApp({ force: true })))}
            tintColor={primary}
            colors={[primary]}
            progressBackgroundColor={card}
        />
    );
}
