import { aGame, TODAY } from '../../../../test/builders';
import { aFinalListing, aListing, aSchedule } from '../../../../test/feedAnswers';
import { serveFeeds } from '../../../../test/feedServer';
import { createMlbStats } from '../mlbStats';

const feed = serveFeeds();

function gamesFrom(body, to = TODAY) {
    feed.reply = { body };
    return createMlbStats({ baseUrl: feed.url }).getGames(TODAY, to);
}
const gameFrom = async (changes) => (await gamesFrom(aSchedule([aListing(changes)])))[0];

it('reads a listing', async () => {
    expect(await gameFrom({})).toEqual(
        aGame({
            teamNames: { away: 'Pittsburgh Pirates', home: 'Detroit Tigers' },
            pitcherNames: { away: 'Abe Archer', home: 'Ben Baker' },
            venueName: 'Comerica Park',
        })
    );
});

it('asks for several days by range', async () => {
    await gamesFrom({ dates: [] }, '2026-06-21');
    expect(Object.fromEntries(feed.requests[0].searchParams)).toMatchObject({ startDate: TODAY, endDate: '2026-06-21' });
});

it.each([
    ['P', 'P', 'Pre-Game', 'scheduled', null],
    ['P', 'PW', 'Warmup', 'scheduled', null],
    ['P', 'PR', 'Delayed Start', 'scheduled', 'delayed'],
    ['I', 'I', 'In Progress', 'live', null],
    ['I', 'IR', 'Delayed: Rain', 'live', 'delayed'],
    ['M', 'MC', 'Manager challenge', 'live', null],
    ['U', 'UR', 'Suspended: Rain', 'live', 'suspended'],
    ['T', 'T9', 'Scheduled: COVID-19', 'scheduled', null],
    ['O', 'O', 'Game Over', 'final', null],
    ['F', 'FR', 'Completed Early', 'final', null],
    ['R', 'R', 'Forfeit', 'final', null],
    ['D', 'DR', 'Postponed', 'postponed', null],
    ['C', 'CR', 'Cancelled', 'postponed', 'cancelled'],
    ['Z', 'ZZ', 'Final, of a new kind', 'scheduled', null],
])(
    'reads code %s (%s, %s) as %s, whatever the abstract state',
    async (codedGameState, statusCode, detailedState, status, interruption) => {
        const game = await gameFrom({ status: { abstractGameState: 'Final', codedGameState, statusCode, detailedState } });
        expect(game).toMatchObject({ status, interruption });
    }
);

describe('first-inning runs', () => {
    it.each([
        ['with no linescore', { status: { codedGameState: 'F' }, linescore: undefined }],
        ['with no innings', { status: { codedGameState: 'F' } }],
        ['before play has begun', aFinalListing(0, 0, { status: { codedGameState: 'P' } })],
        ['of a game washed out in mid-play', aFinalListing(1, 0, { status: { codedGameState: 'D' } })],
    ])('are null %s', async (_name, listing) => {
        expect((await gameFrom(listing)).firstInningRuns).toEqual({ away: null, home: null });
    });

    it('are null for a half that has neither scored nor ended', async () => {
        const linescore = { currentInning: 1, inningState: 'Bottom', outs: 2, innings: [{ away: { runs: 1 }, home: {} }] };
        expect(await gameFrom({ status: { codedGameState: 'I' }, linescore })).toMatchObject({
            firstInningRuns: { away: 1, home: null },
            inning: { number: 1, part: 'bottom', outs: 2 },
        });
    });
});

it.each([
    ['a roof not yet announced', { weather: {} }, { announcedRoof: null }],
    ['a closed roof', { weather: { condition: 'Roof Closed' } }, { announcedRoof: 'closed' }],
    ['an open roof', { weather: { condition: 'Drizzle' } }, { announcedRoof: 'open' }],
    ['a night game under its listed day', { gameDate: '2026-06-20T02:10:00Z' }, { date: TODAY }],
    ['a make-up date', { rescheduleGameDate: '2026-08-18' }, { date: TODAY, makeUpDate: '2026-08-18' }],
    ['a resumed game', { resumedFromDate: '2026-06-18' }, { resumedFrom: '2026-06-18' }],
    [
        'a second game with no time',
        { doubleHeader: 'Y', gameNumber: 2, status: { startTimeTBD: true } },
        { gameNumber: 2, startTimeSet: false },
    ],
    ['a spring game', { gameType: 'S' }, { stage: 'spring' }],
    ['a World Series game', { gameType: 'W' }, { stage: 'postseason' }],
    ['a game with no venue', { venue: undefined }, { venueName: 'Ballpark TBD' }],
])('reads %s', async (_name, listing, expected) => {
    expect(await gameFrom(listing)).toMatchObject(expected);
});

it('reads no dates as a day without games', async () => {
    expect(await gamesFrom({ dates: [] })).toEqual([]);
});

it('does not let one odd game fail the others', async () => {
    expect(await gamesFrom(aSchedule([{ gamePk: 9 }, aListing()]))).toMatchObject([{ gamePk: 1 }]);
});

it('fails when every game is odd', async () => {
    await expect(gamesFrom(aSchedule([{ gamePk: 9 }]))).rejects.toThrow('not in the expected shape');
});
