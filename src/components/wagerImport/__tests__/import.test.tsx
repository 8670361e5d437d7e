import { screen } from '@testing-library/react-native';
import { aGame, aWager, final } from '../../../../test/builders';
import { renderApp, tap } from '../../../../test/renderApp';
import { createWorld, openStore } from '../../../../test/world';

const FILE = `Date,Game,Pick,Odds,Stake,Book
2026-06-19,PIT @ DET,NRFI,-120,10,A
2026-06-19,PIT @ DET,NRFI,+50,10,A
2026-06-19,PIT @ DET,YRFI,+110,5,A`;

async function chooseFile(text = FILE) {
    const world = createWorld({ pro: true, games: [aGame(final(0, 0))], wagers: [aWager()] });
    world.files.file = { name: 'bets.csv', text };
    await renderApp(world, '/settings');
    await tap('Import from CSV');
    await tap('Choose a CSV file');
    return world;
}

it.each([
    ['what will be added', 'PIT @ DET · YRFI · Lost'],
    ['what is already there', 'PIT @ DET · NRFI · Won'],
    ['what is refused', 'Row 3: odds are +50. Odds must be ≤ −100 or ≥ +100.'],
    ['the columns left out', 'Book'],
])('shows %s', async (_name, text) => {
    await chooseFile();
    expect(screen.getByText(text)).toBeVisible();
});

it('changes nothing until the user agrees', async () => {
    expect((await openStore(await chooseFile())).wagers()).toHaveLength(1);
});

it('adds the new wagers and goes to the log', async () => {
    await chooseFile();
    await tap('Add 1 wager');
    expect(screen.getByLabelText('Net profit: +3.33 units')).toBeVisible();
});

it('names the cause when a file is refused whole', async () => {
    await chooseFile('');
    expect(screen.getByText('The file is empty.')).toBeVisible();
});

it('is locked after Pro has lapsed', async () => {
    await renderApp(createWorld({ wagers: [aWager()] }), '/import');
    expect(screen.getByText('Unlock import')).toBeVisible();
    expect(screen.queryByText('Choose a CSV file')).toBeNull();
});
