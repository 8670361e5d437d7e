// From a file's text to its header and rows, whatever the separator and whatever stands above the header.
import { parse } from 'papaparse';
import { Refusal } from '../../utils/errors';
import { type Columns, columnsOf, headerProblem } from './columns';

export interface SheetRow {
    /** As a spreadsheet numbers it. */
    number: number;
    cells: string[];
}

export interface Sheet {
    header: string[];
    columns: Columns;
    rows: SheetRow[];
}

interface HeaderGuess {
    delimiter: string;
    header: SheetRow;
    columns: Columns;
}

export const NOT_CSV_TEXT = 'The file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8".';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const FEWEST_KNOWN_HEADINGS = 2;
const TOTAL_LABEL = /^(grand |sub)?totals?\b|^sum\b/i;

function rowsOf(data: string[][]): SheetRow[] {
    return data.map((cells, index) => ({ number: index + 1, cells: cells.map((cell) => cell.trim()) }));
}

/** The row, under any separator, with the most headings that are known. A title row would mislead a guess by counting. */
function findHeader(text: string): HeaderGuess | undefined {
    const known = ({ columns }: HeaderGuess): number => Object.keys(columns).length;
    const guesses = DELIMITERS.flatMap((delimiter) => {
        const { data } = parse<string[]>(text, { delimiter, preview: HEADER_WITHIN_ROWS });
        return rowsOf(data).map((header) => ({ delimiter, header, columns: columnsOf(header.cells) }));
    });
    return guesses.filter((guess) => known(guess) >= FEWEST_KNOWN_HEADINGS).sort((a, b) => known(b) - known(a))[0];
}

/** Empty rows, a row of totals and the header over again are a sheet's layout, not wagers. */
function isLayout({ cells }: SheetRow, { header, columns }: HeaderGuess): boolean {
    const isTotal =
        TOTAL_LABEL.test(cells.find((cell) => /[a-z]/i.test(cell)) ?? '') && !/\d/.test(cells[columns.date ?? -1] ?? '');
    return isTotal || cells.every((cell, index) => cell === '' || cell === header.cells[index]);
}

export function readSheet(fileText: string): Sheet {
    if (/[\0\uFFFD]/.test(fileText)) throw new Refusal(NOT_CSV_TEXT);
    if (fileText.trim() === '') throw new Refusal('The file is empty.');
    const text = fileText.replace(/\r\n?/g, '\n');

    const found = findHeader(text);
    if (!found) throw new Refusal('No header row was found. The file needs columns named Date, Game, Pick, Odds and Stake.');
    const { delimiter, header, columns } = found;
    const problem = headerProblem(header.cells, columns);
    if (problem) throw new Refusal(`Row ${header.number}: ${problem}`);

    const { data, errors } = parse<string[]>(text, { delimiter });
    // A stray quote swallows the rows after it, so none of the file can be trusted.
    if (errors[0]) throw new Refusal(`Row ${(errors[0].row ?? 0) + 1}: a cell opens a quotation mark and does not end with one.`);

    const rows = rowsOf(data).filter((row) => row.number > header.number && !isLayout(row, found));
    return { header: header.cells, columns, rows };
}
