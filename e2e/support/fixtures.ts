import { type BrowserContext, test as baseTest, expect, type ViewportSize } from '@playwright/test';

import type { PreviewSwitches } from '@dev/preview/preview.store';
import type { LaunchOptions } from '@dev/preview/preview-window';

import type { DeviceSettings, Language, ThemePreference } from '@/domain/device-settings';
import { getTranslator } from '@/i18n/translator';

import { ApiUser } from './api-user';
import { Phone } from './phone';
import { getApiUrl } from './server-urls';

export const PHONE_VIEWPORT = { width: 360, height: 760 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export interface PhoneOptions {
  /** Opens signed in and synced. Without it, the phone opens on the sign-in screen. */
  email?: string;
  route?: string;
  language?: Language;
  theme?: ThemePreference;
  viewport?: ViewportSize;
  settings?: Partial<DeviceSettings>;
  switches?: Partial<PreviewSwitches>;
  isPrinterPaired?: boolean;
}

export type OpenPhone = (options?: PhoneOptions) => Promise<Phone>;

async function createLaunchOptions(options: PhoneOptions): Promise<LaunchOptions> {
  const { email, language = 'en', theme = 'system' } = options;
  return {
    apiUrl: getApiUrl(),
    settings: { language, theme, ...options.settings },
    switches: options.switches ?? {},
    isPrinterPaired: options.isPrinterPaired ?? true,
    sessionGrant: email ? (await ApiUser.signIn(email)).session : null,
  };
}

export const test = baseTest.extend<{ openPhone: OpenPhone }>({
  async openPhone({ browser }, use, testInfo) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (options = {}) => {
      const context = await browser.newContext({
        viewport: options.viewport ?? PHONE_VIEWPORT,
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
        timezoneId: 'Asia/Kathmandu',
        reducedMotion: 'reduce',
      });
      contexts.push(context);
      context.on('weberror', (event) => pageErrors.push(String(event.error().stack)));
      await context.addInitScript(
        (launchOptions) => void (window.salpatLaunchOptions = launchOptions),
        await createLaunchOptions(options),
      );

      const { language = 'en', settings } = options;
      const numberingSystem =
        language === 'ne' ? (settings?.nepaliNumberingSystem ?? 'devanagari') : 'latin';
      const phone = new Phone(await context.newPage(), getTranslator(language, numberingSystem));
      await phone.launch(options.route);
      if (options.email) await phone.waitForFirstSync();
      return phone;
    });

    if (testInfo.status !== testInfo.expectedStatus) {
      for (const [index, page] of contexts.flatMap((context) => context.pages()).entries()) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      }
    }
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
