import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Modal, Platform } from 'react-native';
import { aWager } from '../../../../test/builders';
import { choose, renderApp, tap } from '../../../../test/renderApp';
import { createWorld, openStore } from '../../../../test/world';

async function openSettings(changes = { pro: true }) {
    const world = createWorld(changes);
    await renderApp(world, '/settings');
    return world;
}

async function goToTheGame() {
    await tap('Today tab');
    await tap(/^Pirates at Tigers/);
}

it('acceptance 12: on a new phone, Restore unlocks Pro and the wager list is empty', async () => {
    const world = createWorld();
    world.billing.subscribe('annual');
    world.billing.needsRestore = true;
    await renderApp(world, '/settings');
    expect(screen.getByText('Get Six Outs Pro')).toBeVisible();

    await tap('Restore purchases');
    expect(screen.getByText('Annual · active')).toBeVisible();

    await tap('Wagers tab');
    expect(screen.getByText('No wagers yet — log one from a game.')).toBeVisible();
});

it('opens the store to manage the subscription', async () => {
    const opening = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openSettings();
    await tap('Manage subscription');
    expect(opening).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

it('holds metric units on a game', async () => {
    await openSettings();
    await tap(/Units/);
    await choose('°C, km/h');
    await goToTheGame();
    expect(screen.getByText('Now: 0 km/h cross, 22°C')).toBeVisible();
});

it('holds decimal odds on every screen', async () => {
    const americanOdds = () => screen.queryAllByText(/[−+]1\d\d\b/);
    await openSettings({ pro: true, wagers: [aWager()] });
    await tap(/Odds format/);
    await choose('Decimal');
    await tap('Wagers tab');
    expect(screen.getByText('Jun 19 · 1.83 · 10 units')).toBeVisible();
    await tap('Today tab');
    expect(americanOdds()).toEqual([]);
    await goToTheGame();
    expect(americanOdds()).toEqual([]);
});

it('turns dark on a phone that is set to light', async () => {
    await openSettings();
    await tap(/Appearance/);
    await choose('Dark');
    expect(screen.getByText('Odds format')).toHaveStyle({ color: '#f9fafb' });
});

it.each([
    ['Delete them all', 0],
    ['Cancel', 1],
])('asks before clearing all wagers, and after "%s" holds %i', async (answer, left) => {
    const world = await openSettings({ wagers: [aWager()] });
    await tap('Clear all wagers');
    await tap(answer);
    expect((await openStore(world)).wagers()).toHaveLength(left);
});

it('closes a dialog on Android’s back button', async () => {
    await openSettings();
    const android = jest.replaceProperty(Platform, 'OS', 'android');
    await tap('Clear all wagers');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    android.restore();
    expect(screen.queryByText('Clear all wagers?')).toBeNull();
});

it('exports the log after Pro has lapsed', async () => {
    const { files } = await openSettings({ wagers: [aWager()] });
    await tap('Export as CSV');
    expect(files.file).toEqual({
        name: 'six-outs-wagers-2026-06-19.csv',
        text: expect.stringContaining('2026-06-19,PIT @ DET,,NRFI,-120,10'),
    });
});

it.each([
    ['How the score works', /Each half of the first inning starts at 72%/],
    ['Responsible betting', /1-800-GAMBLER/],
    ['Data sources and disclaimer', /copyrighted by Retrosheet/],
    ['Privacy and terms', /collects no data/],
])('opens "%s"', async (title, text) => {
    await openSettings();
    await tap(title);
    expect(screen.getByText(text)).toBeVisible();
});
