import type { Game } from './game';
import { type Gap, gapsOf } from './gaps';
import type { KeptInputs } from './keptInputs';
import type { Day } from './leagueDay';
import { type GameScore, scoreGame } from './score';

export interface Prediction extends GameScore {
    gamePk: number;
    complete: boolean;
    /** Why it is not complete. Missing weather is no gap. */
    gaps: Gap[];
    computedAt: string;
}

/** `morning` is the day whose stats a complete score must have. */
export function predict(game: Game, { inputs, keptAt }: KeptInputs, morning: Day): Prediction {
    const gaps = gapsOf(inputs, morning);
    return { gamePk: game.gamePk, ...scoreGame(inputs), complete: gaps.length === 0, gaps, computedAt: keptAt };
}
