import { act, screen } from '@testing-library/react-native';
import { moveAppTo, renderApp, wait } from '../../../../test/renderApp';
import { createWorld, never } from '../../../../test/world';

const GAME = '/game/2026-06-19/1';
const IN_A_MINUTE = '2026-06-19T14:01:00Z';
const lock = () => screen.queryByText('See the full breakdown');
const breakdown = () => screen.queryByText('How the score adds up');

async function openWithAMinuteLeft() {
    const world = createWorld({ pro: true });
    world.billing.subscribe('monthly', new Date(IN_A_MINUTE));
    await renderApp(world, GAME);
    return world;
}

async function letTheMinutePass(world) {
    world.setClock(IN_A_MINUTE);
    await wait(61_000);
}

it('shows a subscriber no lock while the store has yet to answer', async () => {
    const world = createWorld({ pro: true });
    jest.spyOn(world.billing, 'getEntitlement').mockImplementation(never);
    await renderApp(world, GAME);
    expect(breakdown()).toBeVisible();
});

it('locks when the subscription expires with the app open', async () => {
    await letTheMinutePass(await openWithAMinuteLeft());
    expect(lock()).toBeVisible();
});

it('stays unlocked when it renews with the app open', async () => {
    const world = await openWithAMinuteLeft();
    world.billing.subscribe('monthly');
    await letTheMinutePass(world);
    expect(breakdown()).toBeVisible();
});

it('locks at expiry when the store cannot be reached', async () => {
    const world = await openWithAMinuteLeft();
    world.billing.subscribe('monthly');
    act(() => world.network.setOnline(false));
    await letTheMinutePass(world);
    expect(lock()).toBeVisible();
});

it('locks when the store tells of a refund', async () => {
    const { billing } = await openWithAMinuteLeft();
    billing.endSubscription();
    act(() => billing.notify());
    expect(lock()).toBeVisible();
});

it('asks the store on coming back to the app', async () => {
    const { billing } = await openWithAMinuteLeft();
    await moveAppTo('background');
    billing.endSubscription();
    await moveAppTo('active');
    expect(lock()).toBeVisible();
});
