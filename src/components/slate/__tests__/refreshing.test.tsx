import { act, screen } from '@testing-library/react-native';
import { aGame, live } from '../../../../test/builders';
import { moveAppTo, pullToRefresh, renderApp, tap, wait } from '../../../../test/renderApp';
import { createWorld, launch, never } from '../../../../test/world';
import { matchupSentence } from '../cardWords';

// A card makes its sentence each time that it is drawn, so the calls count the redraws.
jest.mock('../cardWords', () => {
    const words = jest.requireActual('../cardWords');
    return { ...words, matchupSentence: jest.fn(words.matchupSentence) };
});

const MINUTE = 60_000;
const IN_THE_FIRST = '2026-06-19T23:20:00Z';
const scoredCard = () => screen.getByRole('button', { name: /no-run score 52%/ });

async function goOnline(world, online) {
    act(() => world.network.setOnline(online));
    await wait();
}

async function relaunchOfflineAt(moment) {
    const world = createWorld({ pro: true });
    await launch(world);
    world.setClock(moment);
    world.network.setOnline(false);
    await renderApp(world);
    return world;
}

describe('while loading', () => {
    it.each([
        ['getGames', 'Loading games'],
        ['getTeamBatting', 'Score loading'],
    ])('shows a placeholder until %s answers', async (call, placeholder) => {
        const world = createWorld();
        world.feed[call].mockImplementation(never);
        await renderApp(world);
        expect(screen.getByLabelText(placeholder)).toBeVisible();
    });

    it('shows the cached slate before any request answers', async () => {
        const world = createWorld();
        await launch(world);
        world.setClock('2026-06-19T21:00:00Z');
        Object.values(world.feed).forEach((call) => call.mockImplementation(never));
        await renderApp(world);
        expect(scoredCard()).toBeVisible();
    });
});

describe('offline', () => {
    it('acceptance 6: after an earlier load, shows the cached slate and when it is from', async () => {
        await relaunchOfflineAt('2026-06-19T21:00:00Z');
        expect(scoredCard()).toBeVisible();
        expect(screen.getByText('Last updated 7:00 AM')).toBeVisible();
    });

    it('adds the day when that was not today', async () => {
        await relaunchOfflineAt('2026-06-20T15:00:00Z');
        await tap('Previous day');
        expect(screen.getByText('Last updated Jun 19, 7:00 AM')).toBeVisible();
    });

    it('with nothing cached, asks for a pull', async () => {
        await relaunchOfflineAt('2026-06-20T15:00:00Z');
        expect(screen.getByText('No connection — pull to retry')).toBeVisible();
    });

    it('says so as soon as the network goes', async () => {
        const world = createWorld();
        await renderApp(world);
        await goOnline(world, false);
        expect(screen.getByText('Last updated 7:00 AM')).toBeVisible();
    });

    it('refreshes when the network comes back', async () => {
        await goOnline(await relaunchOfflineAt('2026-06-19T21:00:00Z'), true);
        expect(screen.queryByText(/Last updated/)).toBeNull();
    });
});

it('tries a failed slate again on a pull', async () => {
    const world = createWorld();
    world.feed.getGames.mockRejectedValueOnce(new Error('500'));
    await renderApp(world);
    await pullToRefresh();
    expect(scoredCard()).toBeVisible();
});

describe('the timers', () => {
    async function openApp(changes) {
        const world = createWorld(changes);
        await renderApp(world);
        world.takeRequests();
        return world;
    }

    it('ask for the slate once in ten minutes', async () => {
        const world = await openApp();
        await wait(10 * MINUTE);
        expect(world.takeRequests()).toEqual(['getGames']);
    });

    it('light the lamps within 30 seconds', async () => {
        const world = await openApp({ at: IN_THE_FIRST, games: [aGame(live('top', 2))] });
        world.facts.games = [aGame(live('bottom', 1, 0))];
        await wait(MINUTE / 2);
        expect(screen.getByText('4 of 6 outs')).toBeVisible();
    });

    it('redraw only the card whose game changed', async () => {
        const others = [aGame({ gamePk: 2 }), aGame({ gamePk: 3, ...live('top', 0) })];
        const world = await openApp({ pro: true, at: IN_THE_FIRST, games: [aGame(live('top', 1)), ...others] });
        world.facts.games = JSON.parse(JSON.stringify([aGame(live('top', 2)), ...others]));
        world.setClock('2026-06-19T23:20:30Z');
        matchupSentence.mockClear();
        await wait(MINUTE / 2);
        expect(matchupSentence.mock.calls.map(([{ game }]) => game.gamePk)).toEqual([1]);
    });

    it('stop in the background', async () => {
        const world = await openApp({ at: IN_THE_FIRST });
        await moveAppTo('background');
        await wait(11 * MINUTE);
        expect(world.takeRequests()).toEqual([]);
    });
});
