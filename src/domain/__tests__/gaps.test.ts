import { aStarter, aTeam, someInputs, TODAY } from '../../../test/builders';
import { gapsOf } from '../gaps';

it('finds no gap in a game that lacks only its weather', () => {
    expect(gapsOf(someInputs({ weather: null }), TODAY)).toEqual([]);
});

it.each([
    [
        'a starter who is not named',
        { starterIds: { away: 1, home: null }, homeStarter: null },
        { kind: 'starterUnannounced', side: 'home' },
    ],
    ['a named starter without stats', { homeStarter: null }, { kind: 'starterNotLoaded', side: 'home' }],
    ['a starter under 10 innings', { awayStarter: aStarter({ inningsPitched: 9 }) }, { kind: 'starterFewInnings', side: 'away' }],
    ['a club under 10 games', { awayTeam: aTeam({ gamesPlayed: 9 }) }, { kind: 'teamFewGames', side: 'away' }],
    ['team batting that failed', { battingLoaded: false }, { kind: 'battingNotLoaded' }],
    ['a club left out of team batting', { homeTeam: aTeam({ opsVsL: null, opsVsR: null }) }, { kind: 'battingNotLoaded' }],
    ['first innings that failed', { homeTeam: aTeam({ gamesPlayed: null }) }, { kind: 'firstInningsNotLoaded' }],
    [
        'stats from before the morning',
        { homeTeam: aTeam({ fetchedAt: '2026-06-19T09:00:00Z' }) },
        { kind: 'oldStats', statsDay: '2026-06-18' },
    ],
])('names %s', (_name, inputs, gap) => {
    expect(gapsOf(someInputs(inputs), TODAY)).toEqual([gap]);
});
