import { aStarter, aTeam, someInputs } from '../../../test/builders';
import { bandOf } from '../band';
import { scoreGame } from '../score';

const topFactor = (key, inputs) => scoreGame(someInputs(inputs)).factors.find((one) => one.key === key && one.half === 'top');

describe('the score', () => {
    it('is 52 for two typical halves', () => {
        expect(scoreGame(someInputs()).score).toBe(52);
    });

    it('multiplies two halves that each add up six factors', () => {
        const { halves, score } = scoreGame(
            someInputs({
                awayStarter: aStarter({ era: 1.78, whip: 0.85 }),
                homeStarter: aStarter({ era: 1.99, whip: 0.81, hand: 'L' }),
                awayTeam: aTeam({ opsVsL: 0.64, firstInningRate: 0.24 }),
                homeTeam: aTeam({ opsVsR: 0.735, firstInningRate: 0.31 }),
                runFactor: 102,
                wind: { speedKph: 19, fieldAngle: 180 },
            })
        );
        expect([halves.top.noRun, halves.bottom.noRun, score]).toEqual([expect.closeTo(0.8682, 6), expect.closeTo(0.8049, 6), 70]);
    });

    it.each([
        ['era', { homeStarter: aStarter({ era: 5.2 }) }, -0.02],
        ['whip', { homeStarter: aStarter({ whip: 1 }) }, 0.03],
        ['ops', { awayTeam: aTeam({ opsVsR: 0.82 }) }, -0.03],
        ['firstInningRate', { awayTeam: aTeam({ firstInningRate: 0.17 }) }, 0.05],
        ['runFactor', { runFactor: 125 }, -0.05],
    ])('weighs %s in the top half, where the away club faces the home starter', (key, inputs, effect) => {
        expect(topFactor(key, inputs).effect).toBeCloseTo(effect, 9);
    });

    it('holds a half at 40%', () => {
        const { top } = scoreGame(someInputs({ homeStarter: aStarter({ era: 24.2 }) })).halves;
        expect(top).toEqual({ sum: expect.closeTo(0.32, 9), noRun: 0.4 });
    });

    it('holds a half at 90%', () => {
        const { top } = scoreGame(someInputs({ homeStarter: aStarter({ era: 0, whip: 0.2 }) })).halves;
        expect(top).toEqual({ sum: expect.closeTo(0.914, 9), noRun: 0.9 });
    });
});

describe('the wind term', () => {
    it.each([
        ['out at 16 km/h', 0, 16, -0.02],
        ['in at 16 km/h', 180, 16, 0.02],
        ['out just under 16 km/h', 0, 15.9, 0],
        ['in just under 16 km/h', 180, 15.9, 0],
        ['across in a gale', 90, 60, 0],
    ])('blowing %s', (_name, fieldAngle, speedKph, effect) => {
        expect(topFactor('windOutKph', { wind: { fieldAngle, speedKph } }).effect).toBe(effect);
    });
});

describe('league averages', () => {
    it('stand in for a starter one out short of 10 innings', () => {
        expect(topFactor('era', { homeStarter: aStarter({ era: 1, inningsPitched: 29 / 3 }) }).value).toBe(4.2);
    });

    it('give way at 10 innings', () => {
        expect(topFactor('era', { homeStarter: aStarter({ era: 1, inningsPitched: 10 }) }).value).toBe(1);
    });

    it.each([
        ['ops', 0.72],
        ['firstInningRate', 0.27],
    ])('stand in for the %s of a club with 9 games', (key, value) => {
        expect(topFactor(key, { awayTeam: aTeam({ gamesPlayed: 9, opsVsR: 0.9, firstInningRate: 1 }) }).value).toBe(value);
    });

    it('give way at 10 games', () => {
        expect(topFactor('ops', { awayTeam: aTeam({ gamesPlayed: 10, opsVsR: 0.9 }) }).value).toBe(0.9);
    });

    it('stand in for a club with no at-bats against that hand', () => {
        expect(topFactor('ops', { awayTeam: aTeam({ opsVsR: null, opsVsL: 0.9 }) }).value).toBe(0.72);
    });
});

it('takes the OPS against right-handers when there is no starter', () => {
    expect(topFactor('ops', { homeStarter: null, awayTeam: aTeam({ opsVsL: 0.6, opsVsR: 0.8 }) }).value).toBe(0.8);
});

it.each([
    [66, 'strong'],
    [65, 'neutral'],
    [40, 'neutral'],
    [39, 'fade'],
])('puts a score of %i in the %s band', (score, band) => {
    expect(bandOf(score)).toBe(band);
});
