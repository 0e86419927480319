import { DAY_MS, type IsoDate } from '@dockbeam/core/dates';
import type { CDPSession, Page } from '@playwright/test';
import { SWITCHES_KEY } from '../../dev/browser/device-switches';
import { OPERATOR, type SampleAccount } from '../../dev/sample/accounts';

type PasswordCredentials = Pick<SampleAccount, 'email' | 'password'>;

const ENTER_KEY = { key: 'Enter', windowsVirtualKeyCode: 13 };

declare global {
  interface Window {
    playedTones: ('good' | 'bad')[];
  }
}

function recordTones() {
  window.playedTones = [];
  HTMLAudioElement.prototype.play = function () {
    window.playedTones.push(this.src.includes('/good.') ? 'good' : 'bad');
    return HTMLMediaElement.prototype.play.call(this);
  };
}

/** Operates the app as a user with a hardware scanner does. */
export class AppDriver {
  private constructor(
    readonly page: Page,
    readonly devTools: CDPSession,
  ) {}

  /** Loads the app from `url` with the device's clock at 09:00 on `today`. */
  static async loadApp(page: Page, url: string, today: IsoDate) {
    const switches = JSON.stringify({ clockOffsetMs: Date.parse(`${today}T09:00:00Z`) - Date.now() });
    await page.addInitScript(
      ({ key, value }) => {
        if (window === window.top && location.origin !== 'null' && !localStorage.getItem(key))
          localStorage.setItem(key, value);
      },
      { key: SWITCHES_KEY, value: switches },
    );
    await page.addInitScript(recordTones);
    await page.goto(url);
    return new AppDriver(page, await page.context().newCDPSession(page));
  }

  get sheet() {
    return this.page.getByRole('dialog').last();
  }

  get currentStep() {
    return this.getByTestId('current-step');
  }

  get lineCard() {
    return this.getByTestId('line-card');
  }

  /** Screens lower in the navigation stack stay in the DOM, so locators exclude hidden elements. */
  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getQueueRow(documentNumber: string) {
    return this.getByTestId('queue-row').filter({ has: this.page.getByText(documentNumber, { exact: true }) });
  }

  private sendKey(text: string) {
    if (text === '\r') return this.devTools.send('Input.dispatchKeyEvent', { type: 'keyDown', ...ENTER_KEY, text });
    // Chromium inserts no control character for a key event.
    if (text < ' ') return this.devTools.send('Input.insertText', { text });
    return this.devTools.send('Input.dispatchKeyEvent', { type: 'keyDown', key: text, text });
  }

  /** Sends key events without waiting for each one, as a keyboard wedge does. */
  async sendKeys(text: string) {
    await Promise.all(Array.from(text, (character) => this.sendKey(character)));
  }

  async scanBarcode(text: string) {
    await this.sendKeys(`${text}\r`);
    await this.devTools.send('Input.dispatchKeyEvent', { type: 'keyUp', ...ENTER_KEY });
  }

  /** Waits for each scan's tone before the next, as an operator does. */
  async scanBarcodes(...texts: string[]) {
    for (const text of texts) {
      const toneCount = (await this.getTones()).length;
      await this.scanBarcode(text);
      await this.page.waitForFunction((count) => window.playedTones.length > count, toneCount);
    }
  }

  /** Returns the tones played since the page loaded. */
  getTones() {
    return this.page.evaluate(() => window.playedTones);
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async fillCredentials({ email, password }: PasswordCredentials) {
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
  }

  async submitSignIn(account: PasswordCredentials) {
    await this.fillCredentials(account);
    await this.pressButton('Sign in');
  }

  /** Signs in and waits until the location's documents are on the device. */
  async signIn(account: PasswordCredentials = OPERATOR) {
    await this.submitSignIn(account);
    await this.getButton(/^Receive, \d+ open$/).waitFor();
  }

  async signOut() {
    await this.openTab('Settings');
    await this.pressButton('Sign out');
    await this.sheet.getByRole('button', { name: 'Sign out' }).click();
    await this.getButton('Sign in').waitFor();
  }

  async openTab(name: 'Tasks' | 'Queue' | 'Settings') {
    await this.page.getByRole('tab', { name }).click();
  }

  /** From Tasks. */
  async openFlow(flowName: string) {
    await this.pressButton(new RegExp(`^${flowName}, `));
    await this.getHeading(flowName).waitFor();
  }

  /** From Tasks: opens the flow's list and scans the document's number. */
  async openDocument(flowName: string, documentNumber: string) {
    await this.openFlow(flowName);
    await this.scanBarcode(documentNumber);
    await this.lineCard.waitFor();
  }

  /** Types `digits` on the app's keypad and presses OK. */
  async enterOnKeypad(digits: string) {
    for (const key of digits) await this.pressButton(key);
    await this.pressButton('OK');
  }

  /** From Review: posts, and waits for the document list. */
  async postDocument() {
    await this.pressButton('Post');
    await this.page.getByRole('searchbox').waitFor();
  }

  async postAndReturnToTasks() {
    await this.postDocument();
    await this.pressButton('Back');
  }

  /** From a document list. */
  async openQueue() {
    await this.pressButton('Back');
    await this.openTab('Queue');
  }

  async restartDaysLater(dayCount: number) {
    await this.page.evaluate(
      ({ key, offsetMs }) => {
        const switches = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(key, JSON.stringify({ ...switches, clockOffsetMs: switches.clockOffsetMs + offsetMs }));
      },
      { key: SWITCHES_KEY, offsetMs: dayCount * DAY_MS },
    );
    await this.page.reload();
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }
}
