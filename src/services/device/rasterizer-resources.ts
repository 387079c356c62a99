import { Skia } from '@shopify/react-native-skia';

import type { RasterizerResources } from '../rasterizer-resources';
import { loadPaperFonts } from './paper-fonts';

export function loadRasterizerResources(): Promise<RasterizerResources> {
  return loadPaperFonts(Skia);
}
