import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PADDING } from '../../styles/metrics';
import { AppText } from './AppText';
import { Lamps } from './Lamps';

interface Props extends PropsWithChildren {
    title: string;
    text?: ReactNode;
}

/** What a screen shows in place of its content: unlit lamps, the reason, and what to do next. */
export function Vacancy({ title, text, children }: Props): ReactNode {
    return (
        <View style={styles.vacancy}>
            <View style={styles.lamps}>
                <Lamps width={118} lit={0} />
            </View>
            <AppText variant="title" align="center" role="heading">
                {title}
            </AppText>
            <AppText color="dim" align="center" style={styles.text}>
                {text}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    vacancy: { flexGrow: 1, justifyContent: 'center', padding: PADDING, gap: 8 },
    lamps: { alignItems: 'center', marginBottom: PADDING },
    text: { marginBottom: 10 },
});
