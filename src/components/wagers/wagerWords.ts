import type { OddsFormat } from '../../domain/odds';
import type { Day } from '../../domain/leagueDay';
import type { WagerDraft, WagerStatus } from '../../domain/wager';
import { shortDate } from '../../utils/formatDates';
import { oddsText, stakeText } from '../../utils/formatNumbers';
import { dotted } from '../../utils/joinParts';
import { gameNumberText } from '../slate/gameWords';

export const STATUS_NAMES: Record<WagerStatus, string> = { pending: 'Pending', won: 'Won', lost: 'Lost', void: 'Void' };

/** "Jun 19 · Game 1 · −120 · 10 units". */
export function wagerDetails(wager: WagerDraft, format: OddsFormat, today: Day): string {
    return dotted(
        shortDate(wager.gameDate, today),
        gameNumberText(wager),
        oddsText(wager.oddsAmerican, format),
        stakeText(wager.stake)
    );
}
