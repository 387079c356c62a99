import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import type CanvasKitInit from 'canvaskit-wasm';

import { loadPaperFonts } from '@/services/device/paper-fonts';
import type { RasterizerResources } from '@/services/rasterizer-resources';

declare global {
  interface Window {
    CanvasKitInit: typeof CanvasKitInit;
  }
}

function loadScript(url: string): Promise<unknown> {
  return new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: url, onload, onerror }),
    );
  });
}

/**
 * Runs Skia as WebAssembly in the browser. CanvasKit is served from `dev/public`, because its
 * imports of Node modules would break the development build's Android bundle.
 */
export async function loadRasterizerResources(): Promise<RasterizerResources> {
  await loadScript('/canvaskit/canvaskit.js');
  return loadPaperFonts(JsiSkApi(await window.CanvasKitInit()));
}
