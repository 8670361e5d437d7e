import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { Refusal } from '../../utils/errors';
import { longDate } from '../../utils/formatDates';
import { type Day, shiftDay } from '../leagueDay';
import { provenWay } from '../provenWay';
import type { Reading } from '../wagerLimits';

type Order = 'monthFirst' | 'dayFirst';

/** The day that a date is under each order. A date such as 2025-06-01 is the same under both. */
type DateReadings = Record<Order, Day | null>;

const PLAIN_PATTERNS = ['yyyy M d', 'yyyyMMdd', 'MMMM d yyyy', 'd MMMM yyyy', 'yyyy MMMM d', 'd MMMM yy', 'MMMM d yy'];
const PATTERNS: Record<Order, string[]> = { monthFirst: ['M d yyyy', 'M d yy'], dayFirst: ['d M yyyy', 'd M yy'] };

// Makes every two-digit year one of this century.
const MID_CENTURY = new Date(2050, 0, 1);

// A spreadsheet cell that has lost its date format shows the count of days since this one.
const SPREADSHEET_EPOCH = '1899-12-30';
const SPREADSHEET_SERIAL = /^[45]\d{4}(\.\d+)?$/;

const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const TIME = /(T|\s+(at\s+)?)\d{1,2}:\d{2}.*$/i;

// A time before the league's day turns at 10:00 UTC. Midnight on the dot is only a date that a program has given a time.
const NIGHT_IN_UTC = /[T\s](?!0?0:00)(0?\d:[\d:.]+( ?am)?|12:[\d:.]+ ?am)\s*(Z|UTC|GMT|(GMT|UTC)?\+00(:?00)?)$/i;

/** "Sun., Sept. 7th, 2025 7:05 PM" becomes "Sep 7 2025". */
function dateParts(text: string): string {
    return text
        .replace(TIME, '')
        .replace(WEEKDAY, '')
        .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
        .replace(/\bsept\b/i, 'Sep')
        .replace(/[^a-z\d]+/gi, ' ')
        .trim();
}

function firstFit(parts: string, patterns: string[]): Day | null {
    for (const pattern of patterns) {
        const date = parse(parts, pattern, MID_CENTURY);
        const day = isValid(date) ? lightFormat(date, 'yyyy-MM-dd') : '';
        if (day.startsWith('20')) return day;
    }
    return null;
}

function readingsOf(text: string): DateReadings {
    const parts = dateParts(text);
    const plain = SPREADSHEET_SERIAL.test(text) ? shiftDay(SPREADSHEET_EPOCH, parseInt(text, 10)) : firstFit(parts, PLAIN_PATTERNS);
    return { monthFirst: plain ?? firstFit(parts, PATTERNS.monthFirst), dayFirst: plain ?? firstFit(parts, PATTERNS.dayFirst) };
}

function checkedDay(text: string, day: Day | null): Reading<Day> {
    if (text === '') return { problem: 'there is no date.' };
    if (!day) return { problem: `"${text}" is not a whole date. Write dates like 2025-06-01.` };
    // A night game's time in UTC is on the next date, when the same two clubs most often play again.
    if (!NIGHT_IN_UTC.test(text)) return { value: day };
    return { problem: `${text} could be the game of ${longDate(shiftDay(day, -1))} or of ${longDate(day)}. Write the date alone.` };
}

/**
 * Reads a file's dates together, since one of them can settle whether the day or the month comes first in all the others.
 * Returns a reader for those dates. If the order matters and is not settled, the file is refused.
 */
export function dateReader(cells: { row: number; text: string }[]): (text: string) => Reading<Day> {
    const dates = new Map([...new Set(cells.map(({ text }) => text))].map((text) => [text, readingsOf(text)]));
    const order = provenWay('monthFirst', 'dayFirst', [...dates.values()]);

    for (const { row, text } of order ? [] : cells) {
        const { monthFirst, dayFirst } = dates.get(text) ?? {};
        if (!monthFirst || !dayFirst || monthFirst === dayFirst) continue;
        const either = `${longDate(monthFirst)} or ${longDate(dayFirst)}`;
        throw new Refusal(`Row ${row}: ${text} could be ${either}. Write dates like ${monthFirst}.`);
    }

    return (text) => {
        const { monthFirst = null, dayFirst = null } = dates.get(text) ?? {};
        return checkedDay(text, order === 'dayFirst' ? dayFirst : (monthFirst ?? dayFirst));
    };
}
