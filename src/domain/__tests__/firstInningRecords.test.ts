import { CLUB } from '../../../test/builders';
import { halvesBefore, starterFirstInnings, teamFirstInnings } from '../firstInningRecords';
import { leagueSplits } from '../teamSplits';

const played = (gamePk, away, home, date = '2026-06-01') => ({
    gamePk,
    date,
    teamIds: { away: CLUB.PIT, home: CLUB.DET },
    starterIds: { away: 1, home: 2 },
    runs: { away, home },
});
const before19th = (games) => halvesBefore('2026-06-19', games);

it('counts games with a run, not runs', () => {
    const halves = before19th([played(1, 3, 0), played(2, 0, 1), played(3, 0, 1), played(4, 0, 0)]);
    expect(teamFirstInnings(CLUB.PIT, halves)).toMatchObject({
        firstInningScoredGames: 1,
        firstInningAllowedGames: 2,
        firstInningRate: 0.25,
    });
});

it('leaves out the day’s own games', () => {
    expect(before19th([played(1, 0, 0, '2026-06-19')])).toEqual([]);
});

it('counts a game that is listed twice once', () => {
    const halves = before19th([played(1, 1, 2, '2026-06-16'), played(1, 1, 2, '2026-06-17')]);
    expect(teamFirstInnings(CLUB.PIT, halves).gamesPlayed).toBe(1);
});

it('keeps a club’s last ten first innings, oldest first', () => {
    const halves = before19th(Array.from({ length: 12 }, (_, index) => played(index, index, 0)));
    expect(teamFirstInnings(CLUB.PIT, halves).recentRuns).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

it('charges a starter with the other club’s runs', () => {
    const halves = before19th([played(1, 3, 0), played(2, 0, 1), played(3, 2, 0)]);
    expect(starterFirstInnings(1, halves)).toEqual({ starts: 3, scoreless: 2, recentRuns: [0, 1, 0] });
});

describe('the rank', () => {
    const ranks = (games) => {
        const league = leagueSplits({ season: 2026, batting: [], halves: before19th(games), fetchedAt: null });
        return [CLUB.PIT, CLUB.DET, CLUB.KC].map((id) => league.find(({ teamId }) => teamId === id).firstInningRank);
    };

    it('is first for the club that scores most often, and none for a club without games', () => {
        expect(ranks([played(1, 0, 1)])).toEqual([2, 1, null]);
    });

    it('is shared by equal rates', () => {
        expect(ranks([played(1, 1, 4)])).toEqual([1, 1, null]);
    });
});
