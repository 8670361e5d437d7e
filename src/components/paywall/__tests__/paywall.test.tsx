import { act, screen } from '@testing-library/react-native';
import { choose, doubleTap, renderApp, tap, wait } from '../../../../test/renderApp';
import { createWorld, never } from '../../../../test/world';
import { createStoreBilling } from '../../../services/billing/storeBilling';

async function openPaywall(world = createWorld()) {
    await renderApp(world);
    await tap(/^Pirates at Tigers/);
    await tap('See the full breakdown');
    return world;
}

it('acceptance 4: a free user’s game has a locked breakdown that leads to the paywall', async () => {
    await openPaywall();
    expect(screen.getByRole('heading', { name: 'Six Outs Pro' })).toBeVisible();
});

it('acceptance 5: buying monthly returns to the game, unlocked', async () => {
    await openPaywall();
    await choose(/Monthly/);
    await tap('Subscribe for $4.99 a month');
    for (const name of ['Starting pitchers', 'Team batting', 'Park and weather', 'How the score adds up']) {
        expect(screen.getByRole('heading', { name })).toBeVisible();
    }
});

it('works the saving out from the store’s prices', async () => {
    const world = createWorld();
    jest.spyOn(world.billing, 'getPlans').mockResolvedValue({
        monthly: { price: '5,00 €', amount: 5 },
        annual: { price: '45,00 €', amount: 45 },
    });
    await openPaywall(world);
    expect(screen.getByText('Save 25%')).toBeVisible();
});

it.each([
    ['fails', /The purchase did not go through/],
    ['cancelled', /The purchase was cancelled/],
    ['waits', /Your purchase is pending/],
])('stays, with a message, when the purchase %s', async (outcome, message) => {
    const world = await openPaywall();
    world.billing.nextPurchase = outcome;
    await tap(/^Subscribe/);
    expect(screen.getByText(message)).toBeVisible();
});

it('unlocks when a pending purchase completes', async () => {
    const { billing } = await openPaywall();
    billing.nextPurchase = 'waits';
    await tap(/^Subscribe/);
    billing.subscribe('annual');
    act(() => billing.notify());
    await wait();
    expect(screen.getByText('How the score adds up')).toBeVisible();
});

it('buys once on a double tap', async () => {
    const buying = jest.spyOn((await openPaywall()).billing, 'purchase');
    await doubleTap(/^Subscribe/);
    expect(buying).toHaveBeenCalledTimes(1);
});

it('says when there is nothing to restore', async () => {
    await openPaywall();
    await tap('Restore purchases');
    expect(screen.getByText(/There is no subscription to restore/)).toBeVisible();
});

it('says that the plans are loading', async () => {
    const world = createWorld();
    jest.spyOn(world.billing, 'getPlans').mockImplementation(never);
    await openPaywall(world);
    expect(screen.getByText('Loading the plans')).toBeVisible();
});

it('offers another try when the plans fail to load', async () => {
    const world = createWorld();
    jest.spyOn(world.billing, 'getPlans').mockRejectedValueOnce(new Error('No store'));
    await openPaywall(world);
    await tap('Try again');
    expect(screen.getByText('Save 50%')).toBeVisible();
});

it('says that purchases are not available without the store module', async () => {
    const world = createWorld();
    await openPaywall({ ...world, billing: createStoreBilling({ store: null, now: world.now, androidPackage: 'app' }) });
    expect(screen.getByText(/Purchases are not available/)).toBeVisible();
});

it('opens the terms', async () => {
    await openPaywall();
    await tap('Terms');
    expect(screen.getByText('Terms of use')).toBeVisible();
});
