import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { LinkLine } from '../common/LinkLine';
import { Page } from '../common/Page';
import { Panel } from '../common/Panel';
import { BackBar } from '../common/TopBar';
import { UnknownLinkPage } from '../shell/NotFoundPage';
import { isTopicName, TOPICS } from './aboutTopics';

export function AboutPage(): ReactNode {
    const { topic } = useLocalSearchParams<{ topic: string }>();
    if (!isTopicName(topic)) return <UnknownLinkPage />;
    return (
        <>
            <BackBar title={TOPICS[topic].title} />
            <Page reachesBottom>
                {TOPICS[topic].sections.map(({ title, text, links }) => (
                    <Panel key={title} title={title}>
                        {text.map((paragraph) => (
                            <AppText key={paragraph}>{paragraph}</AppText>
                        ))}
                        {links && (
                            <View>
                                {links.map((link) => (
                                    <LinkLine key={link.url} variant="body" {...link} />
                                ))}
                            </View>
                        )}
                    </Panel>
                ))}
            </Page>
        </>
    );
}
