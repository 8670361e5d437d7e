import { aWager } from '../../../../test/builders';
import { choose, renderApp, spokenNames, tap, type } from '../../../../test/renderApp';
import { createWorld, openStore } from '../../../../test/world';

async function edit(wager, preferences = {}) {
    const world = createWorld({ pro: true, wagers: [aWager(wager)] });
    await world.storage.setItem('preferences/1', JSON.stringify(preferences));
    await renderApp(world, '/wagers');
    await tap(/^PIT at DET/);
    return async () => (await openStore(world)).wagers();
}

it('keeps −350, shown as 1.29, when only the note is edited', async () => {
    const stored = await edit({ oddsAmerican: -350 }, { oddsFormat: 'decimal' });
    await type('Note (optional)', 'Short price');
    await tap('Save');
    expect(await stored()).toMatchObject([{ oddsAmerican: -350, note: 'Short price' }]);
});

it('takes decimal odds and stores American', async () => {
    const stored = await edit({}, { oddsFormat: 'decimal' });
    await type('Odds', '2,10');
    await tap('Save');
    expect(await stored()).toMatchObject([{ oddsAmerican: 110 }]);
});

it('shows a status set by hand in the list', async () => {
    await edit({});
    await choose('Won');
    await tap('Save');
    expect(spokenNames(/units/)).toEqual([expect.stringContaining('Won, set by you, +8.33')]);
});

it('deletes from the form', async () => {
    const stored = await edit({});
    await tap('Delete');
    await tap('Delete wager');
    expect(await stored()).toEqual([]);
});
