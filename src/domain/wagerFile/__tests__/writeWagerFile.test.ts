import { assert, constantFrom, integer, oneof, property, record, string } from 'fast-check';
import { parse } from 'papaparse';
import { aDraft, aGame, aWager, final, SEEDED } from '../../../../test/builders';
import { readNote } from '../../wagerLimits';
import { planImport } from '../planImport';
import { readWagerFile } from '../readWagerFile';
import { writeWagerFile } from '../writeWagerFile';

const exported = (wager) => parse(writeWagerFile([aWager(wager)]), { header: true }).data[0];
const roundTrip = (wager, games) => planImport(readWagerFile(writeWagerFile([aWager(wager)])), games, []).toAdd;

it('writes odds and profit as plain numbers', () => {
    expect(exported({ oddsAmerican: -120, status: 'lost', profit: -1 })).toMatchObject({ Odds: '-120', Profit: '-1' });
});

it.each(['=1+1', '+EV', '-110 was gone', '@SUM(A1)', '3-1', '007'])('keeps the note %s as text in a spreadsheet', (note) => {
    expect(exported({ note }).Note).toBe(`'${note}`);
});

it('leaves an ordinary note as it is', () => {
    expect(exported({ note: '2 aces, cold night' }).Note).toBe('2 aces, cold night');
});

describe('export, then import', () => {
    it.each([
        [
            'the second game of a doubleheader',
            { gamePk: 2, gameNumber: 2 },
            [aGame({ gameNumber: 1 }), aGame({ gamePk: 2, gameNumber: 2 })],
        ],
        ['a game that later became half of a doubleheader', { gamePk: 2 }, [aGame({ gameNumber: 1 }), aGame({ gamePk: 2 })]],
        ['an override that agrees with the result', { status: 'won', overridden: true }, [aGame(final(0, 0))]],
        ['an override that does not', { status: 'void', overridden: true }, [aGame(final(0, 0))]],
        ['a game that the league has dropped', {}, []],
        [
            'the All-Star Game',
            { gameLabel: 'AL @ NL' },
            [
                aGame({
                    awayTeamId: 159,
                    homeTeamId: 160,
                    teamNames: { away: 'American League All-Stars', home: 'National League All-Stars' },
                }),
            ],
        ],
        ['a stake with three decimals', { stake: 1.125 }, [aGame()]],
    ])('gives back a wager with %s', (_name, wager, games) => {
        expect(roundTrip(wager, games)).toEqual([aDraft(wager)]);
    });

    it('gives back any odds, stake and note', () => {
        const awkward = constantFrom(...`'"=+-@,;|\t\r\n 1a`);
        const anyWager = record({
            oddsAmerican: oneof(integer({ min: -9999, max: -100 }), integer({ min: 100, max: 9999 })),
            stake: integer({ min: 1, max: 100_000_000 }).map((thousandths) => thousandths / 1000),
            note: oneof(string({ unit: awkward }), string({ unit: 'binary', maxLength: 100 })).map(
                (typed) => readNote(typed).value
            ),
        });
        assert(
            property(anyWager, (wager) => expect(roundTrip(wager, [aGame()])).toEqual([aDraft(wager)])),
            SEEDED
        );
    });
});
