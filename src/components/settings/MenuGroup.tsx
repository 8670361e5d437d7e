import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';

export function MenuGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
    return (
        <View>
            <AppText variant="eyebrow" color="dim" role="heading" style={styles.title}>
                {title}
            </AppText>
            <Panel style={styles.lines}>
                {Children.toArray(children).map((line, index) => (
                    <Fragment key={index}>
                        {index > 0 && <Divider />}
                        {line}
                    </Fragment>
                ))}
            </Panel>
        </View>
    );
}

const styles = StyleSheet.create({
    title: { paddingLeft: 4, paddingBottom: 4 },
    lines: { paddingVertical: 0, gap: 0 },
});
