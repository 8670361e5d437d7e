import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { BackBar } from '../common/TopBar';
import { Vacancy } from '../common/Vacancy';

export function NotFoundPage({ title, text }: { title: string; text: string }): ReactNode {
    return (
        <>
            <BackBar title="Six Outs" />
            <Page reachesBottom>
                <Vacancy title={title} text={text}>
                    <ActionButton label="See the games" onPress={() => router.dismissTo('/')} />
                </Vacancy>
            </Page>
        </>
    );
}

export function UnknownLinkPage(): ReactNode {
    return <NotFoundPage title="Nothing here" text="That link does not lead to anything in Six Outs." />;
}
