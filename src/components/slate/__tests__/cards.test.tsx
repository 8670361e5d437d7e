import { FlashList } from '@shopify/flash-list';
import { screen, within } from '@testing-library/react-native';
import { aGame, aWager, CLUB, final, live } from '../../../../test/builders';
import { choose, pullToRefresh, renderApp, spokenNames, tap } from '../../../../test/renderApp';
import { createWorld, scoring } from '../../../../test/world';

const ROYALS_AT_RANGERS = { gamePk: 2, awayTeamId: CLUB.KC, homeTeamId: CLUB.TEX };

const show = (...games) => renderApp(createWorld({ games: games.map((game, index) => aGame({ gamePk: index + 1, ...game })) }));
const card = (name = /^Pirates at Tigers/) => within(screen.getByRole('button', { name }));

it('acceptance 1: a fresh install lists every game with its score and band, each as one sentence', async () => {
    await show({}, { ...ROYALS_AT_RANGERS, ...scoring(38) });
    expect(spokenNames(/no-run score/)).toEqual([
        'Pirates at Tigers, no-run score 52%, Neutral, 4:10 PM, Archer (R) against Baker (L)',
        'Royals at Rangers, no-run score 38%, Fade, 4:10 PM, Cole (R) against Cole (R)',
    ]);
});

describe('acceptance 2', () => {
    it('a score of 70 has a green Strong band', async () => {
        await show(scoring(70));
        expect(card().getByText('Strong')).toHaveStyle({ color: '#166534' });
    });

    it('a score of 70 is in the banner', async () => {
        await show(scoring(70));
        expect(spokenNames(/^Top play/)).toEqual(['Top play: PIT at DET, 70%, 4:10 PM']);
    });

    it('a score of 38 has the Fade band', async () => {
        await show(scoring(38));
        expect(card().getByText('Fade')).toBeVisible();
    });
});

it('acceptance 3: of four games over 65, the banner has the top three in order', async () => {
    await show(scoring(68), scoring(66), scoring(72), scoring(70));
    expect(spokenNames(/^Top play/).map((name) => name.match(/\d+%/)[0])).toEqual(['72%', '70%', '68%']);
});

it('acceptance 7: a game with no home pitcher says Pitcher TBD and is marked incomplete', async () => {
    await show({ homePitcherId: null });
    expect(card().getByText('Pitcher TBD')).toBeVisible();
    expect(card().getByText('Incomplete')).toBeVisible();
});

it('lists all 15 games when 3 lack a starter', async () => {
    await show(...Array.from({ length: 15 }, (_, index) => (index < 3 ? { awayPitcherId: null } : {})));
    expect(spokenNames(/no-run score/)).toHaveLength(15);
});

it.each([
    ['Postponed · Rain · Make-up Aug 18', { status: 'postponed', reason: 'Rain', makeUpDate: '2026-08-18' }],
    ['Cancelled', { status: 'postponed', interruption: 'cancelled' }],
    ['4:10 PM · Delayed', { interruption: 'delayed' }],
    ['Suspended · Top 5th', { ...live('top', 1, 0, 0, 5), interruption: 'suspended' }],
    ['After game 1 · Game 2', { gameNumber: 2, startTimeSet: false }],
    ['Time TBD · Postseason', { stage: 'postseason', startTimeSet: false }],
    ['4:10 PM · Spring training', { stage: 'spring' }],
    ['4 of 6 outs', live('bottom', 1, 0)],
    ['Run scored', live('top', 1, 2)],
    ['No run', final(0, 0)],
])('says "%s" on a card', async (text, game) => {
    await show(game);
    expect(card().getByText(text)).toBeVisible();
});

it('greys a postponed game', async () => {
    await show({ status: 'postponed', ...scoring(70) });
    expect(card().getByText('Strong')).toHaveStyle({ color: '#4b5563' });
});

it('gives a resumed game its status and runs, and no score', async () => {
    await show({ ...scoring(70), ...live('top', 0, 1, 2, 4), resumedFrom: '2026-06-18' });
    expect(spokenNames(/Pirates|Top play/)).toEqual([
        expect.stringMatching(/^Pirates at Tigers, Live, Resumed, Top 4th, first inning 1 to 2/),
    ]);
});

it('shows clubs and a park that it does not know', async () => {
    await show({ awayTeamId: 159, homeTeamId: 160, venueId: 9999, teamNames: { away: 'AL All-Stars', home: 'NL All-Stars' } });
    expect(card(/^AL All-Stars at NL All-Stars/).getByText('Incomplete')).toBeVisible();
});

it('marks a starter who changed after the game was shown', async () => {
    const world = createWorld();
    await renderApp(world);
    world.facts.games = [aGame({ homePitcherId: 70 })];
    await pullToRefresh();
    expect(card().getByText('New starter')).toBeVisible();
});

it('explains the Incomplete marks once while most clubs are under 10 games', async () => {
    await renderApp(createWorld({ firstInnings: [], games: [aGame(), aGame(ROYALS_AT_RANGERS)] }));
    expect(screen.getByText('Why these scores are incomplete')).toBeVisible();
});

it.each([
    ['No game is over 65. Highest: PIT @ DET, 52%', {}],
    ['Such games have had no run 58% of the time ›', scoring(70)],
    ['No run in 1 of 1 first inning. Strong games: 1 of 1.', { ...scoring(70), ...final(0, 0) }],
])('says "%s" in the banner', async (text, game) => {
    await show(game);
    expect(screen.getByText(text)).toBeVisible();
});

it('marks an incomplete score in the banner too', async () => {
    await renderApp(createWorld({ firstInnings: [], games: [aGame(scoring(70))] }));
    expect(card(/^Top play/).getByText('Incomplete')).toBeVisible();
});

it.each(['By score', 'By chance'])('sorts "%s"', async (order) => {
    await renderApp(createWorld({ pro: true, games: [aGame(), aGame({ ...ROYALS_AT_RANGERS, ...scoring(70) })] }));
    await tap('By start time');
    await choose(order);
    expect(screen.UNSAFE_getByType(FlashList).props.data.map(({ game }) => game.gamePk)).toEqual([2, 1]);
});

it.each([
    [true, 1],
    [false, 0],
])('with Pro %p, has %i line for the chance and fair price', async (pro, lines) => {
    await renderApp(createWorld({ pro }));
    expect(card().queryAllByText(/^Chance 5\d% · fair −1\d\d$/)).toHaveLength(lines);
});

it('shows the user’s wager on its game', async () => {
    await renderApp(createWorld({ pro: true, wagers: [aWager()] }));
    expect(card().getByText('Your NRFI −120')).toBeVisible();
});
