import type { SkParagraph, SkParagraphBuilder, TextAlign } from '@shopify/react-native-skia';

import type { RasterizerResources } from '@/services/rasterizer-resources';

import type { PaperAlignment, PaperTextSize, PaperTextStyle } from '../paper-document';

const FONT_SIZE_DOTS: Record<PaperTextSize, number> = { small: 18, body: 22, large: 25, title: 32 };
const LINE_HEIGHT_RATIO = 1.36;
const REGULAR_FAMILY = 'PaperRegular';
const BOLD_FAMILY = 'PaperBold';

// Importing Skia's enums as values would load its native module.
const TEXT_ALIGNS: Record<PaperAlignment, TextAlign> = { left: 0, right: 1, center: 2 };

/** Returns shaped text that has no layout yet. The caller must dispose of it. */
export type ShapeText = (text: string, style: PaperTextStyle, align: PaperAlignment) => SkParagraph;

export function createTextShaper({ skia, regularFont, boldFont }: RasterizerResources): ShapeText {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const [family, data] of [
    [REGULAR_FAMILY, regularFont],
    [BOLD_FAMILY, boldFont],
  ] as const) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`The font data for ${family} is not a typeface`);
    fontProvider.registerFont(typeface, family);
  }

  // A native builder has no dispose method and owns the font cache, so each one is reused.
  const createBuilder = (align: PaperAlignment): SkParagraphBuilder =>
    skia.ParagraphBuilder.Make({ textAlign: TEXT_ALIGNS[align] }, fontProvider);
  const builders = {
    left: createBuilder('left'),
    center: createBuilder('center'),
    right: createBuilder('right'),
  };
  const color = skia.Color('black');

  return (text, { size = 'body', isBold = false }, align) => {
    const builder = builders[align];
    builder.reset();
    builder.pushStyle({
      color,
      fontFamilies: [isBold ? BOLD_FAMILY : REGULAR_FAMILY],
      fontSize: FONT_SIZE_DOTS[size],
      heightMultiplier: LINE_HEIGHT_RATIO,
    });
    builder.addText(text);
    return builder.build();
  };
}
