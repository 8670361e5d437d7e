import { array, assert, integer, property } from 'fast-check';
import { aWager, SEEDED, TODAY } from '../../../test/builders';
import { inPeriodAndPick } from '../wagerFilter';
import { summarize } from '../wagerSummary';

const NEWEST_FIRST = [
    aWager({ status: 'pending', stake: 500 }),
    aWager({ status: 'won', stake: 20, profit: 22 }),
    aWager({ status: 'void', stake: 500, profit: 0 }),
    aWager({ status: 'lost', stake: 10, profit: -10 }),
];

it('leaves void and pending wagers out of the win rate and ROI', () => {
    expect(summarize(NEWEST_FIRST)).toMatchObject({ winRate: 0.5, roi: 0.4 });
});

it('counts every wager by its status', () => {
    expect(summarize(NEWEST_FIRST)).toMatchObject({ count: 4, byStatus: { pending: 1, won: 1, void: 1, lost: 1 } });
});

it('runs the profit from the oldest wager', () => {
    expect(summarize(NEWEST_FIRST).runningProfit).toEqual([0, -10, 12]);
});

it('has no rates until a wager is decided', () => {
    expect(summarize([aWager()])).toMatchObject({ netProfit: 0, winRate: null, roi: null });
});

it('totals any wins and losses to the exact cent', () => {
    const totalsExactly = (cents) => {
        const wagers = cents.map((amount) => aWager({ status: amount < 0 ? 'lost' : 'won', profit: amount / 100 }));
        expect(summarize(wagers).netProfit).toBe(cents.reduce((total, amount) => total + amount, 0) / 100);
    };
    assert(property(array(integer({ min: -10_000_000, max: 10_000_000 }), { maxLength: 200 }), totalsExactly), SEEDED);
});

it.each([
    ['today', 1],
    ['yesterday', 2],
    ['season', 4],
    ['all', 5],
])('filters the period "%s" by the game’s date', (period, count) => {
    const wagers = [TODAY, '2026-06-18', '2026-06-18', '2026-04-01', '2025-06-19'].map((gameDate) => aWager({ gameDate }));
    expect(inPeriodAndPick(wagers, period, 'all', TODAY)).toHaveLength(count);
});
