import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';

export function launchChromium(): Promise<Browser> {
    const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'chromium'));
    const executablePath = process.env.CHROME_PATH ?? onPath.find(existsSync);
    if (!executablePath) throw new Error('Chromium was not found. Put it on the PATH, or set CHROME_PATH.');
    return chromium.launch({ executablePath });
}
