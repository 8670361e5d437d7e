import { NO_PITCHING, pitchingRates } from '../pitchers';

it('gives 5 earned runs in 2 outs an ERA of 67.50', () => {
    expect(pitchingRates({ ...NO_PITCHING, outs: 2, earnedRuns: 5 }).era).toBe(67.5);
});

it('rounds a WHIP of exactly 1.005 up', () => {
    expect(pitchingRates({ ...NO_PITCHING, outs: 600, hits: 151, walks: 50 }).whip).toBe(1.01);
});

it('has no rates without an out', () => {
    expect(pitchingRates({ ...NO_PITCHING, earnedRuns: 3 })).toEqual({ era: null, whip: null, inningsPitched: 0 });
});
