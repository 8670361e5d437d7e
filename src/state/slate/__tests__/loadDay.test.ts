import { setImmediate as nextTurn } from 'node:timers/promises';
import { aGame, final, live, TODAY, VENUE } from '../../../../test/builders';
import { createWorld, launch, never, openStore, scoring } from '../../../../test/world';
import { refreshApp, refreshLive } from '../../lifecycle';
import { loadDay, showDay } from '../loadDay';

const TOMORROW = '2026-06-20';
const IN_THE_FIRST = '2026-06-19T23:15:00Z';
const GALE_BLOWING_OUT = { windSpeedKph: 40, windFromDeg: 330 };

describe('while answers are still coming', () => {
    async function loadWithout(call) {
        const world = createWorld();
        world.feed[call].mockImplementation(never);
        const app = await openStore(world);
        app.dispatch(loadDay(TODAY));
        await nextTurn();
        return app;
    }

    it.each(['getPitchersBefore', 'getTeamBatting', 'getFirstInnings', 'getWeather'])(
        'the game has no score until %s answers',
        async (call) => {
            expect((await loadWithout(call)).matchup().analysis).toBeNull();
        }
    );

    it.each(['getPitcherSeasons', 'getTeamTotals'])('the score does not wait for %s', async (call) => {
        expect((await loadWithout(call)).prediction().score).toBe(52);
    });
});

describe('a day ahead', () => {
    async function lookAhead() {
        const world = createWorld({ games: [aGame({ date: TOMORROW, startTime: '2026-06-20T23:10:00Z' })] });
        const app = await launch(world);
        await app.dispatch(showDay(TOMORROW));
        return { world, app };
    }

    it('is complete on this morning’s stats', async () => {
        expect((await lookAhead()).app.prediction(TOMORROW).complete).toBe(true);
    });

    it('turns incomplete on its own morning until newer stats are in', async () => {
        const { world } = await lookAhead();
        world.setClock('2026-06-20T14:00:00Z');
        expect((await openStore(world)).prediction(TOMORROW).gaps).toEqual([{ kind: 'oldStats', statsDay: TODAY }]);
    });
});

describe('a retractable roof, with a gale blowing out', () => {
    it.each([
        [null, 52],
        ['closed', 52],
        ['open', 49],
    ])('announced as %p scores %i', async (announcedRoof, score) => {
        const games = [aGame({ venueId: VENUE.retractable, announcedRoof })];
        const app = await launch(createWorld({ games, wind: { windSpeedKph: 40, windFromDeg: 163 } }));
        expect(app.prediction().score).toBe(score);
    });
});

describe('from first pitch', () => {
    it('the score stays as it was, across a restart', async () => {
        const world = createWorld();
        await launch(world);
        world.setClock(IN_THE_FIRST);
        Object.assign(world.facts, { games: [aGame(live('top', 1))], wind: GALE_BLOWING_OUT, ops: { opsVsL: 0.9, opsVsR: 0.9 } });
        await launch(world);
        expect((await launch(world)).prediction().score).toBe(52);
    });

    it('a good forecast stands though its refresh failed before the start', async () => {
        const world = createWorld({ wind: GALE_BLOWING_OUT });
        await launch(world);
        world.feed.getWeather.mockRejectedValue(new Error('503'));
        world.setClock('2026-06-19T22:00:00Z');
        await launch(world);
        world.setClock(IN_THE_FIRST);
        world.facts.games = [aGame(live('top', 1))];
        expect((await launch(world)).prediction().score).toBe(49);
    });

    it('a finished day needs only its slate again', async () => {
        const world = createWorld({ at: '2026-06-20T03:00:00Z', games: [aGame(final(0, 0))] });
        const app = await launch(world);
        world.takeRequests();
        world.setClock('2026-06-20T04:00:00Z');
        await app.dispatch(refreshApp());
        expect(world.takeRequests()).toEqual(['getGames']);
    });
});

describe('the live refresh', () => {
    async function refreshedTo(game, at = IN_THE_FIRST) {
        const world = createWorld();
        const app = await launch(world);
        world.takeRequests();
        world.setClock(at);
        world.facts.games = [aGame(game)];
        await app.dispatch(refreshLive());
        return { requests: world.takeRequests(), app };
    }

    it('is one request, however stale the stats and weather', async () => {
        expect((await refreshedTo(live('top', 1))).requests).toEqual(['getGames']);
    });

    it('sends nothing before any game is due', async () => {
        expect((await refreshedTo({}, '2026-06-19T23:00:00Z')).requests).toEqual([]);
    });

    it('scores the man who took the mound after a late scratch', async () => {
        expect((await refreshedTo({ ...live('top', 1), ...scoring(70) })).app.prediction().score).toBe(70);
    });
});

it('scores an unknown park as neutral, with no wind', async () => {
    const app = await launch(createWorld({ games: [aGame({ venueId: 9999 })], wind: GALE_BLOWING_OUT }));
    expect(app.prediction()).toMatchObject({ score: 52, complete: true });
});

it('gives a spring game no chance', async () => {
    const app = await launch(createWorld({ games: [aGame({ stage: 'spring' })], firstInnings: [] }));
    expect(app.matchup().analysis.chance).toBeNull();
});
