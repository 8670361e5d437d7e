import type { Game } from './game';
import { clubsLabel } from './teams';
import { statusFromGame, type Wager, type WagerDraft, type WagerResult, type WagerStatus, withProfit } from './wager';

/** What a user says of a wager, in the form or in a row of a file. */
export interface WagerTerms extends Pick<Wager, 'pick' | 'oddsAmerican' | 'stake' | 'note'> {
    /** Null leaves the status to settlement. */
    override: WagerResult | null;
}

const FOR_THE_OTHER_PICK: Record<WagerStatus, WagerStatus> = { won: 'lost', lost: 'won', void: 'void', pending: 'pending' };

export function draftOf(game: Game, { override, ...terms }: WagerTerms): WagerDraft {
    return {
        gamePk: game.gamePk,
        gameLabel: clubsLabel(game),
        gameDate: game.date,
        gameNumber: game.gameNumber,
        ...terms,
        status: override ?? statusFromGame(terms.pick, game),
        overridden: override !== null,
    };
}

function statusAfterEdit(wager: Wager, { pick, override }: WagerTerms): WagerStatus {
    if (override) return override;
    if (wager.overridden) return 'pending';
    return pick === wager.pick ? wager.status : FOR_THE_OTHER_PICK[wager.status];
}

export function applyTerms(wager: Wager, terms: WagerTerms, now: Date): Wager {
    const { override, ...changed } = terms;
    const status = statusAfterEdit(wager, terms);
    return withProfit({ ...wager, ...changed, status, overridden: override !== null, updatedAt: now.toISOString() });
}
