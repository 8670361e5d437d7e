// The limits on a wager and their messages, for the form and for import alike.
import { type DecimalMark, readingsOf } from './numberText';
import { americanFromDecimal, EVEN_MONEY, type OddsFormat } from './odds';

/** A value read from text, or why it could not be. */
export type Reading<Value> = { value: Value } | { problem: string };

export const MAX_WAGERS = 10_000;
export const MAX_NOTE_LENGTH = 200;
const MAX_STAKE = 100_000;

export const MESSAGES = {
    game: 'A game is required',
    odds: 'Odds must be ≤ −100 or ≥ +100',
    wholeOdds: 'American odds must be a whole number',
    decimalOdds: 'Decimal odds must be over 1.00',
    stakeNumber: 'Stake must be a number',
    stakeTooSmall: 'Stake must be more than 0',
    stakeTooLarge: 'Stake must be 100,000 or less',
    note: `Note must be ${MAX_NOTE_LENGTH} characters or fewer`,
    logFull: 'The log holds up to 10,000 wagers. Export it, then delete some to make room.',
    fileTooLong: 'The file has over 10,000 wagers, which is the most that the log holds.',
};

export function isValidOdds(american: number): boolean {
    return Number.isSafeInteger(american) && Math.abs(american) >= EVEN_MONEY;
}

function readAmericanOdds(text: string): Reading<number> {
    const readings = readingsOf(text);
    const value = readings['.'] ?? readings[','] ?? 0;
    if (isValidOdds(value)) return { value };
    return { problem: Math.abs(value) < EVEN_MONEY ? MESSAGES.odds : MESSAGES.wholeOdds };
}

function readDecimalOdds(text: string): Reading<number> {
    const decimal = readingsOf(text.replace(',', '.'))['.'] ?? 0;
    const value = americanFromDecimal(decimal);
    return decimal > 1 && isValidOdds(value) ? { value } : { problem: MESSAGES.decimalOdds };
}

/** The value is the American price, whichever format the text is in. */
export function readOdds(text: string, format: OddsFormat): Reading<number> {
    return format === 'american' ? readAmericanOdds(text) : readDecimalOdds(text);
}

/** Without a known decimal mark, "1,000" is a thousand, and "1.000" is put back to the user. */
export function readStake(text: string, mark: DecimalMark | null = null): Reading<number> {
    const { '.': withPoint, ',': withComma } = readingsOf(text);
    const readsBothWays = withPoint !== null && withComma !== null && withPoint !== withComma;
    if (readsBothWays && !mark && text.includes('.'))
        return { problem: `Write the stake as ${withComma} or as ${withPoint.toFixed(2)}` };

    const value = mark === ',' ? (withComma ?? withPoint) : (withPoint ?? withComma);
    if (value === null && text.trim() !== '') return { problem: MESSAGES.stakeNumber };
    if (value === null || value <= 0) return { problem: MESSAGES.stakeTooSmall };
    return value > MAX_STAKE ? { problem: MESSAGES.stakeTooLarge } : { value };
}

/** Text that `readStake` reads back exactly. "1.125" could be a thousand and more, so it gets a fourth decimal. */
export function writeStake(stake: number): string {
    return 'value' in readStake(String(stake)) ? String(stake) : stake.toFixed(4);
}

export function readNote(text: string): Reading<string> {
    // Import takes NUL and U+FFFD as signs of a file that is not UTF-8, so a note must not carry them into an export.
    const value = text
        .replace(/[\0\uFFFD]/g, '')
        .replace(/\r\n?/g, '\n')
        .trim();
    return value.length > MAX_NOTE_LENGTH ? { problem: MESSAGES.note } : { value };
}
