import { CLUB, TODAY } from '../../../../test/builders';
import { aFinalListing, aListing, anOuting, aPerson, aSchedule, aTeamSplit } from '../../../../test/feedAnswers';
import { serveFeeds } from '../../../../test/feedServer';
import { createMlbStats } from '../mlbStats';

const feed = serveFeeds();

function statsAnswering(body) {
    feed.reply = { body };
    return createMlbStats({ baseUrl: feed.url });
}

describe('pitchers', () => {
    const pitchersFrom = (...people) => statsAnswering({ people }).getPitchersBefore(TODAY, [1, 2]);

    it('are asked for together, with the query encoded once', async () => {
        await pitchersFrom();
        expect(feed.requests.map(({ searchParams }) => [searchParams.get('personIds'), searchParams.get('hydrate')])).toEqual([
            ['1,2', 'stats(group=[pitching],type=[gameLog],season=2026)'],
        ]);
    });

    it('have the sum of their outings before the day', async () => {
        const [{ line }] = await pitchersFrom(aPerson([anOuting('2026-06-07'), anOuting('2026-06-13'), anOuting(TODAY)]));
        expect(line).toEqual({ outs: 36, earnedRuns: 4, hits: 10, walks: 2, strikeouts: 14, homeRuns: 2, battersFaced: 48 });
    });

    it('have no postseason outings in their line', async () => {
        const [{ line }] = await pitchersFrom(aPerson([{ ...anOuting('2026-06-07'), gameType: 'D' }]));
        expect(line.outs).toBe(0);
    });

    it.each([
        ['no stats key', undefined],
        ['no stats', []],
        ['no splits', [{ splits: [] }]],
    ])('keep their name and hand with %s', async (_name, stats) => {
        expect(await pitchersFrom(aPerson([], { stats }))).toMatchObject([{ lastName: 'Archer', hand: 'R', line: { outs: 0 } }]);
    });

    it('have no hand unless it is left or right', async () => {
        expect(await pitchersFrom(aPerson([], { pitchHand: { code: 'S' } }))).toMatchObject([{ hand: null }]);
    });

    it('leave out a man whose log has a hole, rather than sum the rest of it', async () => {
        const holed = aPerson([anOuting('2026-06-01'), anOuting('2026-06-07', { earnedRuns: undefined })]);
        expect(await pitchersFrom(holed, aPerson([], { id: 2 }))).toMatchObject([{ playerId: 2 }]);
    });

    it('take a traded man’s season from its total alone', async () => {
        const splits = [300, 200, 100].map((outs) => anOuting(undefined, { outs }));
        expect(await statsAnswering({ people: [aPerson(splits)] }).getPitcherSeasons(2025, [1])).toMatchObject([
            { line: { outs: 300 } },
        ]);
    });
});

describe('team batting', () => {
    const battingFrom = (...splits) => statsAnswering({ stats: [{ splits }] }).getTeamBatting(2026);

    it('joins a club’s two rows', async () => {
        expect(await battingFrom(aTeamSplit(CLUB.PIT, 'vr', '.706'), aTeamSplit(CLUB.PIT, 'vl', '1.012'))).toEqual([
            {
                teamId: CLUB.PIT,
                opsVsL: 1.012,
                opsVsR: 0.706,
                line: { atBats: 200, hits: 50, walks: 18, hitByPitch: 2, sacFlies: 4, totalBases: 80 },
            },
        ]);
    });

    it('has no OPS where the feed prints dashes or has no row', async () => {
        expect(await battingFrom(aTeamSplit(CLUB.PIT, 'vl', '.---'))).toMatchObject([{ opsVsL: null, opsVsR: null }]);
    });

    it('asks for more than the default page of 50 rows', async () => {
        await battingFrom();
        expect(feed.requests[0].searchParams.get('limit')).toBe('100');
    });

    it('is empty before Opening Day', async () => {
        expect(await statsAnswering({ stats: [] }).getTeamBatting(2027)).toEqual([]);
    });

    it('cannot be empty for last season', async () => {
        await expect(statsAnswering({ stats: [] }).getTeamTotals(2025)).rejects.toThrow('not in the expected shape');
    });
});

describe('a month of first innings', () => {
    const monthFrom = (body) => statsAnswering(body).getFirstInnings('2026-06');

    it('has a rain-out’s make-up and a suspended game once each, on the day they ended', async () => {
        const first = [
            aListing({ gamePk: 1, status: { codedGameState: 'D' } }),
            aFinalListing(1, 2, { gamePk: 2, resumeGameDate: '2026-06-17' }),
        ];
        const second = [aFinalListing(0, 0, { gamePk: 1 }), aFinalListing(1, 2, { gamePk: 2 })];
        const dates = [...aSchedule(first, '2026-06-16').dates, ...aSchedule(second, '2026-06-17').dates];
        expect((await monthFrom({ dates })).played).toMatchObject([
            { gamePk: 1, date: '2026-06-17', runs: { away: 0, home: 0 } },
            { gamePk: 2, date: '2026-06-17', runs: { away: 1, home: 2 } },
        ]);
    });

    it.each([
        ['D', true],
        ['S', false],
        ['U', false],
    ])('with a game coded %s has allOver %s', async (codedGameState, allOver) => {
        const body = aSchedule([aFinalListing(0, 0), aListing({ gamePk: 2, status: { codedGameState } })]);
        expect((await monthFrom(body)).allOver).toBe(allOver);
    });
});

describe('the calendar', () => {
    it('gives the start of spring and Opening Day', async () => {
        const seasons = [{ springStartDate: '2027-02-19', regularSeasonStartDate: '2027-03-25' }];
        expect(await statsAnswering({ seasons }).getCalendar(2027)).toEqual({
            springStart: '2027-02-19',
            openingDay: '2027-03-25',
        });
    });

    it('gives no dates until it is published', async () => {
        expect(await statsAnswering({ seasons: [] }).getCalendar(2028)).toEqual({ springStart: null, openingDay: null });
    });
});
