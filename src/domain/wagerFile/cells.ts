// The spellings of a pick, a result, a price and an amount that turn up in bettors' spreadsheets.
import { withPlainSign } from '../numberText';
import { EVEN_MONEY } from '../odds';
import type { WagerPick, WagerResult } from '../wager';
import { type Reading, readOdds } from '../wagerLimits';

const PICKS: [WagerPick, RegExp][] = [
    ['NRFI', /^(nrfi|no|noruns?(inthe)?((first|1st)(inning)?)?|u(nder)?0?[.,]5)$/],
    ['YRFI', /^(yrfi|yes|(yes)?runs?(inthe)?((first|1st)(inning)?)?|o(ver)?0?[.,]5)$/],
];

// "P" is left out, since it stands for both push and pending. The schedule settles such a row either way.
const RESULTS: [WagerResult, RegExp][] = [
    ['won', /^(w|won|win|winner)$/],
    ['lost', /^(l|lost|loss|lose|loser)$/],
    ['void', /^(v|void(ed)?|push(ed)?|refund(ed)?|cancell?ed|postponed|ppd|noaction)$/],
];

// Unsigned and under 10. No first-inning price is longer, so "50" is a slip in American odds and not decimal odds of 50.
const DECIMAL_ODDS = /^\d([.,]\d+)?$/;
const FRACTIONAL_ODDS = /^(\d+)\s*\/\s*(\d+)$/;
const EVENS = /^(ev|evs|evens?|even money)$/i;
const ACCOUNTING_MINUS = /^\(([\d.,]+)\)$|^([\d.,]+)-$/;
const CURRENCY_OR_UNITS = /[$€£¥]|usd|cad|eur|gbp|units?$|u$/gi;

function meaningOf<Meaning>(text: string, spellings: [Meaning, RegExp][]): Meaning | null {
    const letters = text.toLowerCase().replace(/[^a-z\d.,]|[.,](?!\d)/g, '');
    return spellings.find(([, spelling]) => spelling.test(letters))?.[0] ?? null;
}

export function readPickCell(text: string): Reading<WagerPick> {
    const value = meaningOf(text, PICKS);
    if (value) return { value };
    return { problem: text === '' ? 'there is no pick.' : `"${text}" is not an NRFI or YRFI pick.` };
}

/** Null for anything that is not won, lost or void. */
export function readResultCell(text: string): WagerResult | null {
    return meaningOf(text, RESULTS);
}

/** A file does not say which format its odds are in, so each price is told by its look. */
export function readOddsCell(text: string): Reading<number> {
    if (EVENS.test(text)) return { value: EVEN_MONEY };
    if (DECIMAL_ODDS.test(text)) return readOdds(text, 'decimal');
    const fraction = FRACTIONAL_ODDS.exec(text);
    if (fraction) return readOdds(String(1 + Number(fraction[1]) / Number(fraction[2])), 'decimal');
    return readOdds(withPlainSign(text).replace(ACCOUNTING_MINUS, '-$1$2'), 'american');
}

export function withoutCurrency(text: string): string {
    return text.replace(CURRENCY_OR_UNITS, '');
}
