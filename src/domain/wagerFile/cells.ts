// The spellings of a result, a price and an amount that turn up in bettors' spreadsheets.
import { withPlainSign } from '../numberText';
import { EVEN_MONEY } from '../odds';
import type { WagerResult } from '../wager';
import { type Reading, readOdds } from '../wagerLimits';

// "P" is left out, since it stands for both push and pending. The schedule settles such a row either way.
const RESULTS: [WagerResult, RegExp][] = [
    ['won', /^\W*(w|won|win|winner)\b/i],
    ['lost', /^\W*(l|lost|loss|lose|loser)\b/i],
    ['void', /^\W*(v|void(ed)?|push(ed)?|refund(ed)?|cancell?ed|postponed|ppd|rain(ed)?.?out|no action)\b/i],
];

// Unsigned and under 10. No first-inning price is longer, so "50" is a slip in American odds and not decimal odds of 50.
const DECIMAL_ODDS = /^\d([.,]\d+)?$/;
const FRACTIONAL_ODDS = /^(\d+)\s*\/\s*(\d+)$/;
const EVENS = /^(ev|evs|evens?|even money)$/i;
const ACCOUNTING_MINUS = /^\(([\d.,]+)\)$|^([\d.,]+)-$/;
const CURRENCY_OR_UNITS = /[$€£¥]|usd|cad|eur|gbp|units?$|u$/gi;

/** Goes by the first word, as in "Void (pitcher change)". Null for anything that is not won, lost or void. */
export function readResultCell(text: string): WagerResult | null {
    return RESULTS.find(([, spelling]) => spelling.test(text))?.[0] ?? null;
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
