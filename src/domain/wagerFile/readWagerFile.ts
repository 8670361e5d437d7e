import { Refusal } from '../../utils/errors';
import type { Day } from '../leagueDay';
import { type DecimalMark, decimalMarkOf } from '../numberText';
import type { WagerResult } from '../wager';
import { MAX_WAGERS, MESSAGES, type Reading, readNote, readStake } from '../wagerLimits';
import type { WagerTerms } from '../wagerTerms';
import { readOddsCell, readResultCell, withoutCurrency } from './cells';
import { type Field, unusedHeadings } from './columns';
import { dateReader } from './dates';
import { type NamedGame, readNamedGame } from './namedGame';
import { readPickCell } from './picks';
import { readSheet, type Sheet, type SheetRow } from './sheet';
import { unguardText } from './textGuard';

/** A row that reads as a wager, and is yet to be matched to a game. */
export interface WagerRow {
    row: number;
    day: Day;
    game: NamedGame;
    terms: Omit<WagerTerms, 'override'>;
    result: WagerResult | null;
    setByHand: boolean;
}

export interface RefusedRow {
    row: number;
    /** Reads on from "Row 3: ". */
    reason: string;
}

export interface WagerFile {
    rows: WagerRow[];
    refused: RefusedRow[];
    unusedColumns: string[];
}

/** What only the whole file can tell about any one of its cells. */
interface Conventions {
    readDate: (text: string) => Reading<Day>;
    decimalMark: DecimalMark | null;
    /** How many cells a row has: as many as the header, or more if every row ends in a spare separator. */
    width: number;
}

// No date, game, pick or number is longer. The cut keeps a stray paragraph out of the patterns and the messages.
const LONGEST_CELL = 100;

const PROFIT_HEADING = /[+±]|won|net|profit|p.l/i;

function cellOf({ columns }: Sheet, { cells }: SheetRow, field: Field): string {
    const text = unguardText(cells[columns[field] ?? -1] ?? '');
    return field === 'note' ? text : text.slice(0, LONGEST_CELL).normalize('NFKC');
}

/** A file can have a Result of "0-0" beside a Status of "Void", or a Status of "Settled" beside a Result of "Won". */
function resultOf(sheet: Sheet, row: SheetRow): WagerResult | null {
    const read = (field: Field): WagerResult | null => readResultCell(cellOf(sheet, row, field));
    return read('winLoss') ?? read('result') ?? read('status');
}

/** "Units" and "Amount" head the stake in some sheets and the profit in others, where every loss is negative. */
function refuseProfitAsStake(sheet: Sheet): void {
    const heading = sheet.header[sheet.columns.stake ?? -1] ?? '';
    const losses = sheet.rows.filter((row) => resultOf(sheet, row) === 'lost');
    const lossesAreNegative = losses.length > 0 && losses.every((row) => /[-−(]/.test(cellOf(sheet, row, 'stake')));
    if (lossesAreNegative || PROFIT_HEADING.test(heading)) {
        throw new Refusal(
            `The ${heading} column looks like profit, not the amount bet. The file needs a Stake column of amounts over 0.`
        );
    }
}

function readRow(sheet: Sheet, row: SheetRow, { readDate, decimalMark, width }: Conventions): Reading<WagerRow> {
    const cell = (field: Field): string => cellOf(sheet, row, field);
    if (row.cells.length > width || row.cells.slice(sheet.header.length).some((extra) => extra !== '')) {
        return { problem: 'it has more cells than the header. Put quotation marks around a cell that holds the separator.' };
    }

    const day = readDate(cell('date'));
    if ('problem' in day) return day;
    const pick = readPickCell(cell('pick'), cell('market'));
    if ('problem' in pick) return pick;
    const odds = readOddsCell(cell('odds'));
    if ('problem' in odds) return { problem: `odds are ${cell('odds') || 'missing'}. ${odds.problem}.` };
    const stake = readStake(withoutCurrency(cell('stake')), decimalMark);
    if ('problem' in stake) return { problem: `the stake is ${cell('stake') || 'missing'}. ${stake.problem}.` };
    const note = readNote(cell('note'));
    if ('problem' in note) return { problem: `the note is too long. ${note.problem}.` };

    const clubs = cell('away') && cell('home') ? `${cell('away')} @ ${cell('home')}` : cell('game');
    return {
        value: {
            row: row.number,
            day: day.value,
            game: readNamedGame(clubs, cell('gameNumber'), cell('gameId')),
            terms: { pick: pick.value, oddsAmerican: odds.value, stake: stake.value, note: note.value },
            result: resultOf(sheet, row),
            setByHand: /^(yes|true)$/i.test(cell('setByHand')),
        },
    };
}

/** Throws a `Refusal` when the file as a whole cannot be read. A bad row is listed, and does not stop the others. */
export function readWagerFile(text: string): WagerFile {
    const sheet = readSheet(text);
    if (sheet.rows.length === 0) throw new Refusal('The file has a header and no wagers.');
    if (sheet.rows.length > MAX_WAGERS) throw new Refusal(MESSAGES.fileTooLong);
    refuseProfitAsStake(sheet);

    const conventions: Conventions = {
        readDate: dateReader(sheet.rows.map((row) => ({ row: row.number, text: cellOf(sheet, row, 'date') }))),
        decimalMark: decimalMarkOf(sheet.rows.map((row) => withoutCurrency(cellOf(sheet, row, 'stake')))),
        width: Math.max(sheet.header.length, Math.min(...sheet.rows.map(({ cells }) => cells.length))),
    };
    const file: WagerFile = { rows: [], refused: [], unusedColumns: unusedHeadings(sheet.header, sheet.columns) };
    for (const row of sheet.rows) {
        const reading = readRow(sheet, row, conventions);
        if ('value' in reading) file.rows.push(reading.value);
        else file.refused.push({ row: row.number, reason: reading.problem });
    }
    return file;
}
