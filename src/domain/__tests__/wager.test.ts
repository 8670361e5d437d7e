import { aGame, aWager, final, live, MORNING } from '../../../test/builders';
import { profitOf, statusFromGame } from '../wager';
import { applyTerms } from '../wagerTerms';

it.each([
    ['won', -120, 10, 8.33],
    ['won', 105, 12.5, 13.13],
    ['won', -135, 1080, 800],
    ['lost', -120, 12.5, -12.5],
    ['void', -120, 10, 0],
    ['pending', -120, 10, null],
])('a wager %s at %d for %d makes %p', (status, oddsAmerican, stake, profit) => {
    expect(profitOf({ status, oddsAmerican, stake })).toBe(profit);
});

it.each([
    ['a final 0–0 first', final(0, 0), 'won', 'lost'],
    ['a final 0–1 first', final(0, 1), 'lost', 'won'],
    ['a postponed game', { status: 'postponed' }, 'void', 'void'],
    ['a cancelled game', { status: 'postponed', interruption: 'cancelled' }, 'void', 'void'],
    ['a decided first in a live game', live('top', 0, 0, 0, 3), 'pending', 'pending'],
    ['a game suspended in the fifth', { ...live('top', 0, 0, 0, 5), interruption: 'suspended' }, 'pending', 'pending'],
    ['a delayed start', { interruption: 'delayed' }, 'pending', 'pending'],
    ['a final game with no linescore', final(null, null), 'pending', 'pending'],
])('settles NRFI and YRFI on %s', (_name, state, nrfi, yrfi) => {
    expect(['NRFI', 'YRFI'].map((pick) => statusFromGame(pick, aGame(state)))).toEqual([nrfi, yrfi]);
});

describe('editing a wager that won', () => {
    const edited = (terms, wager = {}) =>
        applyTerms(
            aWager({ status: 'won', ...wager }),
            { pick: 'NRFI', oddsAmerican: -120, stake: 10, note: '', override: null, ...terms },
            new Date(MORNING)
        );

    it('works its profit out again', () => {
        expect(edited({ stake: 60 }).profit).toBe(50);
    });

    it('makes it a loss when the pick is turned round', () => {
        expect(edited({ pick: 'YRFI' })).toMatchObject({ status: 'lost', profit: -10 });
    });

    it('takes a status set by hand', () => {
        expect(edited({ override: 'void' })).toMatchObject({ status: 'void', overridden: true, profit: 0 });
    });

    it('makes it pending when a status set by hand is handed back', () => {
        expect(edited({}, { overridden: true })).toMatchObject({ status: 'pending', overridden: false, profit: null });
    });
});
