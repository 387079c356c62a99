import { expect, test } from '@playwright/test';

import { findLayoutProblems } from './support/layout-audit';

const TARGET_STYLE = 'width: 48px; height: 48px';

const CASES = [
  {
    title: 'reports text that leaves the screen',
    html: '<div style="width: 400px">Total</div>',
    expected: [/^Horizontal overflow/],
  },
  {
    title: 'reports text that its container clips',
    html: '<div style="width: 40px; overflow: hidden; white-space: nowrap">Furniture wood</div>',
    expected: [/^Horizontal overflow/],
  },
  {
    title: 'reports a target under 48 points',
    html: '<div role="button" style="height: 47px">Save</div>',
    expected: [/^Target of \d+x47/],
  },
  {
    title: 'reports a control whose only content is an icon glyph',
    html: `<div role="button" style="${TARGET_STYLE}">\u{F0156}</div>`,
    expected: [/^No accessible name/],
  },
  {
    title: 'accepts a labelled control in a row that scrolls sideways',
    html: `<div style="overflow-x: auto">
      <div role="button" aria-label="Add" style="${TARGET_STYLE}; margin-left: 400px"></div></div>`,
    expected: [],
  },
];

test.describe('the layout check of screenshots', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const { title, html, expected } of CASES) {
    test(title, async ({ page }) => {
      await page.setContent(html);

      expect(await page.evaluate(findLayoutProblems)).toEqual(
        expected.map((pattern) => expect.stringMatching(pattern)),
      );
    });
  }
});
