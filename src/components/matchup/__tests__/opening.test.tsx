import { screen } from '@testing-library/react-native';
import { aGame, final } from '../../../../test/builders';
import { moveAppTo, renderApp, tap } from '../../../../test/renderApp';
import { createWorld, scoring } from '../../../../test/world';

it.each([
    ['card', /^Pirates at Tigers/],
    ['banner tile', /^Top play/],
])('opens from a %s without a request', async (_name, control) => {
    const world = createWorld({ pro: true, games: [aGame(scoring(70))] });
    await renderApp(world);
    world.takeRequests();
    world.setClock('2026-06-19T21:00:00Z');
    await tap(control);
    expect(screen.getByText('How the score adds up')).toBeVisible();
    expect(world.takeRequests()).toEqual([]);
});

it('shows a free user the starters’ names and none of their figures', async () => {
    await renderApp(createWorld(), '/game/2026-06-19/1');
    expect(screen.getByText('Ben Baker')).toBeVisible();
    expect(screen.queryByText(/^(ERA|Price check|Team batting|Park and weather|Log wager)$/)).toBeNull();
});

it('opens another day’s game from a link, with a way back', async () => {
    await renderApp(createWorld({ games: [aGame({ date: '2026-06-18', ...final(0, 2) })] }), '/game/2026-06-18/1');
    expect(screen.getByLabelText('Tigers runs in the first: 2')).toBeVisible();
    await tap('Back');
    expect(screen.getByText('Yesterday')).toBeVisible();
});

it.each(['/game/2026-06-19/999', '/game/2020-06-19/1', '/game/soon/1'])('has a proper screen for %s', async (link) => {
    await renderApp(createWorld(), link);
    expect(screen.getByText('Game not found')).toBeVisible();
});

it('offers no wager on a resumed game', async () => {
    await renderApp(createWorld({ pro: true, games: [aGame({ resumedFrom: '2026-06-18' })] }), '/game/2026-06-19/1');
    expect(screen.getByText(/This game began on June 18/)).toBeVisible();
    expect(screen.queryByText('Log wager')).toBeNull();
});

it('gives way to today after a night in the background', async () => {
    const world = createWorld();
    await renderApp(world, '/game/2026-06-19/1');
    await moveAppTo('background');
    world.setClock('2026-06-20T14:00:00Z');
    await moveAppTo('active');
    expect(screen.getByText('Sat, Jun 20')).toBeVisible();
});
