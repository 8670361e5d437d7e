import { type Band, bandOf } from './band';
import { type HalfFigures, halfFigures, LEAGUE_AVERAGE, type ScoreInputs } from './halfFigures';
import { roundHalfUp } from './rounding';
import { type Half, HALVES, type Halves } from './sides';

export type FactorKey = keyof HalfFigures;

export interface Factor {
    key: FactorKey;
    half: Half;
    value: number;
    /** What it adds to the half's no-run figure, where 0.02 is two points. */
    effect: number;
}

interface HalfScore {
    /** The typical half plus every factor's effect. */
    sum: number;
    /** The sum, held between the floor and the ceiling. */
    noRun: number;
}

export interface GameScore {
    score: number;
    band: Band;
    factors: Factor[];
    halves: Halves<HalfScore>;
}

export const FACTOR_KEYS: readonly FactorKey[] = ['era', 'whip', 'ops', 'firstInningRate', 'runFactor', 'windOutKph'];

export const TYPICAL_HALF = 0.72;
export const HALF_FLOOR = 0.4;
export const HALF_CEILING = 0.9;

export const WIND_COUNTS_FROM_KPH = 16;
const WIND_EFFECT = 0.02;

/** What a half loses for each unit that a figure is above the league's average. */
const WEIGHTS = { era: 0.02, whip: 0.1, ops: 0.3, firstInningRate: 0.5, runFactor: 0.002 };

function windEffect(outKph: number): number {
    if (outKph >= WIND_COUNTS_FROM_KPH) return -WIND_EFFECT;
    if (outKph <= -WIND_COUNTS_FROM_KPH) return WIND_EFFECT;
    return 0;
}

function effectOf(key: FactorKey, value: number): number {
    return key === 'windOutKph' ? windEffect(value) : WEIGHTS[key] * (LEAGUE_AVERAGE[key] - value);
}

function factorsOf(inputs: ScoreInputs, half: Half): Factor[] {
    const figures = halfFigures(inputs, half);
    return FACTOR_KEYS.map((key) => ({ key, half, value: figures[key], effect: effectOf(key, figures[key]) }));
}

function scoreHalf(factors: Factor[], half: Half): HalfScore {
    const sum = factors.filter((factor) => factor.half === half).reduce((total, { effect }) => total + effect, TYPICAL_HALF);
    return { sum, noRun: Math.min(Math.max(sum, HALF_FLOOR), HALF_CEILING) };
}

export function scoreGame(inputs: ScoreInputs): GameScore {
    const factors = HALVES.flatMap((half) => factorsOf(inputs, half));
    const halves = { top: scoreHalf(factors, 'top'), bottom: scoreHalf(factors, 'bottom') };
    const score = roundHalfUp(halves.top.noRun * halves.bottom.noRun * 100);
    return { score, band: bandOf(score), factors, halves };
}
