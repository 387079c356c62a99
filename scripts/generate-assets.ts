/** Writes the icon font subset and the launcher images. Run it with `npm run generate:assets`. */
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import initializeCanvasKit, { type Canvas, type CanvasKit, type Paint } from 'canvaskit-wasm';
import subsetFont from 'subset-font';

import { COLORS } from '../src/design-system/tokens/colors';
import { ICON_NAMES } from '../src/design-system/tokens/icon-names';
import { SAL_LEAF } from '../src/design-system/tokens/sal-leaf';

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const SOURCE_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
const IMAGE_SIZE = 1024;

interface ImageSpecification {
  fileName: string;
  /** The leaf's view box as a share of the image. Android masks adaptive icons to the central 61%. */
  leafRatio: number;
  hasBackground: boolean;
}

const IMAGES: ImageSpecification[] = [
  { fileName: 'icon.png', leafRatio: 0.74, hasBackground: true },
  { fileName: 'adaptive-icon.png', leafRatio: 0.52, hasBackground: false },
  { fileName: 'monochrome-icon.png', leafRatio: 0.52, hasBackground: false },
  { fileName: 'splash-icon.png', leafRatio: 0.9, hasBackground: false },
];

async function writeIconFont(): Promise<void> {
  const glyphMap = Object.fromEntries(ICON_NAMES.map((name) => [name, allGlyphs[name]]));
  const characters = String.fromCodePoint(...Object.values(glyphMap));
  const font = await subsetFont(await readFile(SOURCE_FONT_PATH), characters, {
    targetFormat: 'sfnt',
  });
  const basePath = path.join(ASSETS_DIRECTORY, 'fonts', 'salpat-icons');
  await writeFile(`${basePath}.ttf`, font);
  await writeFile(`${basePath}.json`, `${JSON.stringify(glyphMap, null, 2)}\n`);
}

function drawBackground(canvasKit: CanvasKit, canvas: Canvas): void {
  const colors = [COLORS.light.headerStart, COLORS.light.headerEnd].map((color) =>
    canvasKit.parseColorString(color),
  );
  const paint = new canvasKit.Paint();
  paint.setShader(
    canvasKit.Shader.MakeLinearGradient(
      [0, 0],
      [IMAGE_SIZE, IMAGE_SIZE],
      colors,
      null,
      canvasKit.TileMode.Clamp,
    ),
  );
  canvas.drawPaint(paint);
}

/** Draws a white leaf whose veins are cut out, so that any background shows through them. */
function drawLeaf(canvasKit: CanvasKit, canvas: Canvas, leafRatio: number): void {
  function drawSvgPath(svgPath: string, pathPaint: Paint): void {
    const skiaPath = canvasKit.Path.MakeFromSVGString(svgPath);
    if (!skiaPath) throw new Error(`SAL_LEAF has an invalid SVG path: ${svgPath}`);
    canvas.drawPath(skiaPath, pathPaint);
  }

  const scale = (IMAGE_SIZE * leafRatio) / SAL_LEAF.size;
  canvas.saveLayer();
  canvas.translate(IMAGE_SIZE / 2, IMAGE_SIZE / 2);
  canvas.rotate(SAL_LEAF.rotationDegrees, 0, 0);
  canvas.scale(scale, scale);
  canvas.translate(-SAL_LEAF.size / 2, -SAL_LEAF.size / 2);

  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.WHITE);
  drawSvgPath(SAL_LEAF.bladePath, paint);

  paint.setStyle(canvasKit.PaintStyle.Stroke);
  paint.setStrokeWidth(SAL_LEAF.strokeWidth);
  paint.setStrokeCap(canvasKit.StrokeCap.Round);
  paint.setStrokeJoin(canvasKit.StrokeJoin.Round);
  drawSvgPath(SAL_LEAF.bladePath, paint);
  drawSvgPath(SAL_LEAF.stemPath, paint);

  paint.setBlendMode(canvasKit.BlendMode.Clear);
  drawSvgPath(SAL_LEAF.veinPath, paint);
  canvas.restore();
}

async function writeImage(canvasKit: CanvasKit, image: ImageSpecification): Promise<void> {
  const surface = canvasKit.MakeSurface(IMAGE_SIZE, IMAGE_SIZE);
  if (!surface) throw new Error(`CanvasKit could not create a surface for ${image.fileName}.`);
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.TRANSPARENT);
  if (image.hasBackground) drawBackground(canvasKit, canvas);
  drawLeaf(canvasKit, canvas, image.leafRatio);

  const png = surface.makeImageSnapshot().encodeToBytes();
  if (!png) throw new Error(`CanvasKit could not encode ${image.fileName}.`);
  await writeFile(path.join(ASSETS_DIRECTORY, 'images', image.fileName), png);
}

async function generateAssets(): Promise<void> {
  await writeIconFont();
  const canvasKit = await initializeCanvasKit();
  for (const image of IMAGES) await writeImage(canvasKit, image);
}

void generateAssets();
