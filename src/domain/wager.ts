import { groupBy } from '../utils/groupBy';
import { firstInningResult } from './firstInning';
import type { Game } from './game';
import type { Day } from './leagueDay';
import { payoutPerUnit } from './odds';
import { roundHalfUp } from './rounding';

export type WagerPick = 'NRFI' | 'YRFI';

export type WagerResult = 'won' | 'lost' | 'void';

export type WagerStatus = 'pending' | WagerResult;

export interface Wager {
    id: string;
    gamePk: number;
    /** "PIT @ DET". */
    gameLabel: string;
    gameDate: Day;
    /** 1 or 2 in a doubleheader. */
    gameNumber: number | null;
    pick: WagerPick;
    oddsAmerican: number;
    stake: number;
    note: string;
    status: WagerStatus;
    /** The user set the status, so settlement leaves it alone until they hand it back. */
    overridden: boolean;
    /** Null while pending. */
    profit: number | null;
    createdAt: string;
    updatedAt: string;
}

/** A wager before it is in the log. */
export type WagerDraft = Omit<Wager, 'id' | 'profit' | 'createdAt' | 'updatedAt'>;

/** What the wager pays if it wins, in whole cents. */
export function winningsOf({ stake, oddsAmerican }: Pick<Wager, 'stake' | 'oddsAmerican'>): number {
    return roundHalfUp(stake * payoutPerUnit(oddsAmerican), 2);
}

export function profitOf(wager: Pick<Wager, 'stake' | 'oddsAmerican' | 'status'>): number | null {
    return { pending: null, won: winningsOf(wager), lost: -roundHalfUp(wager.stake, 2), void: 0 }[wager.status];
}

export function withProfit(wager: Omit<Wager, 'profit'>): Wager {
    return { ...wager, profit: profitOf(wager) };
}

/** The date matters: a rain-out's make-up has the same `gamePk`, and never pays. */
export function isOnGame(wager: Wager, game: Game): boolean {
    return wager.gamePk === game.gamePk && wager.gameDate === game.date;
}

function compareText(a: string, b: string): number {
    return Number(a > b) - Number(a < b);
}

/** By the game's date, then by when the wager was logged. */
export function newestFirst(wagers: Wager[]): Wager[] {
    // A log has far fewer days than wagers, so the days are sorted and then each day's few.
    const days = [...groupBy(wagers, ({ gameDate }) => gameDate)].sort(([a], [b]) => compareText(a, b));
    return days.flatMap(([, ofDay]) => ofDay.sort((a, b) => compareText(a.createdAt, b.createdAt))).reverse();
}

/** A wager settles only when its game is final, though the first inning is decided hours earlier. */
export function statusFromGame(pick: WagerPick, game: Game): WagerStatus {
    if (game.status === 'postponed') return 'void';
    const { away, home } = game.firstInningRuns;
    if (game.status !== 'final' || away === null || home === null) return 'pending';
    const winner: WagerPick = firstInningResult(game) === 'noRun' ? 'NRFI' : 'YRFI';
    return pick === winner ? 'won' : 'lost';
}
