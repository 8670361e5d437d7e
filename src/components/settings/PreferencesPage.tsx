import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Caption } from '../common/AppText';
import type { GlyphName } from '../common/Glyph';
import { MenuLine } from '../common/MenuLine';
import { Page } from '../common/Page';
import { TopBar } from '../common/TopBar';
import { type TopicName, TOPICS } from './aboutTopics';
import { DisplayGroup } from './DisplayGroup';
import { LedgerGroup } from './LedgerGroup';
import { MenuGroup } from './MenuGroup';
import { SubscriptionGroup } from './SubscriptionGroup';

const ABOUT_LINES: { topic: TopicName; icon: GlyphName }[] = [
    { topic: 'score', icon: 'help-circle-outline' },
    { topic: 'responsible', icon: 'lifebuoy' },
    { topic: 'sources', icon: 'database-outline' },
    { topic: 'privacy', icon: 'shield-lock-outline' },
];

export function PreferencesPage(): ReactNode {
    return (
        <>
            <TopBar title="Settings" />
            <Page>
                <SubscriptionGroup />
                <DisplayGroup />
                <LedgerGroup />
                <MenuGroup title="About">
                    {ABOUT_LINES.map(({ topic, icon }) => (
                        <MenuLine
                            key={topic}
                            icon={icon}
                            label={TOPICS[topic].title}
                            leadsOn
                            onPress={() => router.navigate(`/about/${topic}`)}
                        />
                    ))}
                </MenuGroup>
                <Caption align="center">Six Outs {Constants.expoConfig?.version}</Caption>
            </Page>
        </>
    );
}
