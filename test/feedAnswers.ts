// Small made-up answers in the shapes that the two services send.
import { CLUB, FIRST_PITCH, TODAY, VENUE } from './builders';

export function aListing(changes = {}) {
    return {
        gamePk: 1,
        gameType: 'R',
        gameDate: FIRST_PITCH,
        status: { codedGameState: 'S', detailedState: 'Scheduled', statusCode: 'S', startTimeTBD: false },
        teams: {
            away: { team: { id: CLUB.PIT, name: 'Pittsburgh Pirates' }, probablePitcher: { id: 1, fullName: 'Abe Archer' } },
            home: { team: { id: CLUB.DET, name: 'Detroit Tigers' }, probablePitcher: { id: 2, fullName: 'Ben Baker' } },
        },
        venue: { id: VENUE.neutral, name: 'Comerica Park' },
        weather: {},
        linescore: { innings: [] },
        doubleHeader: 'N',
        gameNumber: 1,
        ...changes,
    };
}

export function aFinalListing(away, home, changes = {}) {
    return aListing({
        status: { codedGameState: 'F' },
        linescore: { innings: [{ away: { runs: away }, home: { runs: home } }] },
        ...changes,
    });
}

export const aSchedule = (games, date = TODAY) => ({ dates: [{ date, games }] });

export function anOuting(date, changes = {}) {
    const stat = { outs: 18, earnedRuns: 2, hits: 5, baseOnBalls: 1, strikeOuts: 7, homeRuns: 1, battersFaced: 24, ...changes };
    return { date, gameType: 'R', stat };
}

export function aPerson(splits, changes = {}) {
    return { id: 1, fullName: 'Abe Archer', useLastName: 'Archer', pitchHand: { code: 'R' }, stats: [{ splits }], ...changes };
}

export function aTeamSplit(id, code, ops) {
    return {
        team: { id },
        split: { code },
        stat: { ops, atBats: 100, hits: 25, baseOnBalls: 9, hitByPitch: 1, sacFlies: 2, totalBases: 40 },
    };
}

/** Three hours around first pitch. The wind at 23:00 is 20 km/h from 330°, straight out at the neutral park. */
export function aForecast(hourly = {}) {
    const time = ['22', '23', '24'].map((hour) => Date.parse(`${TODAY}T${hour}:00:00Z`) / 1000);
    return {
        hourly: { time, temperature_2m: [25, 24, 23], wind_speed_10m: [5, 20, 8], wind_direction_10m: [10, 330, 50], ...hourly },
        current: { time: Date.parse(`${TODAY}T14:00:00Z`) / 1000, temperature_2m: 18, wind_speed_10m: 3, wind_direction_10m: 90 },
    };
}

export function requestName({ pathname, searchParams }) {
    if (pathname.endsWith('/forecast')) return 'weather';
    if (pathname.endsWith('/people')) return searchParams.get('hydrate').includes('gameLog') ? 'starters' : 'startersLastSeason';
    if (pathname.endsWith('/teams/stats')) return searchParams.has('sitCodes') ? 'teamBatting' : 'teamsLastSeason';
    return searchParams.has('gameTypes') ? `firstInnings ${searchParams.get('startDate')}` : 'slate';
}

/**
 * A whole day with one game. Each half is .72 + .024 (3.00 ERA) + .03 (1.00 WHIP) + .006 (.700 OPS) + .035 (a run in 2 of 10
 * games) − .02 (wind out) = .795, so the score is 63.
 */
export function answerForADay(url) {
    const name = requestName(url);
    const outings = [anOuting('2026-06-01'), anOuting('2026-06-07')];
    if (name === 'slate') return aSchedule([aListing()]);
    if (name === 'weather') return aForecast();
    if (name.startsWith('starters')) return { people: [aPerson(outings), aPerson(outings, { id: 2 })] };
    if (name.startsWith('team')) return { stats: [{ splits: [CLUB.PIT, CLUB.DET].map((id) => aTeamSplit(id, 'vr', '.700')) }] };
    const played = [1, 1, 0, 0, 0, 0, 0, 0, 0, 0].map((runs, index) => aFinalListing(runs, runs, { gamePk: 100 + index }));
    return name.endsWith('06-01') ? aSchedule(played, '2026-06-10') : { dates: [] };
}
