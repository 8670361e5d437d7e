import type { PreviewPhone } from './previewPhone';

const WHOLE_GAME = 2250;

async function asFreeUser(phone: PreviewPhone): Promise<void> {
    await phone.shoot('today', 'Score over 65');
    await phone.tap(/^Top play: BOS at SEA/);
    await phone.shoot('game-free', 'Why this game scores');
    await phone.tap('Back');
    await phone.openTab('Wagers');
    await phone.shoot('wagers-locked', 'Unlock the wager log');
    await phone.openTab('Trends');
    await phone.shoot('trends', 'Season by season');
    await phone.shoot('trends-whole', 'Season by season', 1400);
    await phone.tap('Teams');
    await phone.shoot('trends-locked', 'Unlock team trends');
}

async function subscribing(phone: PreviewPhone): Promise<void> {
    await phone.tap('Unlock team trends');
    await phone.shoot('paywall', 'Save 50%');
    await phone.setDevPanel('Waits');
    await phone.tap(/^Subscribe/);
    await phone.shoot('paywall-pending', 'Your purchase is pending');
    await phone.setDevPanel('Approve purchase');
    await phone.shoot('trends-teams', 'First inning, 2026');
    await phone.tap('Parks');
    await phone.shoot('trends-parks', 'Coors Field');
}

async function loggingWagers(phone: PreviewPhone): Promise<void> {
    await phone.openTab('Wagers');
    await phone.shoot('wagers-empty', 'No wagers yet');
    await phone.tap('Log wager');
    await phone.type('Odds', '+50');
    await phone.tap('Save');
    await phone.shoot('wager-form-errors', 'Odds must be');
    await phone.tap('Pick the game');
    await phone.shoot('game-picker', 'Reds @ Yankees');
    await phone.tap(/^Brewers at Braves, Fri/);
    await phone.type('Odds', '-115');
    await phone.type('Stake', '10');
    await phone.shoot('wager-form', 'To win 8.70');
    await phone.tap('Save');
    await phone.shoot('wager-saved', 'Saved');
    await phone.tap('Export and import');
    await phone.tap('Import from CSV');
    await phone.shoot('import', 'What the file needs');
    await phone.tap('Choose a CSV file');
    await phone.shoot('import-preview', 'Refused rows');
    await phone.tap(/^Add \d+ wagers/);
}

async function duringFirstInnings(phone: PreviewPhone): Promise<void> {
    await phone.setDevPanel('First innings');
    await phone.openTab('Today');
    await phone.shoot('today-live', 'of 6 outs', 1400);
    await phone.tap(/^Reds at Yankees/);
    await phone.shoot('game', 'Price check');
    await phone.type('Your price', '125');
    await phone.shoot('game-whole', 'Worse than fair', WHOLE_GAME);
    await phone.tap('Back');
    await phone.openTab('Wagers');
    await phone.shoot('wagers', 'Net profit');
    await phone.tap(/^MIL at ATL/);
    await phone.shoot('wager-edit', 'Edit wager');
    await phone.tap('Delete');
    await phone.shoot('wager-delete', 'Delete this wager?');
    await phone.tap('Cancel');
    await phone.tap('Close');
    await phone.swipeLeft(/^MIL at ATL/);
    await phone.shoot('wager-swiped', 'Net profit');
}

async function inSettings(phone: PreviewPhone): Promise<void> {
    await phone.openTab('Settings');
    await phone.shoot('settings', 'Annual · active', 1080);
    await phone.tap(/^Units/);
    await phone.shoot('settings-choice', '°C, km/h');
    await phone.tap('°F, mph');
    const topics = {
        'How the score works': 'Two halves',
        'Responsible betting': 'Someone to talk to',
        'Data sources and disclaimer': 'Games and stats',
        'Privacy and terms': 'Terms of use',
    };
    for (const [index, [title, proof]] of Object.entries(topics).entries()) {
        await phone.tap(title);
        await phone.shoot(`about-${index + 1}`, proof);
        await phone.tap('Back');
    }
}

async function onOtherDays(phone: PreviewPhone): Promise<void> {
    await phone.setDevPanel('Morning');
    await phone.openTab('Today');
    await phone.tap('Next day');
    await phone.tap('Next day');
    await phone.shoot('day-ahead', 'Pitcher TBD');
    await phone.tap(/^Nationals at Rays/);
    await phone.shoot('game-incomplete', 'This score is incomplete', WHOLE_GAME);
    await phone.tap('Back');
    await phone.setDevPanel('All final');
    await phone.tap('Previous day');
    await phone.shoot('day-finished', 'How the day went', 1700);
    await phone.setDevPanel('Offline');
    await phone.shoot('offline', 'Last updated');
    await phone.tap('Previous day');
    await phone.shoot('no-connection', 'No connection');
    await phone.setDevPanel('Offline');
    await phone.tap(/Resumed/);
    await phone.shoot('game-resumed', 'This game began on June 16');
    await phone.tap('Back');
}

async function inWinter(phone: PreviewPhone): Promise<void> {
    await phone.setDevPanel('Winter');
    await phone.shoot('no-games', 'Opening Day');
    await phone.tap('Team first-inning rates');
    await phone.shoot('trends-last-season', 'This is last season');
    await phone.setDevPanel('Expire');
    await phone.openTab('Wagers');
    await phone.shoot('wagers-lapsed', 'Your log is read-only');
    await phone.followLink('/game/2026-06-19/1');
    await phone.shoot('game-not-found', 'Game not found');
}

/** Every screen, in the order that a new user might meet them. Each part starts where the last one ended. */
export async function tour(phone: PreviewPhone): Promise<void> {
    await phone.followLink('/');
    for (const part of [asFreeUser, subscribing, loggingWagers, duringFirstInnings, inSettings, onOtherDays, inWinter])
        await part(phone);
}
