import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import { loadPaperFonts } from '@/services/device/paper-fonts';
import type { RasterizerResources } from '@/services/rasterizer-resources';

/** Runs Skia as WebAssembly in the browser. Metro's `assetExts` must include `wasm`. */
export async function loadRasterizerResources(): Promise<RasterizerResources> {
  const canvasKit = await CanvasKitInit({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  return loadPaperFonts(JsiSkApi(canvasKit));
}
