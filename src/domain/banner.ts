import { firstInningResult } from './firstInning';
import { isOver, isResumption } from './game';
import { isScored, type Matchup, type ScoredMatchup } from './matchup';
import { type Tally, tallyOf } from './tally';

export type Banner =
    | { kind: 'plays'; plays: ScoredMatchup[] }
    | { kind: 'highest'; highest: ScoredMatchup; strongOnesAreOver: boolean }
    | { kind: 'recap'; all: Tally; strong: Tally }
    | { kind: 'waiting' };

const MOST_PLAYS = 3;

function isStrong({ analysis }: Matchup): boolean {
    return analysis?.prediction.band === 'strong';
}

// A suspended game can wait months for its end, and should not hold its day open once its first inning is decided.
function isDoneForTheDay({ game }: Matchup): boolean {
    return isOver(game) || (game.interruption === 'suspended' && firstInningResult(game) !== null);
}

function tally(matchups: Matchup[]): Tally {
    return tallyOf(matchups.flatMap(({ game }) => firstInningResult(game) ?? []));
}

/** Up to three strong games that are not over; failing that the highest game left; on a finished day, how it went. */
export function bannerOf(slate: Matchup[]): Banner {
    const matchups = slate.filter(({ game }) => !isResumption(game));
    if (matchups.every(isDoneForTheDay)) return { kind: 'recap', all: tally(matchups), strong: tally(matchups.filter(isStrong)) };

    const ranked = matchups
        .filter(isScored)
        .filter(({ game }) => !isOver(game))
        .sort((a, b) => b.analysis.prediction.score - a.analysis.prediction.score);
    const [highest] = ranked;
    if (!highest) return { kind: 'waiting' };
    if (isStrong(highest)) return { kind: 'plays', plays: ranked.filter(isStrong).slice(0, MOST_PLAYS) };
    return { kind: 'highest', highest, strongOnesAreOver: matchups.some(isStrong) };
}
