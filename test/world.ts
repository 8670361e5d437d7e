// A phone and a made-up league for one test. Change `facts` and the feeds answer with the change.
import { createStandInFeeds } from '../dev/standIns/standInFeeds';
import { createStandInPhone } from '../dev/standIns/standInPhone';
import { TEAMS } from '../src/domain/teams';
import { createStore } from '../src/state/createStore';
import { restoreApp, resumeApp } from '../src/state/lifecycle';
import { selectMatchups } from '../src/state/slate/slateSelectors';
import { selectWagers } from '../src/state/wagers/ledgerSelectors';
import { aGame, aPitcher, AVERAGE_BATTING, AVERAGE_PITCHING, MORNING, TODAY } from './builders';

// Earned runs and hits in 90 innings that give these scores when both starters have them. For 70: an ERA of 1.00 adds .064
// and a WHIP of 0.78 adds .052, and .836 × .836 is .699.
const LINES_BY_SCORE = { 72: [10, 30], 70: [10, 40], 68: [10, 51], 66: [10, 60], 38: [70, 130] };

/** The starters that make a game score this. */
export function scoring(score: keyof typeof LINES_BY_SCORE) {
    return { awayPitcherId: score, homePitcherId: score };
}

const PITCHERS = [
    aPitcher(),
    aPitcher({ playerId: 2, name: 'Ben Baker', lastName: 'Baker', hand: 'L' }),
    ...Object.entries(LINES_BY_SCORE).map(([score, [earnedRuns, hits]]) =>
        aPitcher({ playerId: Number(score), name: 'Cy Cole', lastName: 'Cole', line: { ...AVERAGE_PITCHING, earnedRuns, hits } })
    ),
];

// Every club has played 100 games, and scored in the first inning of 27.
const FIRST_INNINGS = Array.from({ length: 1500 }, (_, index) => {
    const runs = index < 27 * 15 ? 1 : 0;
    return {
        gamePk: 1000 + index,
        date: '2026-05-15',
        teamIds: { away: TEAMS[index % 15].teamId, home: TEAMS[15 + (index % 15)].teamId },
        starterIds: { away: null, home: null },
        runs: { away: runs, home: runs },
    };
});

function leagueOf(facts) {
    return {
        games: () => facts.games,
        pitchersBefore: () => facts.pitchers,
        pitchersLastSeason: () => PITCHERS,
        teamBatting: () => TEAMS.map(({ teamId }) => ({ teamId, ...facts.ops, line: AVERAGE_BATTING })),
        firstInnings: () => facts.firstInnings,
        forecast: ({ park, hour }) => ({ venueId: park.venueId, observedAt: hour, tempC: 22, ...facts.wind }),
        calendar: () => facts.calendar,
    };
}

/** `pro` and `wagers` are stored in the released formats, as an earlier launch would have left them. */
export function createWorld({ at = MORNING, pro = false, wagers = [], ...changes } = {}) {
    const facts = {
        games: [aGame()],
        pitchers: PITCHERS,
        ops: { opsVsL: 0.72, opsVsR: 0.72 },
        firstInnings: FIRST_INNINGS,
        wind: { windSpeedKph: 0, windFromDeg: 60 },
        calendar: { springStart: null, openingDay: null },
        ...changes,
    };
    let moment = at;
    const phone = createStandInPhone(() => new Date(moment));
    const { stats, weather } = createStandInFeeds(leagueOf(facts), phone.network);
    const feeds = [stats, weather].flatMap((provider) => Object.keys(provider).map((name) => [name, jest.spyOn(provider, name)]));
    const services = { ...phone, stats, weather };

    if (pro) {
        phone.billing.subscribe('monthly');
        phone.secureStorage.setItem('entitlement.1', JSON.stringify(phone.billing.entitlement));
    }
    if (wagers.length > 0) phone.storage.setItem('wagers/1', JSON.stringify({ version: 1, wagers }));

    return {
        ...services,
        facts,
        /** A spy for each feed call, by name. */
        feed: Object.fromEntries(feeds),
        setClock: (next: string) => (moment = next),
        /** The feed calls made since this was last asked. */
        takeRequests() {
            const names = feeds.flatMap(([name, spy]) => spy.mock.calls.map(() => name));
            feeds.forEach(([, spy]) => spy.mockClear());
            return names;
        },
    };
}

/** Starts the app's store on the world's phone, and sends nothing yet. */
export async function openStore(world) {
    const store = createStore(world);
    await store.dispatch(restoreApp());
    return {
        ...store,
        matchup: (day = TODAY) => selectMatchups(store.getState(), day)?.[0],
        prediction: (day = TODAY) => selectMatchups(store.getState(), day)?.[0].analysis?.prediction,
        wagers: () => selectWagers(store.getState()),
    };
}

/** A whole launch, without screens. */
export async function launch(world) {
    const app = await openStore(world);
    await app.dispatch(resumeApp());
    return app;
}

export const never = () => new Promise(() => {});
