import { assert, integer, oneof, property } from 'fast-check';
import { SEEDED } from '../../../test/builders';
import { breakEvenRate, fairOdds, judgePrice } from '../fairPrice';
import { americanFromDecimal, decimalFromAmerican } from '../odds';

const anyPrice = oneof(integer({ min: -20_000, max: -101 }), integer({ min: 100, max: 20_000 }));

it.each([
    [1.83, -120],
    [1.74, -135],
    [2, 100],
    [2.05, 105],
])('takes decimal odds of %d as %d', (decimal, american) => {
    expect(americanFromDecimal(decimal)).toBe(american);
});

it('turns any American price into decimal and back unchanged', () => {
    assert(
        property(anyPrice, (price) => expect(americanFromDecimal(decimalFromAmerican(price))).toBe(price)),
        SEEDED
    );
});

it('finds any price fair at its own break-even rate', () => {
    assert(
        property(anyPrice, (price) => expect(fairOdds('NRFI', breakEvenRate(price))).toBe(price)),
        SEEDED
    );
});

it('prices a 60% chance at −150 and +150', () => {
    expect([fairOdds('NRFI', 0.6), fairOdds('YRFI', 0.6)]).toEqual([-150, 150]);
});

it.each([
    [-175, 'NRFI', 0.6, 'worse'],
    [-150, 'NRFI', 0.58, 'close'],
    [-150, 'NRFI', 0.62, 'close'],
    [-150, 'NRFI', 0.621, 'better'],
    [175, 'YRFI', 0.6, 'better'],
    [120, 'YRFI', 0.6, 'worse'],
])('judges %d on %s at a no-run chance of %d: %s', (price, pick, chance, verdict) => {
    expect(judgePrice(price, pick, chance)).toBe(verdict);
});
