import { screen } from '@testing-library/react-native';
import { MORNING } from '../../../../test/builders';
import { renderApp, tap } from '../../../../test/renderApp';
import { createWorld } from '../../../../test/world';

it.each(['/nowhere', '/about/nothing'])('leads from the unknown link %s to the games', async (link) => {
    await renderApp(createWorld(), link);
    await tap('See the games');
    expect(screen.getByText('All games')).toBeVisible();
});

it('has a way out of a crash caused by the cache', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const world = createWorld();
    await world.storage.setItem(
        'cache/1/slate/2026-06-19',
        JSON.stringify({ data: [{ gamePk: 1 }], fetchedAt: MORNING, covers: [] })
    );
    await renderApp(world);
    await tap('Reload the stats');
    expect(screen.getByText('Pirates')).toBeVisible();
});
