import { screen } from '@testing-library/react-native';
import { aGame, final } from '../../../../test/builders';
import { moveAppTo, renderApp, tap } from '../../../../test/renderApp';
import { createWorld } from '../../../../test/world';

const JANUARY = '2027-01-07T20:00:00Z';

it('loads yesterday from its arrow', async () => {
    await renderApp(createWorld({ games: [aGame({ date: '2026-06-18', ...final(0, 0) })] }));
    await tap('Previous day');
    expect(screen.getByText('Thu, Jun 18 · 1 game')).toBeVisible();
});

it.each([
    ['Previous day', 7],
    ['Next day', 2],
])('stops "%s" after %i days', async (arrow, days) => {
    await renderApp(createWorld());
    for (let day = 1; day < days; day++) await tap(arrow);
    expect(screen.getByRole('button', { name: arrow })).toBeEnabled();
    await tap(arrow);
    expect(screen.getByRole('button', { name: arrow })).toBeDisabled();
});

it('opens on today after days in the background', async () => {
    const world = createWorld({ at: '2026-05-02T18:00:00Z' });
    await renderApp(world);
    await moveAppTo('background');
    world.setClock('2026-05-06T18:00:00Z');
    await moveAppTo('active');
    expect(screen.getByText('Wed, May 6')).toBeVisible();
});

it('names spring training and Opening Day between seasons', async () => {
    await renderApp(createWorld({ at: JANUARY, calendar: { springStart: '2027-02-19', openingDay: '2027-03-25' } }));
    expect(screen.getByText('Spring training starts on February 19. Opening Day is March 25, 77 days from now.')).toBeVisible();
});

it('names no date before the calendar is out', async () => {
    await renderApp(createWorld({ at: JANUARY }));
    expect(screen.getByText('The league has nothing scheduled.')).toBeVisible();
});

it('names no date on a day off in the season', async () => {
    await renderApp(createWorld({ games: [], calendar: { springStart: '2026-02-20', openingDay: '2026-03-25' } }));
    expect(screen.getByText('The league has nothing scheduled.')).toBeVisible();
});
