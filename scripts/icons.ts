// Draws the app's icons and its splash image from assets/icon.svg.
import { readFile } from 'node:fs/promises';
import { launchChromium } from './chromium';
import { runCommand } from './command';

const SIDE = 1024;

const NO_GROUND = '#ground { display: none }';
// An Android launcher may cut away everything outside a circle 66/108 as wide as the image.
const IN_SAFE_ZONE = 'svg { scale: 0.6 }';
// Android tints a themed icon itself, and reads only where it is opaque.
const ONE_COLOUR = '#plate { fill: none; stroke: white } #lamps { fill: white }';

const STYLES_BY_FILE = {
    'assets/icon.png': [],
    'assets/splash-icon.png': [NO_GROUND],
    'assets/adaptive-icon.png': [NO_GROUND, IN_SAFE_ZONE],
    'assets/monochrome-icon.png': [NO_GROUND, IN_SAFE_ZONE, ONE_COLOUR],
};

runCommand(async () => {
    const svg = await readFile('assets/icon.svg', 'utf8');
    const browser = await launchChromium();
    const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
    for (const [path, styles] of Object.entries(STYLES_BY_FILE)) {
        await page.setContent(`<style>body { margin: 0 } svg { display: block } ${styles.join(' ')}</style>${svg}`);
        await page.screenshot({ path, omitBackground: true });
        console.log(path);
    }
    await browser.close();
});
