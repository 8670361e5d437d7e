import { createWorld, launch, never, openStore } from '../../../../test/world';
import { checkEntitlement } from '../entitlementChecks';
import { selectIsPro } from '../entitlementSlice';
import { purchase } from '../purchases';

// The world's subscriber has a monthly plan that runs to July 19 at 14:00 UTC.
const JUST_BEFORE_EXPIRY = '2026-07-19T13:59:59Z';
const AT_EXPIRY = '2026-07-19T14:00:00Z';

const isPro = (app) => selectIsPro(app.getState());

function subscriberAt(moment, { online }) {
    const world = createWorld({ pro: true });
    world.setClock(moment);
    world.network.setOnline(online);
    return world;
}

afterEach(() => jest.useRealTimers());

it('holds offline until it expires', async () => {
    expect(isPro(await launch(subscriberAt(JUST_BEFORE_EXPIRY, { online: false })))).toBe(true);
});

it('ends offline when it expires', async () => {
    expect(isPro(await launch(subscriberAt(AT_EXPIRY, { online: false })))).toBe(false);
});

it('does not come back at the next launch once it has ended offline', async () => {
    const world = subscriberAt(AT_EXPIRY, { online: false });
    await launch(world);
    expect(isPro(await openStore(world))).toBe(false);
});

it('ends at expiry when the store never answers', async () => {
    jest.useFakeTimers();
    const world = subscriberAt(AT_EXPIRY, { online: true });
    jest.spyOn(world.billing, 'getEntitlement').mockImplementation(never);
    const [app] = await Promise.all([launch(world), jest.advanceTimersByTimeAsync(11_000)]);
    expect(isPro(app)).toBe(false);
});

it('is never lost for a moment by someone who renewed while the app was shut', async () => {
    const world = subscriberAt(AT_EXPIRY, { online: true });
    world.billing.subscribe('monthly');
    const app = await openStore(world);
    const seen = [isPro(app)];
    app.subscribe(() => seen.push(isPro(app)));
    await app.dispatch(checkEntitlement());
    expect(seen).toEqual([true, true]);
});

it('ends at launch after a refund, though the cached one has not expired', async () => {
    const world = createWorld({ pro: true });
    world.billing.endSubscription();
    expect(isPro(await launch(world))).toBe(false);
});

it('is not undone by a slow check that began before the purchase', async () => {
    const world = createWorld();
    const beforePurchase = world.billing.entitlement;
    let answer;
    jest.spyOn(world.billing, 'getEntitlement').mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const app = await openStore(world);
    const checking = app.dispatch(checkEntitlement());
    await app.dispatch(purchase('annual'));
    answer(beforePurchase);
    await checking;
    expect(isPro(app)).toBe(true);
});

describe.each(['{"isPro":tr', '{"isPro":true}', 'null'])('a cached entitlement damaged to %s', (text) => {
    async function launchDamaged(online) {
        const world = subscriberAt(JUST_BEFORE_EXPIRY, { online });
        await world.secureStorage.setItem('entitlement.1', text);
        return launch(world);
    }

    it('grants nothing', async () => {
        expect(isPro(await launchDamaged(false))).toBe(false);
    });

    it('is replaced by the store’s answer', async () => {
        expect(isPro(await launchDamaged(true))).toBe(true);
    });
});
