import { fireEvent, screen } from '@testing-library/react-native';
import { aGame, aWager, live } from '../../../../test/builders';
import { choose, renderApp, spokenNames, tap, wait } from '../../../../test/renderApp';
import { createWorld } from '../../../../test/world';

const WON_TODAY = aWager({ id: 'a', status: 'won', profit: 8.33 });
const LOST_YESTERDAY = aWager({
    id: 'b',
    gameLabel: 'KC @ TEX',
    gameDate: '2026-06-18',
    pick: 'YRFI',
    status: 'lost',
    profit: -10,
});

async function openLog(changes) {
    const world = createWorld({ pro: true, wagers: [LOST_YESTERDAY, WON_TODAY], ...changes });
    await renderApp(world, '/wagers');
    return world;
}

const netProfit = () => screen.getByLabelText(/^Net profit/).props['aria-label'];

async function swipeFirstRowToDelete() {
    fireEvent.press(screen.getAllByText('Delete', { includeHiddenElements: true })[0]);
    await wait();
}

it('acceptance 1: on a fresh install the tab is locked', async () => {
    await openLog({ pro: false, wagers: [] });
    await tap('Unlock the wager log');
    expect(screen.getByRole('heading', { name: 'Six Outs Pro' })).toBeVisible();
});

it('lists wagers newest first', async () => {
    await openLog();
    expect(spokenNames(/units/)).toEqual([
        'PIT at DET, NRFI, Jun 19, −120, 10 units, Won, +8.33',
        'KC at TEX, YRFI, Jun 18, −120, 10 units, Lost, −10.00',
    ]);
});

it('says which game of a doubleheader a wager is on', async () => {
    await openLog({ wagers: [aWager({ gameNumber: 2 })] });
    expect(screen.getByText('Jun 19 · Game 2 · −120 · 10 units')).toBeVisible();
});

it('shows the lamps on a pending wager', async () => {
    await openLog({ wagers: [aWager()], games: [aGame(live('bottom', 2, 0))] });
    expect(screen.getByText('5 of 6 outs')).toBeVisible();
});

describe('deleting', () => {
    it('acceptance 11: once confirmed, removes the wager and updates the totals', async () => {
        await openLog();
        await swipeFirstRowToDelete();
        await tap('Delete wager');
        expect(screen.queryByText('PIT @ DET')).toBeNull();
        expect(netProfit()).toBe('Net profit: −10.00 units');
    });

    it('changes nothing when cancelled', async () => {
        await openLog();
        await swipeFirstRowToDelete();
        await tap('Cancel');
        expect(netProfit()).toBe('Net profit: −1.67 units');
    });

    it('works from a screen reader, without a swipe', async () => {
        await openLog();
        fireEvent(screen.getByRole('button', { name: /^KC at TEX/ }), 'accessibilityAction', {
            nativeEvent: { actionName: 'delete' },
        });
        await wait();
        await tap('Delete wager');
        expect(netProfit()).toBe('Net profit: +8.33 units');
    });
});

describe('the summary', () => {
    it.each([
        ['follows', /^Period/, 'Yesterday', 'Net profit: −10.00 units'],
        ['follows', /^Pick/, 'NRFI', 'Net profit: +8.33 units'],
        ['ignores', /^Status/, 'Won', 'Net profit: −1.67 units'],
    ])('%s the filter %s', async (_verb, filter, option, profit) => {
        await openLog();
        await tap(filter);
        await choose(option);
        expect([spokenNames(/units/).length, netProfit()]).toEqual([1, profit]);
    });
});

it('is read-only after Pro has lapsed', async () => {
    await openLog({ pro: false });
    expect(screen.getByText('PIT @ DET')).toBeVisible();
    expect(screen.queryByRole('button', { name: /PIT at DET|Log wager/ })).toBeNull();
});

it('reports a damaged record', async () => {
    await openLog({ wagers: [WON_TODAY, { id: 'broken' }] });
    expect(screen.getByText('Part of your log is damaged')).toBeVisible();
});

it('offers another try when the log could not be read', async () => {
    const world = createWorld({ pro: true, wagers: [WON_TODAY] });
    const reading = jest.spyOn(world.storage, 'multiGet').mockRejectedValue(new Error('I/O error'));
    await renderApp(world, '/wagers');
    reading.mockRestore();
    await tap('Try again');
    expect(netProfit()).toBe('Net profit: +8.33 units');
});
