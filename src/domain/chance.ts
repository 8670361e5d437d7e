// The chance: a small logistic model whose output, unlike the score, can be read as a probability. See docs/score.md.
import { NEUTRAL_RUN_FACTOR } from './parks';
import { NO_PITCHING, type PitchingLine } from './pitchers';
import { BATTING_SIDE, type Half, PITCHING_SIDE, type Sides } from './sides';
import { type BattingLine, timesOnBase, timesUp } from './teamSplits';
import { type Wind, windOutKph } from './wind';

/** The part of a game's inputs that the chance reads: raw counts, however few. */
export interface ChanceInputs {
    starters: Sides<{ line: PitchingLine } | null>;
    teams: Sides<{ line: BattingLine }>;
    runFactor: number;
    weather: { tempC: number } | null;
    wind: Wind | null;
}

export interface LastSeason {
    starters: Sides<PitchingLine>;
    teams: Sides<BattingLine>;
}

/** A rate that the model weighs. `prior` is how many league-average trials are mixed in, so that a small sample says little. */
interface Rate<Line> {
    events: (line: Line) => number;
    trials: (line: Line) => number;
    league: number;
    prior: number;
    weight: number;
}

const LAST_SEASON_WEIGHT = 0.3;
const INTERCEPT = { top: 0.996, bottom: 0.776 };
const PARK_WEIGHT = -0.0065;
const NEUTRAL_TEMP_C = 22;
const TEMPERATURE_WEIGHT = -0.0077;
const WIND_OUT_WEIGHT = -0.0017;

const battersFaced = (line: PitchingLine): number => line.battersFaced;

const STARTER_RATES: Rate<PitchingLine>[] = [
    { events: (line) => line.strikeouts, trials: battersFaced, league: 0.22, prior: 100, weight: 2.9 },
    { events: (line) => line.walks, trials: battersFaced, league: 0.078, prior: 300, weight: -3.8 },
    { events: (line) => line.homeRuns, trials: battersFaced, league: 0.033, prior: 800, weight: -15.1 },
    { events: (line) => line.hits, trials: battersFaced, league: 0.224, prior: 800, weight: -2.7 },
];

const BATTING_RATES: Rate<BattingLine>[] = [
    { events: timesOnBase, trials: timesUp, league: 0.316, prior: 1500, weight: -2.6 },
    { events: (line) => line.totalBases, trials: (line) => line.atBats, league: 0.404, prior: 1500, weight: -2.6 },
];

function weigh<Line>(rates: Rate<Line>[], thisSeason: Line, lastSeason: Line): number {
    const blended = (count: (line: Line) => number): number => count(thisSeason) + LAST_SEASON_WEIGHT * count(lastSeason);
    return rates.reduce((total, { events, trials, league, prior, weight }) => {
        const excess = (blended(events) - league * blended(trials)) / (blended(trials) + prior);
        return total + weight * excess;
    }, 0);
}

function halfChance(inputs: ChanceInputs, lastSeason: LastSeason, half: Half): number {
    const pitching = PITCHING_SIDE[half];
    const batting = BATTING_SIDE[half];
    const logOdds =
        INTERCEPT[half] +
        weigh(STARTER_RATES, inputs.starters[pitching]?.line ?? NO_PITCHING, lastSeason.starters[pitching]) +
        weigh(BATTING_RATES, inputs.teams[batting].line, lastSeason.teams[batting]) +
        PARK_WEIGHT * (inputs.runFactor - NEUTRAL_RUN_FACTOR) +
        TEMPERATURE_WEIGHT * ((inputs.weather?.tempC ?? NEUTRAL_TEMP_C) - NEUTRAL_TEMP_C) +
        WIND_OUT_WEIGHT * windOutKph(inputs.wind);
    return 1 / (1 + Math.exp(-logOdds));
}

/** How often a game like this one has no run in the first, from 0 to 1. */
export function chanceOf(inputs: ChanceInputs, lastSeason: LastSeason): number {
    return halfChance(inputs, lastSeason, 'top') * halfChance(inputs, lastSeason, 'bottom');
}
