import { act, screen } from '@testing-library/react-native';
import { CLUB } from '../../../../test/builders';
import { choose, renderApp, tap } from '../../../../test/renderApp';
import { createWorld, launch } from '../../../../test/world';

const TIGERS_SCORED = [
    { gamePk: 9, date: '2026-05-01', teamIds: { away: CLUB.PIT, home: CLUB.DET }, starterIds: {}, runs: { away: 0, home: 1 } },
];
const tableLines = () => screen.getAllByLabelText(/^\d+(st|nd|rd|th), /).map(({ props }) => props['aria-label']);

it('shows a free user each band’s record', async () => {
    await renderApp(createWorld(), '/trends');
    expect(screen.getByLabelText('2026, Strong 51% of 49, Neutral 50% of 2294, Fade 43% of 86')).toBeVisible();
});

it('credits Retrosheet beside the record', async () => {
    await renderApp(createWorld(), '/trends');
    expect(screen.getByText(/copyrighted by Retrosheet/)).toBeVisible();
});

it.each([
    ['Teams', 'Unlock team trends'],
    ['Parks', 'Unlock park factors'],
])('locks %s for a free user', async (view, lock) => {
    await renderApp(createWorld(), '/trends');
    await choose(view);
    expect(screen.getByText(lock)).toBeVisible();
});

it.each([
    ['teams', '1st, Tigers, Scores 100%, Allows 0%'],
    ['parks', '1st, Coors Field, Open air, run factor 125, 1.25× runs'],
])('ranks all 30 %s', async (view, first) => {
    await renderApp(createWorld({ pro: true, firstInnings: TIGERS_SCORED }), `/trends?view=${view}`);
    expect([tableLines().length, tableLines()[0]]).toEqual([30, first]);
});

it('sorts clubs by how often they allow a run', async () => {
    await renderApp(createWorld({ pro: true, firstInnings: TIGERS_SCORED }), '/trends?view=teams');
    await tap('Scores in the 1st');
    await choose('Allows in the 1st');
    expect(tableLines()[0]).toBe('1st, Pirates, Allows 100%, Scores 0%');
});

it('leads from a winter’s day to last season’s clubs, and says so', async () => {
    await renderApp(createWorld({ at: '2027-01-07T20:00:00Z', pro: true, firstInnings: TIGERS_SCORED }));
    await tap('Team first-inning rates');
    expect(screen.getByText(/This is last season, 2026/)).toBeVisible();
    expect(tableLines()[0]).toMatch('Tigers');
});

it('shows no rates when a month is missing', async () => {
    const world = createWorld({ pro: true });
    world.feed.getFirstInnings.mockRejectedValue(new Error('500'));
    await renderApp(world, '/trends?view=teams');
    expect(screen.getByText('The season could not be loaded')).toBeVisible();
});

it('loads last season when the network comes back in March', async () => {
    const world = createWorld({ at: '2027-03-10T20:00:00Z', pro: true });
    world.network.setOnline(false);
    await renderApp(world, '/trends?view=teams');
    act(() => world.network.setOnline(true));
    expect(await screen.findByText(/This is last season, 2026/)).toBeVisible();
});

it('says when the clubs were last updated, without the day if that is today', async () => {
    const world = createWorld({ pro: true });
    await launch(world);
    world.setClock('2026-06-19T21:00:00Z');
    world.network.setOnline(false);
    await renderApp(world, '/trends?view=teams');
    expect(screen.getByText('Last updated 7:00 AM')).toBeVisible();
});
