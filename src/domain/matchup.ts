import { chanceOf, type LastSeason } from './chance';
import { type Game, isResumption, starterIdsOf } from './game';
import type { GameInputs } from './gameInputs';
import { hasStatsOf } from './gaps';
import { hasTooFewGames } from './halfFigures';
import type { KeptInputs } from './keptInputs';
import type { Day } from './leagueDay';
import { NO_PITCHING, type Pitcher, type PitchingLine } from './pitchers';
import { predict, type Prediction } from './prediction';
import { bySide, SIDES, type Sides } from './sides';
import { NO_BATTING, type TeamTotals } from './teamSplits';

/** All that the app says of one game's first inning before it is played. */
export interface Analysis {
    inputs: GameInputs;
    prediction: Prediction;
    /** Null rather than a poorer figure, when anything that it needs is missing. */
    chance: number | null;
    /** Null for a starter whose last season is not loaded. */
    startersLastSeason: Sides<PitchingLine | null>;
    newStarter: boolean;
    takenAfterFirstPitch: boolean;
}

export interface Matchup {
    game: Game;
    /** Null until the game's first answers are in, and always for a resumed game. */
    analysis: Analysis | null;
}

export interface ScoredMatchup extends Matchup {
    analysis: Analysis;
}

/** The two last-season answers. One that is not loaded is null. */
export interface LastSeasonAnswers {
    pitchers: Pitcher[] | null;
    teams: TeamTotals[] | null;
}

/** The model was fitted on games that count, and says nothing of spring line-ups or All-Stars. */
export function canHaveChance({ stage }: Game): boolean {
    return stage === 'regular' || stage === 'postseason';
}

function lastSeasonLine(playerId: number | null, { pitchers }: LastSeasonAnswers): PitchingLine | null {
    if (playerId === null) return NO_PITCHING;
    return pitchers?.find((pitcher) => pitcher.playerId === playerId)?.line ?? null;
}

function lastSeasonOf(
    inputs: GameInputs,
    { away, home }: Sides<PitchingLine | null>,
    teams: TeamTotals[] | null
): LastSeason | null {
    if (!away || !home || !teams) return null;
    return {
        starters: { away, home },
        teams: bySide((side) => teams.find(({ teamId }) => teamId === inputs.teams[side].teamId)?.line ?? NO_BATTING),
    };
}

function analyse(game: Game, kept: KeptInputs, answers: LastSeasonAnswers, today: Day): Analysis {
    const { inputs } = kept;
    // A game on a day ahead can have nothing newer than this morning's stats.
    const morning = game.date < today ? game.date : today;
    const startersLastSeason = bySide((side) => lastSeasonLine(inputs.starterIds[side], answers));
    const lastSeason = lastSeasonOf(inputs, startersLastSeason, answers.teams);
    return {
        inputs,
        prediction: predict(game, kept, morning),
        chance: lastSeason && canHaveChance(game) && hasStatsOf(morning, inputs) ? chanceOf(inputs, lastSeason) : null,
        startersLastSeason,
        newStarter: kept.starterChanged && game.status === 'scheduled',
        takenAfterFirstPitch: kept.takenAfterFirstPitch,
    };
}

/** True between the schedule naming another starter and his stats coming in, when the kept score is another man's. */
function awaitsStarter(game: Game, { inputs, frozen }: KeptInputs): boolean {
    if (frozen || game.status === 'postponed') return false;
    return SIDES.some((side) => inputs.starterIds[side] !== starterIdsOf(game)[side]);
}

export function matchupOf(game: Game, kept: KeptInputs | undefined, answers: LastSeasonAnswers, today: Day): Matchup {
    const hasScore = kept && !isResumption(game) && !awaitsStarter(game, kept);
    return { game, analysis: hasScore ? analyse(game, kept, answers, today) : null };
}

export function isScored(matchup: Matchup): matchup is ScoredMatchup {
    return matchup.analysis !== null;
}

/** True in spring and the season's first days, when one notice can explain every incomplete score. */
export function areMostClubsUnproven(matchups: Matchup[]): boolean {
    const clubGames = matchups.filter(isScored).filter(({ game }) => game.stage === 'regular' || game.stage === 'spring');
    const clubs = clubGames.flatMap(({ analysis }) => SIDES.map((side) => analysis.inputs.teams[side]));
    return clubs.filter(hasTooFewGames).length > clubs.length / 2;
}
