import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TextDecoder } from 'node:util';

import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';

import type { RasterizerResources } from '@/services/rasterizer-resources';

const FONT_DIRECTORY = path.dirname(
  require.resolve('@expo-google-fonts/noto-sans-devanagari/package.json'),
);

let resourcesPromise: Promise<RasterizerResources> | undefined;

async function createResources(): Promise<RasterizerResources> {
  // CanvasKit decodes UTF-16, which the TextDecoder that jest-expo installs does not support.
  Object.assign(globalThis, { TextDecoder });
  const skia = JsiSkApi(await CanvasKitInit());
  const readFont = (weight: string) =>
    skia.Data.fromBytes(
      readFileSync(path.join(FONT_DIRECTORY, weight, `NotoSansDevanagari_${weight}.ttf`)),
    );
  return { skia, regularFont: readFont('500Medium'), boldFont: readFont('700Bold') };
}

/** Runs Skia as WebAssembly in Node, with the fonts that the app ships. */
export function loadRasterizerResources(): Promise<RasterizerResources> {
  resourcesPromise ??= createResources();
  return resourcesPromise;
}
