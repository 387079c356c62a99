import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import type { SkData } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import type { RasterizerResources, SkiaApi } from '../rasterizer-resources';

async function loadFont(skia: SkiaApi, assetModule: number): Promise<SkData> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return skia.Data.fromURI(asset.localUri ?? asset.uri);
}

/** `Data.fromURI` never settles on a failed read, so the caller must apply a timeout. */
export async function loadPaperFonts(skia: SkiaApi): Promise<RasterizerResources> {
  const [regularFont, boldFont] = await Promise.all([
    loadFont(skia, NotoSansDevanagari_500Medium),
    loadFont(skia, NotoSansDevanagari_700Bold),
  ]);
  return { skia, regularFont, boldFont };
}
