import { aGame, final, live } from '../../../test/builders';
import { firstInningOuts, firstInningResult, needsLiveRefresh } from '../firstInning';

it.each([
    ['before the start', {}, 0],
    ['with two out in the top', live('top', 2), 2],
    ['between the halves', live('middle', 3), 3],
    ['with one out in the bottom', live('bottom', 1), 4],
    ['at the end of the first', live('end', 3), 6],
    ['in the second', live('top', 0, 0, 0, 2), 6],
])('counts the outs %s', (_name, state, outs) => {
    expect(firstInningOuts(aGame(state))).toBe(outs);
});

describe('the result', () => {
    it.each([
        ['at 0–0 between the halves', live('middle', 3, 0, 0)],
        ['at 0–0 in the bottom', live('bottom', 2, 0, 0)],
        ['for a final game with no linescore', final(null, null)],
        ['for a postponed game', { status: 'postponed' }],
    ])('is open %s', (_name, state) => {
        expect(firstInningResult(aGame(state))).toBeNull();
    });

    it('is a run as soon as one scores', () => {
        expect(firstInningResult(aGame(live('top', 0, 1)))).toBe('runScored');
    });

    it('is no run with the sixth out', () => {
        expect(firstInningResult(aGame(live('bottom', 3, 0, 0)))).toBe('noRun');
    });
});

describe('the live refresh', () => {
    const pastTheStart = new Date('2026-06-19T23:15:00Z');

    it.each([
        ['a game past its set start', {}],
        ['a first inning under way', live('bottom', 1, 2)],
    ])('runs for %s', (_name, state) => {
        expect(needsLiveRefresh(aGame(state), pastTheStart)).toBe(true);
    });

    it.each([
        ['a game still to come', { startTime: '2026-06-20T02:10:00Z' }],
        ['a delayed start', { interruption: 'delayed' }],
        ['a start time that is not set', { startTimeSet: false }],
        ['a game suspended in the first', { ...live('top', 1), interruption: 'suspended' }],
        ['the second inning', live('top', 0, 0, 0, 2)],
        ['a final game', final(0, 0)],
    ])('rests for %s', (_name, state) => {
        expect(needsLiveRefresh(aGame(state), pastTheStart)).toBe(false);
    });
});
