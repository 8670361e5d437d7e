import type { Game } from './game';
import type { Matchup } from './matchup';

export type SlateOrder = 'time' | 'score' | 'chance';

const LAST = -1;

// The dummy time of a second game follows the first, so only other unset times need moving to the end.
function hasNoPlaceInTime(game: Game): boolean {
    return !game.startTimeSet && game.gameNumber !== 2;
}

export function byStartTime(a: Game, b: Game): number {
    const unsetLast = Number(hasNoPlaceInTime(a)) - Number(hasNoPlaceInTime(b));
    return unsetLast || Date.parse(a.startTime) - Date.parse(b.startTime) || a.gamePk - b.gamePk;
}

function rankOf({ game, analysis }: Matchup, order: SlateOrder): number {
    if (order === 'time' || game.status === 'postponed') return LAST;
    return (order === 'score' ? analysis?.prediction.score : analysis?.chance) ?? LAST;
}

/** Highest first, with equals in order of start. Games that cannot be bet on that figure go to the end. */
export function sortSlate(slate: Matchup[], order: SlateOrder): Matchup[] {
    return [...slate].sort((a, b) => rankOf(b, order) - rankOf(a, order) || byStartTime(a.game, b.game));
}
