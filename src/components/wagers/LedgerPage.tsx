import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../state/entitlement/entitlementSlice';
import { selectWagers } from '../../state/wagers/ledgerSelectors';
import { selectIsLedgerOpen } from '../../state/wagers/ledgerSlice';
import { openLedger } from '../../state/wagers/ledgerStorage';
import { PADDING } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { ProLock } from '../common/ProLock';
import { BetResponsibly } from '../common/SmallPrint';
import { TopBar } from '../common/TopBar';
import { Vacancy } from '../common/Vacancy';
import { LedgerList } from './LedgerList';
import { LedgerMenu } from './LedgerMenu';
import { DamageNotice } from './LedgerNotices';

const LOCKED_POINTS = [
    'Log a wager in a few taps',
    'It settles itself when the game ends',
    'Net profit, win rate and ROI',
    'Bring in your spreadsheet, and export any time',
];

function WithoutWagers(): ReactNode {
    const dispatch = useAppDispatch();
    const isPro = useAppSelector(selectIsPro);
    const isOpen = useAppSelector(selectIsLedgerOpen);
    if (!isOpen) {
        return (
            <Vacancy title="Your wagers could not be read" text="Nothing has been changed or deleted.">
                <ActionButton label="Try again" onPress={() => dispatch(openLedger())} />
            </Vacancy>
        );
    }
    if (!isPro) {
        return (
            <Vacancy title="Your private wager log" text="It stays on your phone. There is no account.">
                <ProLock title="Part of Six Outs Pro" points={LOCKED_POINTS} action="Unlock the wager log" />
            </Vacancy>
        );
    }
    return (
        <Vacancy title="No wagers yet — log one from a game." text="Each one settles itself when its game ends.">
            <ActionButton label="See the games" onPress={() => router.navigate('/')} />
            <ActionButton kind="outlined" label="Import a spreadsheet" onPress={() => router.navigate('/import')} />
        </Vacancy>
    );
}

export function LedgerPage(): ReactNode {
    const { primary, onPrimary } = usePalette();
    const wagers = useAppSelector(selectWagers);
    const canLog = useAppSelector((state) => selectIsPro(state) && selectIsLedgerOpen(state));
    return (
        <>
            <TopBar title="Wagers" right={(canLog || wagers.length > 0) && <LedgerMenu />} />
            {wagers.length > 0 ? (
                <LedgerList wagers={wagers} />
            ) : (
                <Page>
                    <DamageNotice />
                    <WithoutWagers />
                    {!canLog && <BetResponsibly />}
                </Page>
            )}
            {canLog && (
                <FAB
                    icon="plus"
                    accessibilityLabel="Log wager"
                    color={onPrimary}
                    style={[styles.add, { backgroundColor: primary }]}
                    onPress={() => router.navigate('/wager')}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    add: { position: 'absolute', right: PADDING, bottom: PADDING },
});
