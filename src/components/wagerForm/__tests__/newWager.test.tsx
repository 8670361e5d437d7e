import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Modal } from 'react-native';
import { aGame, aWager, final } from '../../../../test/builders';
import { doubleTap, pullToRefresh, renderApp, spokenNames, tap, type, wait } from '../../../../test/renderApp';
import { createWorld, never, openStore } from '../../../../test/world';

const stored = async (world) => (await openStore(world)).wagers();

async function openForm(changes, from = '/game/2026-06-19/1') {
    const world = createWorld({ pro: true, ...changes });
    await renderApp(world, from);
    await tap('Log wager');
    return world;
}

async function fillIn(odds = '120', stake = '10') {
    await type('Odds', odds);
    await type('Stake', stake);
}

it('acceptance 9: NRFI at −120 for 10 wins 8.33 when the game ends with a 0–0 first', async () => {
    const world = await openForm();
    await fillIn('120', '10');
    await tap('Save');
    world.facts.games = [aGame(final(0, 0))];
    await pullToRefresh();
    await tap('Back');
    await tap('Wagers tab');
    expect(spokenNames(/units/)).toEqual(['PIT at DET, NRFI, Jun 19, −120, 10 units, Won, +8.33']);
});

it('acceptance 10: odds of +50 block the save', async () => {
    const world = await openForm();
    await tap('Minus odds. Switch to plus');
    await fillIn('50');
    await tap('Save');
    expect(screen.getByText('Odds must be ≤ −100 or ≥ +100')).toBeVisible();
    expect(await stored(world)).toEqual([]);
});

it('reads a blocked save out to a screen reader', async () => {
    await openForm();
    await fillIn('120', '200000');
    await tap('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Stake must be 100,000 or less');
});

it('says what plus odds and a stake with a decimal comma would win', async () => {
    await openForm();
    await fillIn('120', '12,50');
    await tap('Minus odds. Switch to plus');
    expect(screen.getByText('To win 15.00 units')).toBeVisible();
});

it('starts with the last stake used', async () => {
    const latest = aWager({ id: 'b', stake: 25, gameDate: '2026-06-01', createdAt: '2026-06-19T14:30:00.000Z' });
    await openForm({ wagers: [aWager(), latest] });
    expect(screen.getByLabelText('Stake')).toHaveDisplayValue('25');
});

describe('saving', () => {
    it('happens once on a double tap', async () => {
        const world = await openForm();
        await fillIn();
        await doubleTap('Save');
        expect(await stored(world)).toHaveLength(1);
    });

    it('is confirmed', async () => {
        await openForm();
        await fillIn();
        await tap('Save');
        expect(screen.getByText('Saved')).toBeVisible();
    });

    it('is not confirmed before the write is done', async () => {
        jest.spyOn((await openForm()).storage, 'setItem').mockImplementation(never);
        await fillIn();
        await tap('Save');
        expect(screen.queryByText('Saved')).toBeNull();
    });

    it('to full storage leaves the form open, and says so', async () => {
        jest.spyOn((await openForm()).storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
        await fillIn();
        await tap('Save');
        expect(screen.getByText(/The wager could not be saved/)).toBeVisible();
        expect(screen.getByLabelText('Odds')).toHaveDisplayValue('120');
    });

    it('leaves a clean form for the next wager', async () => {
        await openForm();
        await fillIn();
        await tap('Save');
        await tap('Log wager');
        expect(screen.getByLabelText('Odds')).toHaveDisplayValue('');
    });
});

describe('what was typed', () => {
    it('is not discarded by the close button without a question', async () => {
        await openForm();
        await type('Note (optional)', 'Two aces');
        await tap('Close');
        expect(screen.getByText('Close without saving?')).toBeOnTheScreen();
    });

    it('is still there after the sheet is swiped away', async () => {
        await openForm();
        await type('Note (optional)', 'Two aces');
        act(() => router.back());
        await tap('Log wager');
        expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Two aces');
    });
});

describe('from the Wagers tab', () => {
    it('needs a game', async () => {
        await openForm({}, '/wagers');
        await fillIn();
        await tap('Save');
        expect(screen.getByText('A game is required')).toBeVisible();
    });

    it('offers the last 10 days, without resumed games', async () => {
        const games = [aGame({ date: '2026-06-09' }), aGame({ date: '2026-06-10' }), aGame({ resumedFrom: '2026-06-10' })];
        await openForm({ games }, '/wagers');
        await tap('Pick the game');
        expect(spokenNames(/^Pirates/)).toEqual([expect.stringContaining('Jun 10')]);
    });

    it('settles at once on a game that is over', async () => {
        const world = await openForm({ games: [aGame({ date: '2026-06-10', gameNumber: 2, ...final(0, 1) })] }, '/wagers');
        await tap('Pick the game');
        await tap(/^Pirates/);
        await fillIn();
        await tap('Save');
        expect(await stored(world)).toMatchObject([{ gameDate: '2026-06-10', gameNumber: 2, status: 'lost', profit: -10 }]);
    });

    it('still has the picked game after the sheet is swiped away', async () => {
        await openForm({}, '/wagers');
        await tap('Pick the game');
        await tap(/^Pirates/);
        act(() => router.back());
        await tap('Log wager');
        expect(screen.getByText('PIT @ DET · Fri, Jun 19')).toBeVisible();
    });

    it('offers the saved days while offline', async () => {
        const world = await openForm({}, '/wagers');
        act(() => world.network.setOnline(false));
        await tap('Pick the game');
        expect(spokenNames(/^Pirates/)).toHaveLength(1);
    });

    it('closes the list of games on Android’s back button', async () => {
        await openForm({}, '/wagers');
        await tap('Pick the game');
        fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
        await wait();
        expect(screen.queryByText('Which game?')).toBeNull();
    });
});

it('is not opened for a free user by a link', async () => {
    await renderApp(createWorld(), '/wager');
    expect(screen.getByText('Part of Six Outs Pro')).toBeVisible();
});
