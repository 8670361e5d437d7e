import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import type { PlanId } from '../../domain/entitlement';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSingleRun } from '../../hooks/useSingleRun';
import { useAppDispatch } from '../../hooks/useStore';
import {
    askForPlans,
    type PlansResult,
    purchase,
    type PurchaseResult,
    restorePurchases,
    type RestoreResult,
} from '../../state/entitlement/purchases';
import type { AppThunk } from '../../state/thunk';
import { ActionButton } from '../common/ActionButton';
import { Caption } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Spinner } from '../common/Spinner';
import { TextButton } from '../common/TextButton';
import { PlanChoices, priceText } from './PlanChoices';
import { STORE_MESSAGES } from './storeWords';

export function Offer(): ReactNode {
    const dispatch = useAppDispatch();
    const [plans, setPlans] = useState<PlansResult | 'loading'>('loading');
    const [chosen, setChosen] = useState<PlanId>('annual');
    const [result, setResult] = useState<PurchaseResult | RestoreResult>();
    const { isRunning, run } = useSingleRun();

    useAnnouncement(result && STORE_MESSAGES[result]);
    useEffect(() => {
        if (plans === 'loading') void dispatch(askForPlans()).then(setPlans);
    }, [plans, dispatch]);

    function askStore(request: AppThunk<Promise<PurchaseResult | RestoreResult>>): Promise<void> {
        return run(async () => {
            setResult(undefined);
            setResult(await dispatch(request));
        });
    }

    return (
        <>
            {plans === 'loading' && <Spinner label="Loading the plans" />}
            {plans === 'unavailable' && <Notice lines={[STORE_MESSAGES.unavailable]} />}
            {plans === 'unreachable' && (
                <>
                    <Notice title="The plans could not be loaded" lines={[STORE_MESSAGES.unreachable]} />
                    <ActionButton label="Try again" onPress={() => setPlans('loading')} />
                </>
            )}
            {typeof plans === 'object' && <PlanChoices plans={plans} chosen={chosen} onChoose={setChosen} />}
            {result && result !== plans && <Notice lines={[STORE_MESSAGES[result]]} />}
            {typeof plans === 'object' && (
                <ActionButton
                    label={`Subscribe for ${priceText(chosen, plans)}`}
                    busy={isRunning || result === 'purchased'}
                    onPress={() => askStore(purchase(chosen))}
                />
            )}
            <Caption align="center">Renews automatically. Cancel anytime in your store account.</Caption>
            <Row justify="center" gap={32} wrap>
                <TextButton label="Restore purchases" color="text" onPress={() => askStore(restorePurchases())} />
                <TextButton label="Terms" color="dim" onPress={() => router.navigate('/about/terms')} />
                <TextButton label="Privacy" color="dim" onPress={() => router.navigate('/about/privacy')} />
            </Row>
        </>
    );
}
