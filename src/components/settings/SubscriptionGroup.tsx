import type { ReactNode } from 'react';
import type { Entitlement } from '../../domain/entitlement';
import { useFlash } from '../../hooks/useFlash';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useSingleRun } from '../../hooks/useSingleRun';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectEntitlement } from '../../state/entitlement/entitlementSlice';
import { restorePurchases, subscriptionPageUrl } from '../../state/entitlement/purchases';
import { PADDING } from '../../styles/metrics';
import { dotted } from '../../utils/joinParts';
import { openPaywall } from '../../utils/navigation';
import { ActionButton } from '../common/ActionButton';
import { AppText, Caption } from '../common/AppText';
import { Lamps } from '../common/Lamps';
import { MenuLine } from '../common/MenuLine';
import { Scoreboard } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { PLAN_NAMES } from '../paywall/PlanChoices';
import { STORE_MESSAGES } from '../paywall/storeWords';
import { MenuGroup } from './MenuGroup';

function standingText(entitlement: Entitlement | null): string {
    const plan = entitlement?.plan && PLAN_NAMES[entitlement.plan];
    if (entitlement?.isPro) return dotted(plan, 'active');
    return plan ? dotted(plan, 'ended') : 'Free · every game’s score and band';
}

export function SubscriptionGroup(): ReactNode {
    const dispatch = useAppDispatch();
    const flash = useFlash();
    const openLink = useOpenLink();
    const entitlement = useAppSelector(selectEntitlement);
    const { isRunning, run } = useSingleRun();
    const restore = async (): Promise<void> => flash(STORE_MESSAGES[await dispatch(restorePurchases())]);

    return (
        <>
            <Scoreboard>
                <Row gap={PADDING} accessible>
                    <Lamps width={42} />
                    <Fill>
                        <AppText variant="heading">{entitlement?.isPro ? 'Six Outs Pro' : 'Six Outs'}</AppText>
                        <Caption>{standingText(entitlement)}</Caption>
                    </Fill>
                </Row>
                {!entitlement?.isPro && <ActionButton label="Get Six Outs Pro" onPress={openPaywall} />}
            </Scoreboard>
            <MenuGroup title="Subscription">
                <MenuLine
                    icon="open-in-new"
                    label="Manage subscription"
                    leadsOn
                    onPress={() => openLink(dispatch(subscriptionPageUrl()))}
                />
                <MenuLine icon="restore" label="Restore purchases" busy={isRunning} onPress={() => run(restore)} />
            </MenuGroup>
        </>
    );
}
