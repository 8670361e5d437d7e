import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../state/entitlement/entitlementSlice';
import { scoreboardTheme } from '../../styles/theme';
import { goBack } from '../../utils/navigation';
import { GlyphButton } from '../common/GlyphButton';
import { Page } from '../common/Page';
import { Fill } from '../common/Row';
import { Offer } from './Offer';
import { ProPitch } from './ProPitch';

export function PaywallPage(): ReactNode {
    const { top } = useSafeAreaInsets();
    const isPro = useAppSelector(selectIsPro);

    // However Pro arrives, by purchase, restore or a pending payment, the user goes back to where they were.
    useLeaveWhen(isPro);

    return (
        <ThemeProvider theme={scoreboardTheme}>
            <Fill style={{ paddingTop: top, backgroundColor: scoreboardTheme.palette.page }}>
                <View style={styles.close}>
                    <GlyphButton icon="close" label="Close" onPress={goBack} />
                </View>
                <Page reachesBottom>
                    <ProPitch />
                    <Offer />
                </Page>
            </Fill>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    close: { alignSelf: 'flex-start', marginLeft: 4 },
});
