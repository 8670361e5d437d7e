import { type Game, isResumption } from '../game';
import { clubsLabel } from '../teams';
import { statusFromGame, type WagerDraft } from '../wager';
import { MESSAGES, type Reading } from '../wagerLimits';
import { draftOf } from '../wagerTerms';
import type { NamedGame } from './namedGame';
import type { WagerRow } from './readWagerFile';

const EXPORTED_LABEL = /^\S{1,3} @ \S{1,3}$/;

function isInNamedOrder(game: Game, { teamIds }: NamedGame): boolean {
    return teamIds !== null && teamIds.away.includes(game.awayTeamId) && teamIds.home.includes(game.homeTeamId);
}

function isInOtherOrder(game: Game, { teamIds }: NamedGame): boolean {
    return teamIds !== null && teamIds.away.includes(game.homeTeamId) && teamIds.home.includes(game.awayTeamId);
}

function whyNotFound({ day, game: named }: WagerRow, listed: Game[]): string {
    if (named.text === '') return `the game is missing. ${MESSAGES.game}.`;
    if (!named.teamIds) return `"${named.text}" does not name two clubs. Write games like DET @ KC.`;
    const resumed = listed.find((game) => isResumption(game) && (isInNamedOrder(game, named) || isInOtherOrder(game, named)));
    if (resumed) return `${named.text} on ${day} was the end of a game begun on ${resumed.resumedFrom}. Use that date.`;
    const reversed = listed.find((game) => isInOtherOrder(game, named));
    if (reversed) return `on ${day} the game was ${clubsLabel(reversed)}, not ${named.text}. The away club comes first.`;
    return `there was no game ${named.text} on ${day}.`;
}

function chooseAmong(games: Game[], { day, game: named }: WagerRow): Reading<Game> {
    const numbered = games.filter((game) => named.gameNumber === null || (game.gameNumber ?? 1) === named.gameNumber);
    const value = numbered.length === 1 ? numbered[0] : games.find((game) => game.gamePk === named.gamePk);
    if (value) return { value };
    if (numbered.length === 0) return { problem: `${named.text} had no game ${named.gameNumber} on ${day}.` };
    const choices = numbered.map((game) => `"${clubsLabel(game)} Game ${game.gameNumber ?? 1}"`).join(' or ');
    return { problem: `${named.text} fits two games on ${day}. Write ${choices}.` };
}

/** A result in the file is kept. It counts as set by hand only if the file says so or the schedule disagrees. */
function draftOn(game: Game, { terms, result, setByHand }: WagerRow): WagerDraft {
    const isOverride = setByHand || result !== statusFromGame(terms.pick, game);
    return draftOf(game, { ...terms, override: isOverride ? result : null });
}

/** An exported wager comes back even if the league has dropped its game, as it does a postseason game that was not needed. */
function unlistedDraft(gamePk: number, { day, game, terms, result, setByHand }: WagerRow): WagerDraft {
    const names = { gamePk, gameLabel: game.text, gameDate: day, gameNumber: game.gameNumber };
    return { ...names, ...terms, status: result ?? 'pending', overridden: setByHand && result !== null };
}

/** `listed` is the schedule of the row's day. */
export function matchRow(row: WagerRow, listed: Game[]): Reading<WagerDraft> {
    const named = row.game;
    const playable = listed.filter((game) => !isResumption(game));
    const fitting = playable.filter((game) => isInNamedOrder(game, named) || (!named.namesHome && isInOtherOrder(game, named)));
    if (fitting.length > 0) {
        const chosen = chooseAmong(fitting, row);
        return 'value' in chosen ? { value: draftOn(chosen.value, row) } : chosen;
    }

    // The id never outweighs the clubs: a row copied in a spreadsheet keeps the id of the row that it was copied from.
    if (named.gamePk !== null && EXPORTED_LABEL.test(named.text)) {
        const byId = listed.find((game) => game.gamePk === named.gamePk);
        if (!byId) return { value: unlistedDraft(named.gamePk, row) };
        if (!named.teamIds) return { value: draftOn(byId, row) };
    }
    return { problem: whyNotFound(row, listed) };
}
