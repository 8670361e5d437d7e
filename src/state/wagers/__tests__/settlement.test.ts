import { setImmediate as nextTurn } from 'node:timers/promises';
import { aGame, aWager, final } from '../../../../test/builders';
import { createWorld, launch, openStore } from '../../../../test/world';
import { editWager } from '../wagerChanges';

it('settles at launch, also without Pro, and stores the result', async () => {
    const world = createWorld({ games: [aGame(final(0, 0))], wagers: [aWager()] });
    await launch(world);
    expect((await openStore(world)).wagers()).toMatchObject([{ status: 'won', profit: 8.33 }]);
});

it('settles a wager from years ago', async () => {
    const world = createWorld({
        games: [aGame({ date: '2023-05-02', ...final(1, 0) })],
        wagers: [aWager({ gameDate: '2023-05-02' })],
    });
    expect((await launch(world)).wagers()).toMatchObject([{ status: 'lost', profit: -10 }]);
});

it('asks about old wagers by date range, a month at a time', async () => {
    const world = createWorld({ wagers: ['2025-05-02', '2025-05-20', '2025-07-04'].map((gameDate) => aWager({ gameDate })) });
    await launch(world);
    expect(world.feed.getGames.mock.calls.slice(1)).toEqual([
        ['2025-05-02', '2025-05-20'],
        ['2025-07-04', '2025-07-04'],
    ]);
});

it('voids a wager on a rain-out, and never pays on its make-up', async () => {
    const games = [aGame({ date: '2026-06-01', status: 'postponed' }), aGame({ date: '2026-06-02', ...final(2, 0) })];
    const wagers = ['2026-06-01', '2026-06-02'].map((gameDate) => aWager({ gameDate, pick: 'YRFI' }));
    expect((await launch(createWorld({ games, wagers }))).wagers()).toMatchObject([
        { gameDate: '2026-06-02', status: 'won' },
        { gameDate: '2026-06-01', status: 'void' },
    ]);
});

it('leaves a wager pending while the schedule cannot be had', async () => {
    const world = createWorld({ wagers: [aWager({ gameDate: '2026-05-02' })] });
    world.network.setOnline(false);
    expect((await launch(world)).wagers()).toMatchObject([{ status: 'pending' }]);
});

describe('a status set by hand', () => {
    const launchOverridden = () =>
        launch(
            createWorld({
                pro: true,
                games: [aGame(final(0, 0))],
                wagers: [aWager({ status: 'void', overridden: true, profit: 0 })],
            })
        );

    it('is left alone', async () => {
        expect((await launchOverridden()).wagers()).toMatchObject([{ status: 'void' }]);
    });

    it('settles once it is handed back', async () => {
        const app = await launchOverridden();
        await app.dispatch(editWager('a', { pick: 'NRFI', oddsAmerican: -120, stake: 10, note: '', override: null }));
        await nextTurn();
        expect(app.wagers()).toMatchObject([{ status: 'won', overridden: false }]);
    });
});
