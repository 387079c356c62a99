import path from 'node:path';

import { expect, type Page, type ViewportSize } from '@playwright/test';

import type { Language } from '@/domain/device-settings';
import type { Translator } from '@/i18n/translator';

import { ROOT_DIRECTORY } from '../../scripts/project-paths';
import { type Screenshot, writeContactSheet } from './contact-sheet';
import {
  type OpenPhone,
  PHONE_VIEWPORT,
  type PhoneOptions,
  SMALL_PHONE_VIEWPORT,
  test,
} from './fixtures';
import { findLayoutProblems } from './layout-audit';
import type { Phone } from './phone';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const LANGUAGES: Language[] = ['ne', 'en'];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const SETTLE_DURATION_MS = 250;

export interface ScenarioContext {
  phone: Phone;
  page: Page;
  t: Translator;
  language: Language;
  /** Opens a further phone in the scenario's language. */
  openPhone: OpenPhone;
  /** Captures and checks the screen of `phone`, by default the first, in both themes and sizes. */
  capture: (name: string, phone?: Phone) => Promise<void>;
}

/** Lets `onLayout` measurements, fonts and the transitions that they start finish. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready.then(() => new Promise(requestAnimationFrame)));
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

/** An open sheet moves only when its own size changes, so the width changes after the height. */
async function resizeViewport(page: Page, { width, height }: ViewportSize): Promise<void> {
  const currentSize = page.viewportSize();
  if (currentSize && currentSize.height !== height) {
    await page.setViewportSize({ width: currentSize.width, height });
    await waitUntilSettled(page);
  }
  await page.setViewportSize({ width, height });
}

async function captureVariants(
  page: Page,
  name: string,
  language: Language,
): Promise<{ screenshots: Screenshot[]; problems: string[] }> {
  const screenshots: Screenshot[] = [];
  const problems: string[] = [];
  // Hover styles do not exist on a phone.
  await page.mouse.move(0, 0);
  for (const viewport of [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT]) {
    await resizeViewport(page, viewport);
    const size = `${viewport.width}x${viewport.height}`;
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      const variant = `${language}-${colorScheme}-${size}`;
      const png = await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, name, `${variant}.png`),
      });
      screenshots.push({ variant, width: viewport.width, png });
    }
    for (const problem of await page.evaluate(findLayoutProblems)) {
      problems.push(`${name} (${language}, ${size}): ${problem}`);
    }
  }
  await resizeViewport(page, PHONE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
  return { screenshots, problems };
}

/** Runs `driveApp` once in each language, each time on a new phone opened with `options`. */
export function defineScenario(
  title: string,
  options: PhoneOptions | (() => Promise<PhoneOptions>),
  driveApp: (context: ScenarioContext) => Promise<void>,
): void {
  test(title, async ({ browser, openPhone: openAnyPhone }) => {
    const screenshotsByName = new Map<string, Screenshot[]>();
    const layoutProblems: string[] = [];

    async function runInLanguage(language: Language): Promise<void> {
      const openPhone: OpenPhone = (phoneOptions) => openAnyPhone({ ...phoneOptions, language });
      const phone = await openPhone(typeof options === 'function' ? await options() : options);
      const capture = async (name: string, { page } = phone): Promise<void> => {
        const { screenshots, problems } = await captureVariants(page, name, language);
        layoutProblems.push(...problems);
        screenshotsByName.set(name, [...(screenshotsByName.get(name) ?? []), ...screenshots]);
      };
      await driveApp({ phone, page: phone.page, t: phone.t, language, openPhone, capture });
      await phone.page.close();
    }

    try {
      for (const language of LANGUAGES) await runInLanguage(language);
    } finally {
      expect.soft(layoutProblems, 'layout problems').toEqual([]);
      for (const [name, screenshots] of screenshotsByName) {
        await writeContactSheet(browser, screenshots, path.join(OUTPUT_DIRECTORY, `${name}.png`));
      }
    }
  });
}
