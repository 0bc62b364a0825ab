import type {Locator, Page, TestInfo} from '@playwright/test';

/** Drives the preview as a user would: by role and by visible text. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
    private readonly testInfo: TestInfo,
  ) {}

  /** Opens the app with the preview's URL `parameters`. A second call relaunches. */
  async launch(parameters: Record<string, string> = {}): Promise<void> {
    const query = new URLSearchParams({apiUrl: this.apiUrl, ...parameters});
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('tab', {name: 'Market'}).waitFor();
  }

  /** Provides version 1 documents, by name, to the first launch. Call it once. */
  async seedDocuments(documents: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(documents).map(([name, data]) => [
      `documents/${name}.1.json`,
      JSON.stringify({version: 1, data}),
    ]);
    await this.seedFiles(Object.fromEntries(entries));
  }

  /** Provides raw files, by `<directory>/<name>`, to the first launch. */
  async seedFiles(files: Record<string, string>): Promise<void> {
    await this.page.addInitScript(seedFiles => {
      Object.assign(window, {seedFiles});
    }, files);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Finds the control in the topmost sheet or dialog, when several match. */
  getControl(
    role: Parameters<Page['getByRole']>[0],
    name: string | RegExp,
  ): Locator {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getControl('button', name).click();
  }

  async chooseRadio(name: string | RegExp): Promise<void> {
    await this.getControl('radio', name).click();
  }

  async fillField(label: string | RegExp, text: string): Promise<void> {
    await this.getControl('textbox', label).fill(text);
  }

  /** Opens the select field or settings row `label`, and chooses `option`. */
  async selectOption(label: string, option: string | RegExp): Promise<void> {
    await this.pressButton(new RegExp(`^${label},`));
    await this.chooseRadio(option);
  }

  async pickDate(label: string, isoDate: string): Promise<void> {
    await this.pressButton(new RegExp(`^${label},`));
    await this.page.getByTestId('date-picker').fill(isoDate);
    await this.pressButton('Done');
  }

  getChart(): Locator {
    return this.page.getByRole('img', {name: /chart from/}).last();
  }

  /** Drags across the chart to `ratio` of its width, and keeps the pointer down. */
  async scrubChart(ratio: number): Promise<{x: number; y: number}> {
    await this.getChart().scrollIntoViewIfNeeded();
    const box = await this.getChart().boundingBox();
    if (!box) {
      throw new Error('The chart is not visible.');
    }
    const point = {x: box.x + box.width * ratio, y: box.y + box.height * 0.6};
    await this.page.mouse.move(point.x + (ratio > 0.5 ? -60 : 60), point.y);
    await this.page.mouse.down();
    await this.page.mouse.move(point.x, point.y, {steps: 6});
    return point;
  }

  /** Scrolls whatever is under the middle of the window. */
  async scrollBy(distance: number): Promise<void> {
    const {width, height} = this.page.viewportSize() ?? {width: 0, height: 0};
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Saves `screenshots/<variant>/<name>.png`. */
  async captureScreenshot(name: string): Promise<void> {
    const variant = this.testInfo.project.name.replace('screenshots-', '');
    await this.page.evaluate(() => document.fonts.ready);
    // Scrolling and layout measurement finish over the next frames.
    await this.page.waitForTimeout(400);
    await this.page.screenshot({path: `screenshots/${variant}/${name}.png`});
  }
}
