// The real providers over real HTTP, with each request failing in each way.
import { TODAY } from '../../../../test/builders';
import { answerForADay, requestName } from '../../../../test/feedAnswers';
import { FAULTS, serveFeeds } from '../../../../test/feedServer';
import { createWorld, launch } from '../../../../test/world';
import { createMlbStats } from '../../../services/mlb/mlbStats';
import { createOpenMeteo } from '../../../services/openMeteo/openMeteo';
import { selectLastUpdated, selectMatchups, selectSlateFailure } from '../slateSelectors';

const feed = serveFeeds();
const JUNE = 'firstInnings 2026-06-01';
const SEVEN_HOURS_LATER = '2026-06-19T21:00:00Z';

function worldOnTheServer() {
    const address = { baseUrl: feed.url, timeoutMs: 1500 };
    return { ...createWorld(), stats: createMlbStats(address), weather: createOpenMeteo(address) };
}

describe.each(FAULTS)('%s', (_fault, faultyAnswer) => {
    function launchFailing(failing, world) {
        feed.reply = (url) => (requestName(url) === failing ? faultyAnswer : { body: answerForADay(url) });
        return launch(world);
    }

    describe('with nothing cached', () => {
        it('from the slate is a failure, not a day off', async () => {
            const state = (await launchFailing('slate', worldOnTheServer())).getState();
            expect([selectMatchups(state, TODAY), selectSlateFailure(state, TODAY)]).toEqual([null, expect.any(String)]);
        });

        it.each([
            ['starters', { prediction: { score: 55, complete: false }, chance: null }],
            ['teamBatting', { prediction: { score: 62, complete: false }, chance: null }],
            [JUNE, { prediction: { score: 58, complete: false }, chance: null }],
            ['firstInnings 2026-04-01', { prediction: { score: 58, complete: false }, chance: null }],
            ['weather', { prediction: { score: 66, complete: true }, chance: expect.any(Number) }],
            ['startersLastSeason', { prediction: { score: 63, complete: true }, chance: null }],
            ['teamsLastSeason', { prediction: { score: 63, complete: true }, chance: null }],
        ])('from %s leaves the rest of the score standing', async (failing, expected) => {
            expect((await launchFailing(failing, worldOnTheServer())).matchup().analysis).toMatchObject(expected);
        });
    });

    it.each(['slate', 'starters', 'teamBatting', JUNE, 'weather'])(
        'from %s keeps the cached score, and says from when',
        async (failing) => {
            const world = worldOnTheServer();
            await launchFailing(null, world);
            world.setClock(SEVEN_HOURS_LATER);
            const app = await launchFailing(failing, world);
            expect([app.prediction(), selectLastUpdated(app.getState(), TODAY)]).toMatchObject([
                { score: 63, complete: true },
                '2026-06-19T14:00:00.000Z',
            ]);
        }
    );
});
