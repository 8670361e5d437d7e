// The made-up game has a chance of about 51%.
import { screen } from '@testing-library/react-native';
import { choose, renderApp, tap, type } from '../../../../test/renderApp';
import { createWorld } from '../../../../test/world';

const openGame = (world = createWorld({ pro: true })) => renderApp(world, '/game/2026-06-19/1');

it.each([
    ['175', 'Worse than fair. Needs 63.6% to break even.'],
    ['105', 'Close to fair. Needs 51.2% to break even.'],
    ['+150', 'Better than fair. Needs 40.0% to break even.'],
    ['50', 'Odds must be ≤ −100 or ≥ +100'],
])('answers a price typed as %s', async (price, answer) => {
    await openGame();
    await type('Your price', price);
    expect(screen.getByText(answer)).toBeVisible();
});

it('carries the side and price into Log wager', async () => {
    await openGame();
    await choose('YRFI');
    await type('Your price', '125');
    await tap('Log wager');
    expect(screen.getByRole('radio', { name: 'YRFI · a run' })).toBeChecked();
    expect(screen.getByLabelText('Odds')).toHaveDisplayValue('125');
});

it('has no chance when last season could not be loaded', async () => {
    const world = createWorld({ pro: true });
    world.feed.getTeamTotals.mockRejectedValue(new Error('500'));
    await openGame(world);
    expect(screen.getByText(/There is no chance or fair price/)).toBeVisible();
});

it('leads to the track record', async () => {
    await openGame();
    await tap('Track record ›');
    expect(screen.getByText('Season by season')).toBeVisible();
});
