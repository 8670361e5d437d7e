import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { aGame, aPitcher, AVERAGE_PITCHING, CLUB, live, VENUE } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { createWorld, scoring } from '../../../../test/world';

const GAME = '/game/2026-06-19/1';
const openGame = (game = {}, facts = {}) => renderApp(createWorld({ pro: true, games: [aGame(game)], ...facts }), GAME);

async function openGameWithout(call) {
    const world = createWorld({ pro: true });
    world.feed[call].mockRejectedValue(new Error('500'));
    await renderApp(world, GAME);
}

function homeStarterWith(line) {
    return {
        pitchers: [
            aPitcher(),
            aPitcher({ playerId: 2, name: 'Ben Baker', lastName: 'Baker', line: { ...AVERAGE_PITCHING, ...line } }),
        ],
    };
}

describe('starting pitchers', () => {
    it('stand side by side', async () => {
        await openGame({ homePitcherId: 70 });
        expect(screen.getAllByLabelText(/: Archer /).map(({ props }) => props['aria-label'])).toEqual([
            'ERA: Archer 4.20, Cole 1.00',
            'WHIP: Archer 1.30, Cole 0.78',
            'Innings pitched: Archer 90.0, Cole 90.0',
            'Strikeouts: Archer 22%, Cole 22%',
            'Walks: Archer 8%, Cole 8%',
            'Scoreless 1st innings: Archer —, Cole —',
        ]);
    });

    it('have the first innings of their last five starts', async () => {
        const start = (runs, gamePk) => ({
            gamePk,
            date: '2026-05-01',
            teamIds: { away: CLUB.PIT, home: CLUB.KC },
            starterIds: { away: 1 },
            runs: { away: 9, home: runs },
        });
        await openGame({}, { firstInnings: [3, 0, 0, 1, 0, 2].map(start) });
        expect(screen.getByLabelText('First-inning runs against Archer, oldest first: 0, 0, 1, 0, 2')).toBeVisible();
    });

    it('under 10 innings are said to be scored as Pitcher TBD', async () => {
        await openGame({}, homeStarterWith({ outs: 2 }));
        expect(screen.getByText(/Ben Baker has pitched under 10 innings this season. He is scored as “Pitcher TBD”/)).toBeVisible();
    });

    it('under 10 innings show last season', async () => {
        await openGame({}, homeStarterWith({ outs: 2 }));
        expect(screen.getByText('Baker in 2025: 4.20 ERA, 1.30 WHIP, 90.0 innings.')).toBeVisible();
    });
});

describe('team batting', () => {
    it('leads with the OPS against the hand that each club faces', async () => {
        await openGame({}, { ops: { opsVsL: 0.64, opsVsR: 0.751 } });
        const [pirates, tigers] = screen.getAllByText(/^\.\d+ OPS/);
        expect(pirates).toHaveTextContent('.640 OPS vs LHP (.751 vs RHP)');
        expect(tigers).toHaveTextContent('.751 OPS vs RHP (.640 vs LHP)');
    });

    it('gives the count and rank behind each first-inning rate', async () => {
        await openGame();
        expect(screen.getAllByText('27 of 100 games · 1st of 30')).toHaveLength(2);
    });

    it('that failed is named, with what stood in', async () => {
        await openGameWithout('getTeamBatting');
        expect(screen.getByText('Team batting could not be loaded. A .720 OPS stands in.')).toBeVisible();
    });
});

describe('park and weather', () => {
    it('draws, names and scores one and the same wind', async () => {
        await openGame({}, { wind: { windSpeedKph: 19.3, windFromDeg: 150 } });
        expect(screen.UNSAFE_getAllByType(Path).at(-1).props.transform).toMatch(/^rotate\(180 /);
        expect(screen.getByText('12 mph in')).toBeVisible();
        expect(screen.getByLabelText('Wind, top: 12 in, +2.0 points')).toBeVisible();
    });

    it('says so when a wind that rounds to 10 mph is just too light to count', async () => {
        await openGame({}, { wind: { windSpeedKph: 15.9, windFromDeg: 330 } });
        expect(screen.getByText('to center field · no effect on the score')).toBeVisible();
    });

    it('has the reading now for a game today', async () => {
        await openGame({}, { wind: { windSpeedKph: 8, windFromDeg: 330 } });
        expect(screen.getByText('Now: 5 mph out, 72°F')).toBeVisible();
    });

    it('acceptance 8: a dome in a strong wind has a wind effect of 0', async () => {
        await openGame({ venueId: VENUE.dome }, { wind: { windSpeedKph: 50, windFromDeg: 179 } });
        expect(screen.getAllByLabelText(/^Wind, (top|bottom): —, 0.0 points$/)).toHaveLength(2);
    });

    it.each([
        ['closed', 'Roof closed'],
        [null, 'Roof not announced'],
    ])('with a retractable roof %p says "%s"', async (announcedRoof, text) => {
        await openGame({ venueId: VENUE.retractable, announcedRoof });
        expect(screen.getByText(text)).toBeVisible();
    });

    it('says when the weather is unavailable', async () => {
        await openGameWithout('getWeather');
        expect(screen.getByText('Weather unavailable')).toBeVisible();
    });
});

describe('how the score adds up', () => {
    it('ends with the two halves multiplied', async () => {
        await openGame(scoring(70));
        expect(screen.getByText('83.6% × 83.6% = 70%')).toBeVisible();
    });

    it('shows what the floor gave back to a starter with a 24.20 ERA', async () => {
        await openGame({}, homeStarterWith({ earnedRuns: 242 }));
        expect(screen.getByText('Held to 40–90%')).toBeVisible();
        expect(screen.getByText('+8.0')).toBeVisible();
    });
});

it('says when a score was worked out after first pitch', async () => {
    await openGame(live('top', 1));
    expect(screen.getByText('Worked out after first pitch')).toBeVisible();
});
