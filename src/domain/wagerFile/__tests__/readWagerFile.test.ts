import { readWagerFile } from '../readWagerFile';

const HEADER = 'Date,Game,Pick,Odds,Stake,Status,Note';
const ROW = '2026-06-19,PIT @ DET,NRFI,-120,12.5,won,Early line';
const CLEAN = { day: '2026-06-19', terms: { pick: 'NRFI', oddsAmerican: -120, stake: 12.5, note: 'Early line' }, result: 'won' };

/** A file with one row for each set of changed cells. */
function fileWith(...rows) {
    const clean = { date: '2026-06-19', game: 'PIT @ DET', pick: 'NRFI', odds: '-120', stake: '12.5', status: '', note: '' };
    const line = (cells) => Object.values({ ...clean, ...cells }).map((cell) => `"${cell}"`);
    return readWagerFile([HEADER, ...rows.map(line)].join('\n'));
}

describe('layout', () => {
    it.each([
        ['nothing unusual', `${HEADER}\n${ROW}`],
        ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
        ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
        ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
        ['a title with commas over semicolons', `My bets, June, 2026\n${`${HEADER}\n${ROW}`.replaceAll(',', ';')}`],
        ['empty rows', `\n,,,,,,\n${HEADER}\n\n${ROW}\n,,,,,,\n`],
        ['a row of totals', `${HEADER}\n${ROW}\nTotal,,,,12.5,,`],
        ['the header over again', `${HEADER}\n${ROW}\n${HEADER}`],
        ['spaces around cells', `${HEADER}\n${ROW}`.replaceAll(',', ' , ')],
        ['other names and case', `DAY,Matchup,Bet,Price,Risk ($),W/L,NOTES\n${ROW}`],
        ['Bet as the stake', `Date,Game,Pick,Odds,Bet,Status,Note\n${ROW}`],
        ['Wager as the stake beside Units won', `Date,Game,Pick,Odds,Wager,Status,Note,Units\n${ROW},10.42`],
        ['the score under Result', `Result,${HEADER}\n0-0,${ROW}`],
        ['look-alike columns first', `To Win,Closing Odds,${HEADER}\n99,-500,${ROW}`],
    ])('reads the same wager from a file with %s', (_name, text) => {
        expect(readWagerFile(text)).toMatchObject({ rows: [CLEAN], refused: [] });
    });

    it('names the columns that it leaves out', () => {
        expect(readWagerFile(`Book,${HEADER},Ticket\nA,${ROW},1`).unusedColumns).toEqual(['Book', 'Ticket']);
    });

    it('numbers rows as a spreadsheet does', () => {
        expect(readWagerFile(`Title\n\n${HEADER}\n\n${ROW}`).rows[0].row).toBe(5);
    });

    it('joins Away and Home columns', () => {
        expect(readWagerFile('Date,Home,Away,Pick,Odds,Stake\n2026-06-19,DET,PIT,NRFI,-120,10').rows[0].game.text).toBe(
            'PIT @ DET'
        );
    });
});

describe('a file is refused whole', () => {
    it.each([
        ['empty', '', 'The file is empty.'],
        ['only a header', HEADER, 'The file has a header and no wagers.'],
        ['without a header', ROW, 'No header row was found.'],
        ['without a stake', 'Date,Game,Pick,Odds,To Win\n1,2,3,4,5', 'Row 1: there is no Stake column.'],
        [
            'with losses as negative stakes',
            'Date,Game,Pick,Odds,Units,W/L\n2026-06-19,PIT @ DET,NRFI,-120,-10,L',
            'The Units column looks like profit',
        ],
        ['with a stake headed +/-', 'Date,Game,Pick,Odds,Units (+/-)\n2026-06-19,PIT @ DET,NRFI,-120,8.33', 'looks like profit'],
        ['with a column twice', `${HEADER},Odds\n${ROW},110`, 'Row 1: there are two Odds columns.'],
        ['with a stray quote', `${HEADER}\n"${ROW}\n${ROW}`, 'Row 2: a cell opens a quotation mark'],
        ['not in UTF-8', `${HEADER}\n${ROW} \uFFFD`, 'The file is not UTF-8 text.'],
        ['of 10,001 wagers', HEADER + `\n${ROW}`.repeat(10_001), 'The file has over 10,000 wagers'],
    ])('when it is %s', (_name, text, message) => {
        expect(() => readWagerFile(text)).toThrow(message);
    });
});

describe('dates', () => {
    it.each([
        '2026/6/19',
        '20260619',
        '6/19/2026',
        '6/19/26',
        '19.06.2026',
        '19-Jun-26',
        'Jun 19, 2026',
        'Friday, June 19th, 2026',
        '19 JUNE 2026',
        '6/19/2026 7:10 PM',
        '2026-06-19T00:00:00Z',
        '2026-06-19T19:10:00-04:00',
        '46192',
    ])('reads %s as June 19', (date) => {
        expect(fileWith({ date }).rows[0].day).toBe('2026-06-19');
    });

    it.each([
        ['13/05/2026', '2026-05-04'],
        ['05/13/2026', '2026-04-05'],
    ])('lets %s further down settle what 04/05/2026 is', (date, day) => {
        expect(fileWith({ date: '04/05/2026' }, { date }).rows[0].day).toBe(day);
    });

    it.each(['2026-06-20 02:10:00 UTC', '2026-06-20T02:10:00+0000', 'Sat, 20 Jun 2026 02:10:00 GMT', '6/20/2026 12:10 AM UTC'])(
        'does not take the night game of %s for the next day’s',
        (date) => {
            expect(fileWith({ date }).refused[0].reason).toMatch('could be the game of June 19 or of June 20');
        }
    );

    it('names both readings when nothing settles the order', () => {
        expect(() => fileWith({ date: '04/05/2026' })).toThrow(
            'Row 2: 04/05/2026 could be April 5 or May 4. Write dates like 2026-04-05.'
        );
    });

    it('does not guess when the file uses both orders', () => {
        expect(() => fileWith({ date: '13/05/2026' }, { date: '05/13/2026' }, { date: '04/05/2026' })).toThrow('Row 4');
    });
});

