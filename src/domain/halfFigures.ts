import { NEUTRAL_RUN_FACTOR } from './parks';
import type { Hand, PitcherStats } from './pitchers';
import { BATTING_SIDE, type Half, PITCHING_SIDE, type Sides } from './sides';
import { opsAgainst, type TeamSplits } from './teamSplits';
import { type Wind, windOutKph } from './wind';

type StarterFigures = Pick<PitcherStats, 'hand' | 'era' | 'whip' | 'inningsPitched'>;
type TeamFigures = Pick<TeamSplits, 'opsVsL' | 'opsVsR' | 'gamesPlayed' | 'firstInningRate'>;

/** The part of a game's inputs that the score reads. */
export interface ScoreInputs {
    starters: Sides<StarterFigures | null>;
    teams: Sides<TeamFigures>;
    runFactor: number;
    wind: Wind | null;
}

/** The six figures that one half-inning is scored from. */
export interface HalfFigures {
    era: number;
    whip: number;
    ops: number;
    firstInningRate: number;
    runFactor: number;
    windOutKph: number;
}

/** What the formula centers on, and so what stands in for a figure that is missing or rests on too little play. */
export const LEAGUE_AVERAGE: HalfFigures = {
    era: 4.2,
    whip: 1.3,
    ops: 0.72,
    firstInningRate: 0.27,
    runFactor: NEUTRAL_RUN_FACTOR,
    windOutKph: 0,
};

export const MIN_INNINGS = 10;

// After one game a club's rate is 0 or 1, which alone would move a half by up to 36 points.
export const MIN_GAMES = 10;

export function hasEnoughInnings(starter: StarterFigures): boolean {
    return starter.inningsPitched >= MIN_INNINGS;
}

export function hasTooFewGames({ gamesPlayed }: TeamFigures): boolean {
    return gamesPlayed !== null && gamesPlayed < MIN_GAMES;
}

/** Most starters throw right-handed, so an unknown one is taken to. */
export function handFaced(starter: StarterFigures | null): Hand {
    return starter?.hand ?? 'R';
}

export function halfFigures(inputs: ScoreInputs, half: Half): HalfFigures {
    const starter = inputs.starters[PITCHING_SIDE[half]];
    const team = inputs.teams[BATTING_SIDE[half]];
    const provenStarter = starter && hasEnoughInnings(starter) ? starter : null;
    const provenTeam = hasTooFewGames(team) ? null : team;
    return {
        era: provenStarter?.era ?? LEAGUE_AVERAGE.era,
        whip: provenStarter?.whip ?? LEAGUE_AVERAGE.whip,
        ops: (provenTeam && opsAgainst(handFaced(starter), provenTeam)) ?? LEAGUE_AVERAGE.ops,
        firstInningRate: provenTeam?.firstInningRate ?? LEAGUE_AVERAGE.firstInningRate,
        runFactor: inputs.runFactor,
        windOutKph: windOutKph(inputs.wind),
    };
}
