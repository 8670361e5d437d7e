import { aGame, aWager, CLUB, final } from '../../../../test/builders';
import { planImport } from '../planImport';
import { readWagerFile } from '../readWagerFile';

const row = (game = 'PIT @ DET', status = '', note = '') => `2026-06-19,${game},NRFI,-120,10,${status},${note}`;
const plan = (rows, games = [aGame(final(0, 0))], log = []) =>
    planImport(readWagerFile(['Date,Game,Pick,Odds,Stake,Status,Note', ...rows].join('\n')), games, log);

const DOUBLEHEADER = [aGame({ gamePk: 1, gameNumber: 1 }), aGame({ gamePk: 2, gameNumber: 2 })];

describe('matching a row to a game', () => {
    it.each([
        'AZ @ CWS',
        'ari@chw',
        'Arizona Diamondbacks at Chicago White Sox',
        'D-backs - White Sox',
        'Arizona @ Chicago',
        'ARI Diamondbacks @ CHI White Sox',
        'CWS vs. AZ',
    ])('finds it from "%s"', (name) => {
        const games = [aGame(), aGame({ gamePk: 7, awayTeamId: CLUB.AZ, homeTeamId: CLUB.CWS })];
        expect(plan([row(name)], games).toAdd).toMatchObject([{ gamePk: 7, gameLabel: 'AZ @ CWS' }]);
    });

    it.each(['WAS', 'WSH', 'Nats'])('knows Washington as %s', (name) => {
        expect(plan([row(`${name} @ DET`)], [aGame({ awayTeamId: CLUB.WSH })]).toAdd).toHaveLength(1);
    });

    it.each(['PIT @ DET Game 2', 'PIT @ DET (G2)', 'PIT @ DET (2)', 'PIT @ DET - gm 2'])(
        'finds the second game from "%s"',
        (name) => {
            expect(plan([row(name)], DOUBLEHEADER).toAdd).toMatchObject([{ gamePk: 2, gameNumber: 2 }]);
        }
    );

    it.each([
        ['PIT @ DET', DOUBLEHEADER, 'PIT @ DET fits two games on 2026-06-19. Write "PIT @ DET Game 1" or "PIT @ DET Game 2".'],
        ['PIT @ DET Game 2', [aGame()], 'PIT @ DET Game 2 had no game 2 on 2026-06-19.'],
        ['DET @ PIT', [aGame()], 'on 2026-06-19 the game was PIT @ DET, not DET @ PIT. The away club comes first.'],
        ['KC @ TEX', [aGame()], 'there was no game KC @ TEX on 2026-06-19.'],
        ['Pirates', [aGame()], '"Pirates" does not name two clubs. Write games like DET @ KC.'],
        ['', [aGame()], 'the game is missing. A game is required.'],
        [
            'PIT @ DET',
            [aGame({ resumedFrom: '2026-06-18' })],
            'PIT @ DET on 2026-06-19 was the end of a game begun on 2026-06-18. Use that date.',
        ],
    ])('refuses "%s" with the cause (%#)', (name, games, reason) => {
        expect(plan([row(name)], games)).toMatchObject({ toAdd: [], refused: [{ row: 2, reason }] });
    });
});

describe('the status', () => {
    it.each([
        ['settles from the schedule when the file has none', '', { status: 'won', overridden: false }],
        ['stays automatic when the file agrees with the schedule', 'won', { status: 'won', overridden: false }],
        ['is kept, as set by hand, when the file disagrees', 'void', { status: 'void', overridden: true }],
    ])('%s', (_name, status, expected) => {
        expect(plan([row('PIT @ DET', status)]).toAdd).toMatchObject([expected]);
    });
});

describe('wagers that are already there', () => {
    it('takes two equal rows as two wagers', () => {
        expect(plan([row(), row()]).toAdd).toHaveLength(2);
    });

    it('adds none from the same file again', () => {
        const log = plan([row(), row()]).toAdd;
        expect(plan([row(), row()], undefined, log)).toMatchObject({ toAdd: [], alreadyLogged: log });
    });

    it('knows a wager whose note has been edited', () => {
        expect(plan([row()], undefined, [aWager({ note: 'Added later' })]).toAdd).toEqual([]);
    });

    it('adds the one of two equal bets whose note is not in the log', () => {
        const rows = [row('PIT @ DET', '', 'First book'), row('PIT @ DET', '', 'Second book')];
        expect(plan(rows, undefined, [aWager({ note: 'Second book' })]).toAdd).toMatchObject([{ note: 'First book' }]);
    });
});
