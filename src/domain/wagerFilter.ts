import { type Day, seasonOf, shiftDay } from './leagueDay';
import type { Wager, WagerPick, WagerStatus } from './wager';

export type Period = 'all' | 'today' | 'yesterday' | 'season';

export interface WagerFilter {
    period: Period;
    pick: WagerPick | 'all';
    status: WagerStatus | 'all';
}

/** The wagers that the summary covers. It ignores the status filter, under which a win rate would always be 0 or 100%. */
export function inPeriodAndPick(wagers: Wager[], period: Period, pick: WagerFilter['pick'], today: Day): Wager[] {
    const yesterday = shiftDay(today, -1);
    const isInPeriod: Record<Period, (day: Day) => boolean> = {
        all: () => true,
        today: (day) => day === today,
        yesterday: (day) => day === yesterday,
        season: (day) => seasonOf(day) === seasonOf(today),
    };
    return wagers.filter((wager) => isInPeriod[period](wager.gameDate) && (pick === 'all' || wager.pick === pick));
}

export function withStatus(wagers: Wager[], status: WagerFilter['status']): Wager[] {
    return status === 'all' ? wagers : wagers.filter((wager) => wager.status === status);
}
