import type { Locator, Page } from 'playwright-core';

// Long enough for a dialog, a label or a swipe to come to rest.
const SETTLE_MS = 450;

/** The browser preview, driven as a thumb would. */
export class PreviewPhone {
    constructor(
        private readonly page: Page,
        private readonly pathOf: (name: string) => string
    ) {}

    async tap(name: string | RegExp): Promise<void> {
        await this.control(name).click();
    }

    async type(label: string, text: string): Promise<void> {
        await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
    }

    async openTab(name: string): Promise<void> {
        await this.page.getByLabel(`${name} tab`).click();
    }

    async setDevPanel(control: string): Promise<void> {
        await this.tap('Dev panel');
        await this.page.getByRole('dialog').getByRole('button', { name: control, exact: true }).click();
        await this.page.waitForTimeout(SETTLE_MS);
    }

    async swipeLeft(name: RegExp): Promise<void> {
        await this.control(name).hover();
        const { y = 0, height = 0 } = (await this.control(name).boundingBox()) ?? {};
        await this.page.mouse.down();
        await this.page.mouse.move(4, y + height / 2, { steps: 12 });
        await this.page.mouse.up();
    }

    async followLink(path: string): Promise<void> {
        await this.page.goto(path);
    }

    /** Waits for the text that proves this is the screen meant. A `height` shows the whole of a long screen. */
    async shoot(name: string, proof: string | RegExp, height?: number): Promise<void> {
        const phone = this.page.viewportSize()!;
        await this.page.getByText(proof).filter({ visible: true }).first().waitFor();
        await this.page.setViewportSize({ ...phone, height: height ?? phone.height });
        await this.page.waitForTimeout(SETTLE_MS);
        await this.page.screenshot({ path: this.pathOf(name), style: '[aria-label="Dev panel"] { display: none }' });
        await this.page.setViewportSize(phone);
    }

    private control(name: string | RegExp): Locator {
        const named = { name, exact: true };
        return this.page.getByRole('button', named).or(this.page.getByRole('radio', named)).first();
    }
}
