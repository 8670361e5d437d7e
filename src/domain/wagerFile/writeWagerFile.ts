import { unparse } from 'papaparse';
import type { Wager } from '../wager';
import { writeStake } from '../wagerLimits';
import { guardText } from './textGuard';

// Without it Excel reads the file in the computer's old code page, and garbles notes.
const BYTE_ORDER_MARK = '\uFEFF';

export function writeWagerFile(wagers: Wager[]): string {
    const rows = wagers.map((wager) => ({
        Date: wager.gameDate,
        Game: guardText(wager.gameLabel),
        'Game number': wager.gameNumber,
        Pick: wager.pick,
        Odds: wager.oddsAmerican,
        Stake: writeStake(wager.stake),
        Status: wager.status,
        'Set by hand': wager.overridden ? 'yes' : '',
        Profit: wager.profit,
        Note: guardText(wager.note),
        'Game ID': wager.gamePk,
    }));
    return BYTE_ORDER_MARK + unparse(rows);
}
