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

/** By the game's date, then by when the wager was logged. */
export function newestFirst(a: Wager, b: Wager): number {
    if (a.gameDate !== b.gameDate) return a.gameDate > b.gameDate ? -1 : 1;
    if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
    return 0;
}

/** A wager settles only when its game is final, though the first inning is decided hours earlier. */
export function statusFromGame(pick: WagerPick, game: Game): WagerStatus {
    if (game.status === 'postponed') return 'void';
    const { away, home } = game.firstInningRuns;
    if (game.status !== 'final' || away === null || home === null) return 'pending';
    const winner: WagerPick = firstInningResult(game) === 'noRun' ? 'NRFI' : 'YRFI';
    return pick === winner ? 'won' : 'lost';
}
