import { readNote, readOdds, readStake } from '../wagerLimits';

describe('odds', () => {
    it.each([
        ['-100', -100],
        ['+100', 100],
        ['−120', -120],
        ['- 120', -120],
        ['-120.00', -120],
        ['+1,200', 1200],
    ])('reads American %s', (text, value) => {
        expect(readOdds(text, 'american')).toEqual({ value });
    });

    it.each(['+50', '-99', '0', '-', '', 'abc'])('refuses American %p', (text) => {
        expect(readOdds(text, 'american')).toEqual({ problem: 'Odds must be ≤ −100 or ≥ +100' });
    });

    it('refuses a fraction of a point', () => {
        expect(readOdds('-110.5', 'american')).toEqual({ problem: 'American odds must be a whole number' });
    });

    it.each(['1.83', '1,83', '1,833'])('reads decimal %s as −120', (text) => {
        expect(readOdds(text, 'decimal')).toEqual({ value: -120 });
    });

    it.each(['1', '0.5', '-120', ''])('refuses decimal %p', (text) => {
        expect(readOdds(text, 'decimal')).toEqual({ problem: 'Decimal odds must be over 1.00' });
    });
});

describe('a stake', () => {
    it.each([
        ['12.50', 12.5],
        ['12,50', 12.5],
        ['1,000', 1000],
        ['1,080.00', 1080],
        ['1.080,00', 1080],
        ['1 080,00', 1080],
        ['0,125', 0.125],
        ['.5', 0.5],
        ['100000', 100_000],
    ])('of %s is %d', (text, value) => {
        expect(readStake(text)).toEqual({ value });
    });

    it.each([
        ['', 'Stake must be more than 0'],
        ['0', 'Stake must be more than 0'],
        ['-5', 'Stake must be more than 0'],
        ['100000.01', 'Stake must be 100,000 or less'],
        ['1,2,3', 'Stake must be a number'],
        ['Infinity', 'Stake must be a number'],
        ['1.000', 'Write the stake as 1000 or as 1.00'],
    ])('of %p is refused', (text, problem) => {
        expect(readStake(text)).toEqual({ problem });
    });

    it('of 1.000 is a thousand where the decimal mark is known to be a comma', () => {
        expect(readStake('1.000', ',')).toEqual({ value: 1000 });
    });
});

describe('a note', () => {
    it('can have 200 characters', () => {
        expect(readNote('x'.repeat(200)).value).toHaveLength(200);
    });

    it('cannot have 201', () => {
        expect(readNote('x'.repeat(201))).toEqual({ problem: 'Note must be 200 characters or fewer' });
    });
});
