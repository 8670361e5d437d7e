import { cp } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { messageOf } from '../src/utils/errors';
import { launchChromium } from './chromium';
import { runCommand } from './command';
import { startDevServer } from './screenshots/devServer';
import { PreviewPhone } from './screenshots/previewPhone';
import { tour } from './screenshots/tour';

const PHONE = { width: 390, height: 844 };
const README_PICTURES = ['today-light', 'game-dark', 'wagers-light', 'trends-dark'];

// The first visit waits for Metro to build the whole bundle.
const BUNDLE_TIMEOUT_MS = 600_000;

/** Returns what went wrong, console errors included. */
async function shootTheme(browser: Browser, baseURL: string, width: number, colorScheme: 'light' | 'dark'): Promise<string[]> {
    const viewport = { ...PHONE, width };
    const page = await browser.newPage({ baseURL, viewport, colorScheme, deviceScaleFactor: 2, timezoneId: 'America/New_York' });
    page.setDefaultNavigationTimeout(BUNDLE_TIMEOUT_MS);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    const pathOf = (name: string): string => `build/screenshots/${width}/${name}-${colorScheme}.png`;
    await tour(new PreviewPhone(page, pathOf)).catch(async (error: unknown) => {
        errors.push(`The tour stopped at ${pathOf('stopped')}: ${messageOf(error)}`);
        await page.screenshot({ path: pathOf('stopped') });
    });
    return errors;
}

runCommand(async () => {
    const { values } = parseArgs({ options: { width: { type: 'string', default: String(PHONE.width) } } });
    const width = Number(values.width);

    const browser = await launchChromium();
    const starting = startDevServer();
    try {
        const { url } = await starting;
        const errors = await Promise.all([shootTheme(browser, url, width, 'light'), shootTheme(browser, url, width, 'dark')]);
        if (errors.flat().length > 0) throw new Error([...new Set(errors.flat())].join(' | '));
    } finally {
        await browser.close();
        (await starting).stop();
    }

    for (const name of width === PHONE.width ? README_PICTURES : [])
        await cp(`build/screenshots/${width}/${name}.png`, `docs/images/${name}.png`);
    console.log(`The pictures are in build/screenshots/${width}.`);
});
