import type { Browser } from '@playwright/test';

export interface Screenshot {
  variant: string;
  width: number;
  png: Buffer;
}

const STYLE = `
  body { display: grid; grid-template-columns: repeat(4, max-content); gap: 12px; width: max-content;
    margin: 0; padding: 12px; background: #777; color: white; font: 14px sans-serif; }
  img { display: block; margin-top: 4px; }`;

/** Draws the variants of one screen side by side, one row for each phone size. */
export async function writeContactSheet(
  browser: Browser,
  screenshots: Screenshot[],
  outputPath: string,
): Promise<void> {
  const cells = [...screenshots]
    .sort((first, second) => second.width - first.width)
    .map(
      ({ variant, width, png }) =>
        `<div>${variant}<img width="${width}" src="data:image/png;base64,${png.toString('base64')}"></div>`,
    );
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${STYLE}</style>${cells.join('')}`);
  await page.locator('body').screenshot({ path: outputPath });
  await page.close();
}
