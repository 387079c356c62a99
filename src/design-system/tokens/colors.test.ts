import { type ColorName, COLORS, createTones } from './colors';
import { KIND_COLORS } from './kinds';

function getLuminance(hexColor: string): number {
  const [red = NaN, green = NaN, blue = NaN] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type NamedPair = [foreground: ColorName, background: ColorName];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): NamedPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): NamedPair => [foreground, background]),
  );
}

const TEXT_PAIRS: NamedPair[] = [
  ...combineColors(
    ['text', 'muted', 'primary', 'success', 'warning', 'danger', 'info'],
    ['background', 'card', 'tint'],
  ),
  ...combineColors(['onHeader', 'onHeaderMuted'], ['headerStart', 'headerEnd']),
  ...combineColors(['onToast', 'toastAction'], ['toast']),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
];

const VERDICT_PAIRS: NamedPair[] = [
  ['onValid', 'valid'],
  ['onUsed', 'used'],
  ['onInvalid', 'invalid'],
  ['onUnconfirmed', 'unconfirmed'],
];

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
  const colors = COLORS[scheme];

  it.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(VERDICT_PAIRS)('has a contrast of 6 for %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(6);
  });

  it.each(Object.entries({ ...createTones(colors), ...KIND_COLORS[scheme] }))(
    'has a contrast of 4.5 within the %s tint',
    (_name, { foreground, background }) => {
      expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
