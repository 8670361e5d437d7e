import type { DevWorld, Scene } from '../devWorld';
import type { NextPurchase } from '../standIns/standInBilling';

interface Control {
    label: string;
    isOn?: boolean;
    press: () => unknown;
}

export type Relaunch = (scene: Scene) => Promise<void>;

/** The panel's buttons, under their headings. */
export function controlsOf(world: DevWorld, relaunch: Relaunch): Record<string, Control[]> {
    const { billing, network } = world.phone;
    const { isPro } = billing.entitlement;
    const { pendingPlan } = billing;

    const scene = (label: string, name: Scene): Control => ({ label, isOn: world.scene === name, press: () => relaunch(name) });
    const nextPurchase = (label: string, outcome: NextPurchase): Control => ({
        label,
        isOn: billing.nextPurchase === outcome,
        press: () => (billing.nextPurchase = outcome),
    });
    const andTellTheApp = (change: () => void) => () => {
        change();
        billing.notify();
    };

    return {
        'Sample days: June 19, 2026': [
            scene('Morning', 'morning'),
            scene('First innings', 'firstInnings'),
            scene('All final', 'allFinal'),
            scene('Winter', 'winter'),
        ],
        Feeds: [
            scene('Live feeds', 'live'),
            { label: 'Offline', isOn: !network.online, press: () => network.setOnline(!network.online) },
        ],
        Subscription: [
            { label: isPro ? 'Expire' : 'Free', isOn: !isPro, press: andTellTheApp(() => billing.endSubscription()) },
            {
                label: pendingPlan ? 'Approve purchase' : 'Pro',
                isOn: isPro,
                press: andTellTheApp(() => billing.subscribe(pendingPlan ?? 'annual')),
            },
            { label: 'New phone', press: () => world.becomeNewPhone().then(() => relaunch(world.scene)) },
        ],
        'The next purchase': [
            nextPurchase('Succeeds', 'succeeds'),
            nextPurchase('Fails', 'fails'),
            nextPurchase('Waits', 'waits'),
            nextPurchase('Is cancelled', 'cancelled'),
        ],
    };
}
