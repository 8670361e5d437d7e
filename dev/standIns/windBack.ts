import { millisecondsInMinute } from 'date-fns/constants';
import type { Game, Inning } from '../../src/domain/game';

// The pace is made up: an out every three minutes, and the roof announced four hours ahead.
const MINUTES_AN_OUT = 3;
const ROOF_NOTICE_MINUTES = 240;
const RAIN_OUT_NOTICE_MINUTES = 60;
const OUTS_IN_A_GAME = 54;

function inningAfter(outs: number): Inning {
    return { number: Math.floor(outs / 6) + 1, part: outs % 6 < 3 ? 'top' : 'bottom', outs: outs % 3 };
}

/** A half's runs come with two out. A scoreless half has no count until it ends. */
function runsAfter(outsInHalf: number, runs: number | null): number | null {
    return outsInHalf >= (runs ? 2 : 3) ? runs : null;
}

/** A game that is over, as it stood at an earlier moment. */
export function windBack(game: Game, now: Date): Game {
    const minutes = (now.getTime() - Date.parse(game.startTime)) / millisecondsInMinute;
    const isPostponed = game.status === 'postponed';
    if (minutes < (isPostponed ? -RAIN_OUT_NOTICE_MINUTES : 0)) {
        const announcedRoof = minutes > -ROOF_NOTICE_MINUTES ? game.announcedRoof : null;
        return {
            ...game,
            status: 'scheduled',
            firstInningRuns: { away: null, home: null },
            reason: null,
            makeUpDate: null,
            announcedRoof,
        };
    }

    const outs = Math.floor(minutes / MINUTES_AN_OUT);
    if (isPostponed || outs >= OUTS_IN_A_GAME) return game;
    const { away, home } = game.firstInningRuns;
    return {
        ...game,
        status: 'live',
        inning: inningAfter(outs),
        firstInningRuns: { away: runsAfter(outs, away), home: runsAfter(outs - 3, home) },
    };
}
