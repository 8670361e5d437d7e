import { aGame, final, live } from '../../../test/builders';
import { bandOf } from '../band';
import { bannerOf } from '../banner';
import { sortSlate } from '../slateOrder';

const scored = (score, game = {}, chance = null) => ({
    game: aGame(game),
    analysis: { prediction: { score, band: bandOf(score) }, chance },
});
const scoresOf = (matchups) => matchups.map(({ analysis }) => analysis.prediction.score);

describe('the banner', () => {
    it('keeps a live game, and drops a final or postponed one', () => {
        const slate = [scored(70, final(0, 0)), scored(69, { status: 'postponed' }), scored(68, live('top', 1))];
        expect(scoresOf(bannerOf(slate).plays)).toEqual([68]);
    });

    it('names the highest game left when none is strong', () => {
        expect(bannerOf([scored(50), scored(65), scored(70, final(0, 0))])).toEqual({
            kind: 'highest',
            highest: scored(65),
            strongOnesAreOver: true,
        });
    });

    it('says how a finished day went, without its rain-outs and resumed games', () => {
        const slate = [
            scored(70, final(0, 0)),
            scored(50, final(1, 0)),
            scored(70, { status: 'postponed' }),
            { game: aGame({ ...final(0, 0), resumedFrom: '2026-06-18' }), analysis: null },
        ];
        expect(bannerOf(slate)).toEqual({ kind: 'recap', all: { games: 2, noRun: 1 }, strong: { games: 1, noRun: 1 } });
    });

    it('counts a day as finished though a game is suspended in the fifth', () => {
        expect(bannerOf([scored(50, { ...live('top', 1, 0, 0, 5), interruption: 'suspended' })]).kind).toBe('recap');
    });
});

describe('the order', () => {
    it('by time puts a game with no set time last', () => {
        const slate = [
            scored(1, { startTime: '2026-06-19T07:33:00Z', startTimeSet: false }),
            scored(2),
            scored(3, { startTime: '2026-06-19T17:05:00Z' }),
        ];
        expect(scoresOf(sortSlate(slate, 'time'))).toEqual([3, 2, 1]);
    });

    it('by time keeps a delayed game in its place, however the feed lists it', () => {
        const slate = [scored(3, { gamePk: 3 }), scored(1, { gamePk: 1 }), scored(2, { gamePk: 2, interruption: 'delayed' })];
        expect(scoresOf(sortSlate(slate, 'time'))).toEqual([1, 2, 3]);
    });

    it('by score puts a postponed game last', () => {
        expect(scoresOf(sortSlate([scored(70, { status: 'postponed' }), scored(40), scored(60)], 'score'))).toEqual([60, 40, 70]);
    });

    it('by chance puts a game without one last', () => {
        expect(scoresOf(sortSlate([scored(70), scored(60, {}, 0.48), scored(50, {}, 0.55)], 'chance'))).toEqual([50, 60, 70]);
    });
});
