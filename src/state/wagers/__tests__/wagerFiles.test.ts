import { aDraft, aGame, aWager, final } from '../../../../test/builders';
import { createWorld, openStore } from '../../../../test/world';
import { clearLedger } from '../ledgerStorage';
import { addWagers } from '../wagerChanges';
import { exportWagers, previewImport } from '../wagerFiles';

function fileOf(days, size = 100) {
    const text = ['Date,Game,Pick,Odds,Stake', ...days.map((day) => `${day},PIT @ DET,YRFI,110,5`)].join('\n');
    return { name: 'bets.csv', size, text: async () => text };
}

it('gives back the same wagers in the same order after export, clear and import', async () => {
    const wagers = [
        aWager({ note: '=A1', status: 'won', profit: 8.33 }),
        aWager({ id: 'b', status: 'void', overridden: true, profit: 0 }),
    ];
    const world = createWorld({ pro: true, wagers, games: [aGame(final(0, 0))] });
    const app = await openStore(world);
    const withoutIds = () => app.wagers().map(({ id, ...rest }) => rest);
    const before = withoutIds();

    await app.dispatch(exportWagers());
    await app.dispatch(clearLedger());
    const { toAdd } = await app.dispatch(previewImport(await world.files.pickCsv()));
    await app.dispatch(addWagers(toAdd));

    expect(withoutIds()).toEqual(before);
});

it('asks for the schedule once for each month in the file', async () => {
    const world = createWorld();
    await (await openStore(world)).dispatch(previewImport(fileOf(['2026-04-01', '2026-04-30', '2026-04-15', '2026-06-19'])));
    expect(world.takeRequests()).toEqual(['getGames', 'getGames']);
});

it('refuses a file over 5 MB without reading it', async () => {
    const file = { ...fileOf([], 5 * 1024 * 1024 + 1), text: jest.fn() };
    await expect((await openStore(createWorld())).dispatch(previewImport(file))).rejects.toThrow('The file is over 5 MB.');
    expect(file.text).not.toHaveBeenCalled();
});

it('refuses a file while offline', async () => {
    const world = createWorld();
    world.network.setOnline(false);
    await expect((await openStore(world)).dispatch(previewImport(fileOf(['2026-06-19'])))).rejects.toThrow('Check your connection');
});

it('refuses a file that would overfill the log', async () => {
    const app = await openStore(createWorld({ pro: true }));
    await app.dispatch(addWagers(Array(9999).fill(aDraft())));
    await expect(app.dispatch(previewImport(fileOf(['2026-06-19', '2026-06-19'])))).rejects.toThrow('The log holds up to 10,000');
});
