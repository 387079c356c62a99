import type { Skia, SkData } from '@shopify/react-native-skia';

export type SkiaApi = Pick<
  typeof Skia,
  | 'Color'
  | 'Data'
  | 'Image'
  | 'Paint'
  | 'ParagraphBuilder'
  | 'Surface'
  | 'Typeface'
  | 'TypefaceFontProvider'
  | 'XYWHRect'
>;

/** The Skia API and the font files that bills are drawn with: Noto Sans Devanagari 500 and 700. */
export interface RasterizerResources {
  skia: SkiaApi;
  regularFont: SkData;
  boldFont: SkData;
}
