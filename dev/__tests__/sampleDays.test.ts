import { selectMatchups } from '../../src/state/slate/slateSelectors';
import { previewImport } from '../../src/state/wagers/wagerFiles';
import { TODAY } from '../../test/builders';
import { createWorld, launch } from '../../test/world';
import { createSampleLeague } from '../sampleDays/sampleLeague';
import { SAMPLE_WAGER_FILE } from '../sampleDays/sampleWagers';
import { createStandInFeeds } from '../standIns/standInFeeds';

function launchOnSampleDays() {
    const world = createWorld();
    return launch({ ...world, ...createStandInFeeds(createSampleLeague(world.now), world.network) });
}

it('open on a morning with 14 games to come, all with complete scores', async () => {
    const slate = selectMatchups((await launchOnSampleDays()).getState(), TODAY);
    expect(slate.map(({ game, analysis }) => [game.status, analysis.prediction.complete])).toEqual(
        Array(14).fill(['scheduled', true])
    );
});

it('have a game for every sample wager but the one meant to be refused', async () => {
    const app = await launchOnSampleDays();
    const { refused } = await app.dispatch(previewImport({ size: 0, text: async () => SAMPLE_WAGER_FILE.text }));
    expect(refused).toMatchObject([{ reason: '"Yankees ML" is not an NRFI or YRFI pick.' }]);
});
