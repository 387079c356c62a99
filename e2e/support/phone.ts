import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewState } from '@dev/preview/preview.store';
import type { PreviewControls } from '@dev/preview/preview-window';
import { type Paper, readPaper } from '@dev/printer/read-paper';
import type { SimulatedBluetoothState } from '@dev/printer/simulated-bluetooth';
import type { PrinterSwitches } from '@dev/printer/simulated-printer';
import type { SimulatedSunmiState } from '@dev/printer/simulated-sunmi';

import type { Translator } from '@/i18n/translator';
import type { SettingsPage, SharedFile } from '@/services/services';

import { getAppUrl } from './server-urls';

/** The value of `window.salpatPreview`, for functions that run in the page. */
declare const salpatPreview: PreviewControls;

export interface FileToPick {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** One simulated phone: the app in a browser context of its own, and the world around it. */
export class Phone {
  constructor(
    readonly page: Page,
    /** Translates into the language that the phone was opened with. */
    readonly t: Translator,
  ) {}

  /** Starts the app at `route`, as a deep link would. Stored data survives; printed papers don't. */
  async launch(route = '/'): Promise<void> {
    await this.page.goto(getAppUrl() + route);
    await this.page.waitForFunction(() => window.salpatPreview !== undefined);
  }

  /** Matches a substring of the accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name });
  }

  /** Ignores screens that the navigator keeps mounted behind the current one. */
  getText(text: string | RegExp, options?: { exact: boolean }): Locator {
    return this.page
      .getByText(text, options)
      .and(this.page.locator(':not([aria-hidden="true"] *):visible'));
  }

  /** Signs in from the sign-in screen, through the test login chooser. */
  async signIn(email: string): Promise<void> {
    await this.getButton(this.t('auth.signIn.google')).click();
    await this.page.getByLabel('Another e-mail').fill(email);
    await this.getButton('Use this e-mail').click();
  }

  async waitForFirstSync(): Promise<void> {
    await this.page.waitForFunction(
      () => Object.keys(localStorage).some((key) => key.endsWith('lastSyncAt')),
      undefined,
      { polling: 100, timeout: 60_000 },
    );
  }

  setSwitches(state: Partial<PreviewState>): Promise<void> {
    return this.page.evaluate((changes) => void salpatPreview.store.setState(changes), state);
  }

  setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    return this.setSwitches({ isAirplaneMode });
  }

  /** The clock runs on from `instant`. */
  setClock(instant: Date): Promise<void> {
    return this.setSwitches({ clockOffsetMs: instant.getTime() - Date.now() });
  }

  /** The camera reports the code 30 times a second until it is replaced, or removed with null. */
  showCodeToCamera(cameraCode: string | null): Promise<void> {
    return this.setSwitches({ cameraCode });
  }

  setPrinter(switches: Partial<PrinterSwitches>): Promise<void> {
    return this.page.evaluate((changes) => salpatPreview.printer.store.setState(changes), switches);
  }

  /** Applies `switches` once a job has put `byteCount` bytes on paper. */
  schedulePrinterFault(byteCount: number, switches: Partial<PrinterSwitches>): Promise<void> {
    return this.page.evaluate(
      (fault) => salpatPreview.printer.scheduleFault(fault.byteCount, fault.switches),
      { byteCount, switches },
    );
  }

  setBluetooth(state: Partial<SimulatedBluetoothState>): Promise<void> {
    return this.page.evaluate((changes) => salpatPreview.bluetooth.store.setState(changes), state);
  }

  setSunmi(state: SimulatedSunmiState): Promise<void> {
    return this.page.evaluate((changes) => salpatPreview.sunmi.store.setState(changes), state);
  }

  /** Oldest first, decoded from the ESC/POS bytes that the printer received. */
  async getPrintedPapers(): Promise<Paper[]> {
    const jobs = await this.page.evaluate(() => salpatPreview.printer.store.getState().jobs);
    return jobs.map(readPaper);
  }

  /** Waits until the paper at `index`, counted from 0 since launch, has come out. */
  async waitForPaper(index = 0): Promise<Paper> {
    const getJobCount = (): Promise<number> =>
      this.page.evaluate(() => salpatPreview.printer.store.getState().jobs.length);
    await expect.poll(getJobCount, { message: 'printed paper count' }).toBeGreaterThan(index);
    const paper = (await this.getPrintedPapers())[index];
    if (!paper) throw new Error(`No paper at index ${index}`);
    return paper;
  }

  /** Waits for the paper at `index` and returns the text of its QR code. */
  async readPrintedCode(index = 0): Promise<string> {
    await this.waitForPaper(index);
    const getCode = async (): Promise<string> => (await this.waitForPaper(index)).qrText ?? '';
    await expect.poll(getCode, { message: `QR code on paper ${index}` }).not.toBe('');
    return getCode();
  }

  /** Answers the open date picker. `date` is `yyyy-MM-dd`. */
  async pickDate(date: string): Promise<void> {
    const dialog = this.page.getByTestId('system-dialog');
    await dialog.getByLabel('Date').fill(date);
    await dialog.getByRole('button', { name: 'OK' }).click();
  }

  /** Taps `button`, which opens the file picker, and chooses `file`. */
  async pickFile(button: Locator, file: FileToPick): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(file);
  }

  /** A shared PDF appears as the HTML that it is printed from. */
  getSharedFiles(): Promise<SharedFile[]> {
    return this.page.evaluate(() => salpatPreview.store.getState().sharedFiles);
  }

  getOpenedSettingsPages(): Promise<SettingsPage[]> {
    return this.page.evaluate(() => salpatPreview.store.getState().openedSettingsPages);
  }
}
