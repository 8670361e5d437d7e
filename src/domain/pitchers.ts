import type { StarterFirstInnings } from './firstInningRecords';
import { roundHalfUp } from './rounding';

export type Hand = 'L' | 'R';

export interface PitchingLine {
    outs: number;
    earnedRuns: number;
    hits: number;
    walks: number;
    strikeouts: number;
    homeRuns: number;
    battersFaced: number;
}

/** A pitcher as the stats feed gives him, with his counts over some stretch of a season. */
export interface Pitcher {
    playerId: number;
    name: string;
    lastName: string;
    hand: Hand | null;
    line: PitchingLine;
}

interface PitchingRates {
    /** Null until he has made an out, as is `whip`. */
    era: number | null;
    whip: number | null;
    /** In true thirds: 2 outs are 0.667. */
    inningsPitched: number;
}

/** A starter as he stood on the morning of a game. */
export interface PitcherStats extends Pitcher, PitchingRates {
    season: number;
    /** Null when the season's first innings could not be loaded. */
    firstInnings: StarterFirstInnings | null;
    fetchedAt: string;
}

export const NO_PITCHING: PitchingLine = { outs: 0, earnedRuns: 0, hits: 0, walks: 0, strikeouts: 0, homeRuns: 0, battersFaced: 0 };

/** ERA and WHIP are rounded as the league prints them, so that the score can be checked against any box score. */
export function pitchingRates({ outs, earnedRuns, hits, walks }: PitchingLine): PitchingRates {
    const inningsPitched = outs / 3;
    if (outs === 0) return { era: null, whip: null, inningsPitched };
    return {
        era: roundHalfUp((9 * earnedRuns) / inningsPitched, 2),
        whip: roundHalfUp((hits + walks) / inningsPitched, 2),
        inningsPitched,
    };
}
