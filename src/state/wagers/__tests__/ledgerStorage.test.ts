import { aDraft, aWager } from '../../../../test/builders';
import { createWorld, openStore } from '../../../../test/world';
import { selectHasDamage } from '../ledgerSlice';
import { clearLedger } from '../ledgerStorage';
import { addWagers, deleteWager } from '../wagerChanges';

const drafts = (count, changes) => Array.from({ length: count }, () => aDraft(changes));
const afterRestart = async (world) => (await openStore(world)).wagers();

async function proLog(wagers = []) {
    const world = createWorld({ pro: true, wagers });
    return { world, app: await openStore(world) };
}

it('opens a page in the format of release 1.0', async () => {
    const world = createWorld();
    await world.storage.setItem(
        'wagers/1',
        '{"version":1,"wagers":[{"id":"a","gamePk":1,"gameLabel":"PIT @ DET","gameDate":"2026-06-19","gameNumber":2,"pick":"NRFI","oddsAmerican":-120,"stake":10,"note":"Hi","status":"won","overridden":true,"profit":8.33,"createdAt":"2026-06-19T14:00:00.000Z","updatedAt":"2026-06-19T14:00:00.000Z"}]}'
    );
    expect(await afterRestart(world)).toEqual([
        aWager({ gameNumber: 2, note: 'Hi', status: 'won', overridden: true, profit: 8.33 }),
    ]);
});

it('keeps wagers and their order across a restart', async () => {
    const { world, app } = await proLog();
    await app.dispatch(addWagers(drafts(120)));
    await app.dispatch(deleteWager('wager-3'));
    expect(await afterRestart(world)).toEqual(app.wagers());
});

it('keeps both of two wagers saved at the same moment', async () => {
    const { world, app } = await proLog();
    await Promise.all([app.dispatch(addWagers(drafts(1))), app.dispatch(addWagers(drafts(1)))]);
    expect(await afterRestart(world)).toHaveLength(2);
});

describe('a failed write', () => {
    it('leaves the wager out of the list', async () => {
        const { world, app } = await proLog();
        jest.spyOn(world.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
        await expect(app.dispatch(addWagers(drafts(1)))).rejects.toThrow('Disk full');
        expect(app.wagers()).toEqual([]);
    });

    it('in the middle of an import leaves the list the same as what is stored', async () => {
        const { world, app } = await proLog([aWager()]);
        const { setItem } = world.storage;
        jest.spyOn(world.storage, 'setItem').mockImplementationOnce(setItem).mockRejectedValue(new Error('Disk full'));
        await app.dispatch(addWagers(drafts(120))).catch(() => {});
        expect([app.wagers().length, (await afterRestart(world)).length]).toEqual([50, 50]);
    });
});

it('never saves over a log that it failed to read', async () => {
    const world = createWorld({ pro: true, wagers: [aWager()] });
    const reading = jest.spyOn(world.storage, 'multiGet').mockRejectedValue(new Error('I/O error'));
    const app = await openStore(world);
    reading.mockRestore();
    await expect(app.dispatch(addWagers(drafts(1)))).rejects.toThrow('could not be read');
    expect(await afterRestart(world)).toEqual([aWager()]);
});

describe('a damaged record', () => {
    const DAMAGED = { id: 'b', stake: 'ten' };

    it('is reported, and the others open', async () => {
        const { app } = await proLog([aWager(), DAMAGED]);
        expect([app.wagers(), selectHasDamage(app.getState())]).toEqual([[aWager()], true]);
    });

    it('is kept when its page is written again', async () => {
        const { world, app } = await proLog([aWager(), DAMAGED]);
        await app.dispatch(deleteWager('a'));
        expect(JSON.parse(await world.storage.getItem('wagers/1')).wagers).toEqual([DAMAGED]);
    });
});

it.each([
    ['cut short', '{"version":1,"wagers":[{"id":"a","gam'],
    ['from a later release', '{"version":2,"wagers":[]}'],
])('never writes over a page that is %s', async (_name, text) => {
    const world = createWorld({ pro: true });
    await world.storage.setItem('wagers/1', text);
    await (await openStore(world)).dispatch(addWagers(drafts(1)));
    expect(await world.storage.getItem('wagers/1')).toBe(text);
});

describe('a full log', () => {
    it('takes its 10,000th wager in under 50 KB, even with the longest notes', async () => {
        const { world, app } = await proLog();
        await app.dispatch(addWagers(drafts(9999, { note: '野'.repeat(200) })));
        const writes = jest.spyOn(world.storage, 'setItem');
        await app.dispatch(addWagers(drafts(1)));
        expect(writes).toHaveBeenCalledTimes(1);
        expect(Buffer.byteLength(writes.mock.calls[0][1])).toBeLessThan(50_000);
    });

    it('refuses one more', async () => {
        const { app } = await proLog();
        await app.dispatch(addWagers(drafts(10_000)));
        await expect(app.dispatch(addWagers(drafts(1)))).rejects.toThrow('The log holds up to 10,000 wagers.');
    });
});

describe('after Pro has lapsed', () => {
    it('the log refuses a change', async () => {
        const app = await openStore(createWorld({ wagers: [aWager()] }));
        await expect(app.dispatch(deleteWager('a'))).rejects.toThrow('read-only');
    });

    it('the log can still be cleared', async () => {
        const world = createWorld({ wagers: [aWager()] });
        await (await openStore(world)).dispatch(clearLedger());
        expect(await world.storage.getAllKeys()).toEqual([]);
    });
});