describe('cells', () => {
    it.each([
        ['105', 105],
        ['(120)', -120],
        ['120-', -120],
        ['1.83', -120],
        ['2,1', 110],
        ['2', 100],
        ['5/6', -120],
        ['EVEN', 100],
    ])('reads odds of %s as %d', (odds, american) => {
        expect(fileWith({ odds }).rows[0].terms.oddsAmerican).toBe(american);
    });

    it.each(['$1,080.00 ', '1.080,00 €', '1080u', '1080 units'])('reads a stake of %s', (stake) => {
        expect(fileWith({ stake }).rows[0].terms.stake).toBe(1080);
    });

    it('lets another stake settle what 1.080 is', () => {
        expect(fileWith({ stake: '1.080' }, { stake: '12,50' }).rows[0].terms.stake).toBe(1080);
    });

    it.each([
        ['nrfi', 'NRFI'],
        ['No run', 'NRFI'],
        ['Under 0.5', 'NRFI'],
        ['o0.5', 'YRFI'],
    ])('reads the pick %s as %s', (pick, expected) => {
        expect(fileWith({ pick }).rows[0].terms.pick).toBe(expected);
    });

    it.each([
        ['W', 'won'],
        ['LOSS', 'lost'],
        ['Push', 'void'],
        ['Void (pitcher change)', 'void'],
        ['pending', null],
        ['P', null],
    ])('reads the status %s as %p', (status, result) => {
        expect(fileWith({ status }).rows[0].result).toBe(result);
    });
});

describe('a pick beside a market', () => {
    const read = (market, pick) =>
        readWagerFile(`Date,Game,Market,Selection,Odds,Stake\n2026-06-19,PIT @ DET,${market},${pick},-120,10`);

    it.each([
        ['NRFI', 'Yes', 'NRFI'],
        ['NRFI', 'No', 'YRFI'],
        ['Run in the 1st inning?', 'Yes', 'YRFI'],
        ['1st Inning Total Runs', 'Under 0.5', 'NRFI'],
        ['Straight', 'NRFI', 'NRFI'],
    ])('reads "%s: %s" as %s', (market, pick, expected) => {
        expect(read(market, pick).rows[0].terms.pick).toBe(expected);
    });

    it.each([
        ['Ohtani home runs', 'Over 0.5'],
        ['Tigers 1st inning runs', 'Under 0.5'],
        ['Extra innings', 'No'],
    ])('refuses "%s: %s"', (market, pick) => {
        expect(read(market, pick).refused).toEqual([{ row: 2, reason: `"${market}: ${pick}" is not an NRFI or YRFI pick.` }]);
    });
});

describe('a bad row', () => {
    it.each([
        [{ odds: '+50' }, 'odds are +50. Odds must be ≤ −100 or ≥ +100.'],
        [{ odds: '50' }, 'odds are 50. Odds must be ≤ −100 or ≥ +100.'],
        [{ pick: 'Tigers ML', note: 'Skipped the NRFI' }, '"Tigers ML" is not an NRFI or YRFI pick.'],
        [{ pick: 'Under 5' }, '"Under 5" is not an NRFI or YRFI pick.'],
        [{ pick: 'Yes' }, '"Yes" is not an NRFI or YRFI pick.'],
        [{ stake: '' }, 'the stake is missing. Stake must be more than 0.'],
        [{ note: 'x'.repeat(201) }, 'the note is too long. Note must be 200 characters or fewer.'],
        [{ date: 'Jun 19' }, '"Jun 19" is not a whole date. Write dates like 2025-06-01.'],
        [{ date: '2026-02-30' }, '"2026-02-30" is not a whole date. Write dates like 2025-06-01.'],
        [
            { date: '2026-06-20T02:10:00Z' },
            '2026-06-20T02:10:00Z could be the game of June 19 or of June 20. Write the date alone.',
        ],
    ])('with %j is refused with its cause, and the next is read', (cells, reason) => {
        expect(fileWith(cells, {})).toMatchObject({ refused: [{ row: 2, reason }], rows: [{ row: 3 }] });
    });

    it('is refused when an unquoted comma has pushed its cells along', () => {
        const { refused } = readWagerFile(`${HEADER}\n2026-06-19,PIT @ DET,NRFI,-120,12,50,won,Early line`);
        expect(refused[0].reason).toMatch('more cells than the header');
    });

    it('is refused when the comma has pushed only an empty cell past the header', () => {
        expect(readWagerFile(`${HEADER}\n2026-06-19,PIT @ DET,NRFI,-120,1,080,won,\n${ROW}`).refused).toMatchObject([{ row: 2 }]);
    });
});
