import { roundHalfUp } from './rounding';
import type { Wager, WagerStatus } from './wager';

export interface WagerSummary {
    count: number;
    byStatus: Record<WagerStatus, number>;
    netProfit: number;
    /** Null until a wager has won or lost, as is `roi`. Both leave out void and pending wagers. */
    winRate: number | null;
    roi: number | null;
    /** The net profit after each wager that won or lost, oldest first, starting from 0. */
    runningProfit: number[];
}

/** Takes wagers newest first, as the log lists them. */
export function summarize(wagers: Wager[]): WagerSummary {
    const byStatus = { pending: 0, won: 0, lost: 0, void: 0 };
    const runningProfit = [0];
    let netProfit = 0;
    let staked = 0;
    for (const { status, stake, profit } of [...wagers].reverse()) {
        byStatus[status] += 1;
        if (status !== 'won' && status !== 'lost') continue;
        staked += stake;
        netProfit = roundHalfUp(netProfit + (profit ?? 0), 2);
        runningProfit.push(netProfit);
    }
    const decided = byStatus.won + byStatus.lost;
    return {
        count: wagers.length,
        byStatus,
        netProfit,
        winRate: decided > 0 ? byStatus.won / decided : null,
        roi: decided > 0 ? netProfit / staked : null,
        runningProfit,
    };
}
