import { aGame, TODAY } from '../../../../test/builders';
import { createWorld, launch, openStore } from '../../../../test/world';
import { refreshApp, resumeApp } from '../../lifecycle';
import { loadDay } from '../../slate/loadDay';

/** The requests of a second launch, after one in the morning. */
async function requestsOnRelaunch(at, changes) {
    const world = createWorld(changes);
    await launch(world);
    world.takeRequests();
    world.setClock(at);
    await launch(world);
    return world.takeRequests();
}

describe('requests', () => {
    it('come to 14 for a first launch in October', async () => {
        const world = createWorld({ at: '2026-10-07T14:00:00Z', games: [aGame({ date: '2026-10-07' })] });
        await launch(world);
        expect(world.takeRequests()).toHaveLength(14);
    });

    it.each([
        ['9 minutes', '2026-06-19T14:09:00Z', []],
        ['10 minutes', '2026-06-19T14:10:00Z', ['getGames']],
        ['30 minutes', '2026-06-19T14:30:00Z', ['getGames', 'getWeather']],
        ['6 hours', '2026-06-19T20:00:00Z', ['getGames', 'getPitchersBefore', 'getTeamBatting', 'getFirstInnings', 'getWeather']],
    ])('on a relaunch after %s are only for what is stale', async (_name, at, requests) => {
        expect(await requestsOnRelaunch(at)).toEqual(requests);
    });

    it('come to 7 on the next day when it starts a month', async () => {
        const games = [aGame({ date: '2026-06-30' }), aGame({ date: '2026-07-01' })];
        expect(await requestsOnRelaunch('2026-07-01T14:00:00Z', { at: '2026-06-30T14:00:00Z', games })).toHaveLength(7);
    });

    it('renew stats when the league’s day turns, however young they are', async () => {
        expect(await requestsOnRelaunch('2026-06-19T10:01:00Z', { at: '2026-06-19T09:59:00Z' })).toContain('getTeamBatting');
    });

    it('renew the slate when the clock has been turned back', async () => {
        expect(await requestsOnRelaunch('2026-06-19T13:00:00Z')).toContain('getGames');
    });

    it('are shared by two loads at once', async () => {
        const world = createWorld();
        const app = await openStore(world);
        await Promise.all([app.dispatch(loadDay(TODAY)), app.dispatch(loadDay(TODAY))]);
        expect(world.takeRequests()).toHaveLength(10);
    });

    it('on a pull are the slate and whatever failed', async () => {
        const world = createWorld();
        world.feed.getTeamBatting.mockRejectedValueOnce(new Error('500'));
        const app = await launch(world);
        world.takeRequests();
        await app.dispatch(refreshApp({ force: true }));
        expect(world.takeRequests()).toEqual(['getGames', 'getTeamBatting']);
    });

    it('left hanging by an outage are sent again on coming back', async () => {
        const world = createWorld();
        let timeOut;
        world.feed.getGames.mockReturnValueOnce(new Promise((_resolve, reject) => (timeOut = reject)));
        const app = await openStore(world);
        app.dispatch(refreshApp());
        const comingBack = app.dispatch(resumeApp());
        timeOut(new Error('Timed out'));
        await comingBack;
        expect(app.prediction().score).toBe(52);
    });

    it('that fail are not retried within a load', async () => {
        const world = createWorld();
        world.feed.getPitchersBefore.mockRejectedValue(new Error('500'));
        await launch(world);
        expect(world.feed.getPitchersBefore).toHaveBeenCalledTimes(1);
    });
});

describe('the stored cache', () => {
    async function keysAfterLaunchAt(at, changes) {
        const world = createWorld(changes);
        await launch(world);
        world.setClock(at);
        await launch(world);
        await launch(world);
        return world.storage.getAllKeys();
    }

    it('gives the score before any request', async () => {
        const world = createWorld();
        await launch(world);
        expect((await openStore(world)).prediction().score).toBe(52);
    });

    it('keeps a day for as long as the arrows reach it', async () => {
        expect(await keysAfterLaunchAt('2026-06-26T14:00:00Z')).toContain('cache/1/inputs/2026-06-19');
    });

    it('drops a day after that', async () => {
        expect((await keysAfterLaunchAt('2026-06-27T14:00:00Z')).join()).not.toMatch(TODAY);
    });

    it('keeps last season through the winter', async () => {
        expect(await keysAfterLaunchAt('2027-01-07T14:00:00Z')).toContain('cache/1/firstInnings/2026-05');
    });

    it('drops last season once the new one has begun', async () => {
        const opener = { gamePk: 9, date: '2027-03-25', teamIds: { away: 1, home: 2 }, starterIds: {}, runs: { away: 0, home: 0 } };
        expect((await keysAfterLaunchAt('2027-03-26T14:00:00Z', { firstInnings: [opener] })).join()).not.toMatch('2026');
    });

    it('asks again for an entry that is damaged', async () => {
        const world = createWorld();
        await launch(world);
        await world.storage.setItem('cache/1/slate/2026-06-19', '{"data":[{"gamePk');
        expect((await launch(world)).prediction().score).toBe(52);
    });

    it.each(['setItem', 'multiGet'])('is done without when %s fails', async (method) => {
        const world = createWorld();
        jest.spyOn(world.storage, method).mockRejectedValue(new Error('Disk full'));
        expect((await launch(world)).prediction().score).toBe(52);
    });
});
