import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { reloadStats } from '../../state/lifecycle';
import { usePalette } from '../../styles/theme';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { Fill } from '../common/Row';
import { TopBar } from '../common/TopBar';
import { Vacancy } from '../common/Vacancy';

export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
    const dispatch = useAppDispatch();

    function reloadAndRetry(): void {
        void dispatch(reloadStats());
        void retry();
    }

    return (
        <Fill style={{ backgroundColor: usePalette().page }}>
            <TopBar title="Six Outs" />
            <Page reachesBottom>
                <Vacancy
                    title="Something went wrong"
                    text="Your wagers and settings are safe. If it happens again, reload the stats."
                >
                    <ActionButton label="Try again" onPress={retry} />
                    <ActionButton kind="outlined" label="Reload the stats" onPress={reloadAndRetry} />
                </Vacancy>
            </Page>
        </Fill>
    );
}
