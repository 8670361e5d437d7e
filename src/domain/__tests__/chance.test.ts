import { chanceOf } from '../chance';
import { NO_PITCHING } from '../pitchers';
import { NO_BATTING } from '../teamSplits';

const both = (value) => ({ away: value, home: value });

function chance({ pitching = NO_PITCHING, lastPitching = NO_PITCHING, batting = NO_BATTING, ...rest } = {}) {
    const inputs = {
        starters: both({ line: pitching }),
        teams: both({ line: batting }),
        runFactor: 100,
        weather: null,
        wind: null,
        ...rest,
    };
    return chanceOf(inputs, { starters: both(lastPitching), teams: both(NO_BATTING) });
}

// League rates in all but strikeouts, which are 110 over.
const POWER_ARM = { ...NO_PITCHING, battersFaced: 1000, strikeouts: 330, walks: 78, homeRuns: 33, hits: 224 };

// Each expected chance is 1 / (1 + e^−(0.996 + z)) × 1 / (1 + e^−(0.776 + z)), for the z in the name.
it.each([
    ['nothing known: z = 0', {}, 0.5001],
    ['a run factor of 125: z = −0.1625', { runFactor: 125 }, 0.4522],
    ['32°C: z = −0.077', { weather: { tempC: 32 } }, 0.4775],
    ['20 km/h blowing in: z = 0.034', { wind: { speedKph: 20, fieldAngle: 180 } }, 0.51],
    ['power arms: z = 2.9 × 110 / 1100', { pitching: POWER_ARM }, 0.5828],
    ['power arms last season: z = 2.9 × 33 / 400', { lastPitching: POWER_ARM }, 0.5687],
    [
        'clubs that reach base at .316 and slug .504: z = −2.6 × 150 / 3000',
        { batting: { ...NO_BATTING, atBats: 1500, hits: 474, totalBases: 756 } },
        0.4619,
    ],
])('works out the chance with %s', (_name, inputs, expected) => {
    expect(chance(inputs)).toBeCloseTo(expected, 3);
});
