import { oldestFetch } from '../utils/oldestFetch';
import type { GameInputs } from './gameInputs';
import { hasEnoughInnings, hasTooFewGames } from './halfFigures';
import { type Day, leagueDayAt } from './leagueDay';
import { type Side, SIDES } from './sides';

/** A reason that a score is incomplete. */
export type Gap =
    | { kind: 'starterUnannounced' | 'starterFewInnings' | 'starterNotLoaded' | 'teamFewGames'; side: Side }
    | { kind: 'battingNotLoaded' | 'firstInningsNotLoaded' }
    | { kind: 'oldStats'; statsDay: Day };

function lacksBatting({ battingLoaded, teams }: GameInputs): boolean {
    // An answer without a club is right only while that club has hardly played.
    const isLeftOut = (side: Side): boolean => teams[side].opsVsL === null && teams[side].opsVsR === null;
    return !battingLoaded || SIDES.some((side) => isLeftOut(side) && !hasTooFewGames(teams[side]));
}

/** Stats that exist, and that the app does not have. */
function unloadedStats(inputs: GameInputs): Gap[] {
    const gaps: Gap[] = [];
    for (const side of SIDES) {
        if (inputs.starterIds[side] !== null && !inputs.starters[side]) gaps.push({ kind: 'starterNotLoaded', side });
    }
    if (lacksBatting(inputs)) gaps.push({ kind: 'battingNotLoaded' });
    if (inputs.teams.home.gamesPlayed === null) gaps.push({ kind: 'firstInningsNotLoaded' });
    return gaps;
}

/** Stats fetched before the given morning. */
function oldStats({ starters, teams }: GameInputs, morning: Day): Gap[] {
    const oldest = oldestFetch([starters.away, starters.home, teams.away, teams.home]);
    const statsDay = oldest ? leagueDayAt(oldest) : morning;
    return statsDay < morning ? [{ kind: 'oldStats', statsDay }] : [];
}

/** Figures that nobody has yet: no starter named, or too little play to go by. */
function thinFigures({ starterIds, starters, teams }: GameInputs): Gap[] {
    const gaps: Gap[] = [];
    for (const side of SIDES) {
        const starter = starters[side];
        if (starterIds[side] === null) gaps.push({ kind: 'starterUnannounced', side });
        if (starter && !hasEnoughInnings(starter)) gaps.push({ kind: 'starterFewInnings', side });
        if (hasTooFewGames(teams[side])) gaps.push({ kind: 'teamFewGames', side });
    }
    return gaps;
}

export function hasStatsOf(morning: Day, inputs: GameInputs): boolean {
    return unloadedStats(inputs).length === 0 && oldStats(inputs, morning).length === 0;
}

export function gapsOf(inputs: GameInputs, morning: Day): Gap[] {
    return [...thinFigures(inputs), ...unloadedStats(inputs), ...oldStats(inputs, morning)];
}
