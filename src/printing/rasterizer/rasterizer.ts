import type { PaperWidthMm } from '@/domain/device-settings';
import type { RasterizerResources, SkiaApi } from '@/services/rasterizer-resources';

import { createBitmap, PAPER_WIDTH_DOTS, stackBitmaps, type Bitmap } from '../bitmap';
import type { PaperDocument } from '../paper-document';
import { rasterizeLogo } from './logo';
import { PageLayout, type VectorBlock } from './page-layout';
import { drawPixels, thresholdAlpha } from './pixels';
import { rasterizeQr } from './qr';
import { createTextShaper, type ShapeText } from './text-shaper';

/** Room for matras and descenders that reach past the first or last line box. */
const OVERHANG_DOTS = 4;

function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return (
    first === second ||
    (first.length === second.length && first.every((byte, index) => byte === second[index]))
  );
}

/** Turns documents into 1-bit images. Create one and keep it, since it holds the font caches. */
export class Rasterizer {
  private readonly skia: SkiaApi;
  private readonly shapeText: ShapeText;
  private cachedLogo: { png: Uint8Array; bitmap: Bitmap } | null = null;

  constructor(resources: RasterizerResources) {
    this.skia = resources.skia;
    this.shapeText = createTextShaper(resources);
  }

  rasterizeDocument(document: PaperDocument, paperMm: PaperWidthMm): Bitmap {
    const width = PAPER_WIDTH_DOTS[paperMm];
    const sections: Bitmap[] = [];
    let vectorBlocks: VectorBlock[] = [];
    for (const block of document.blocks) {
      if (block.type === 'logo' || block.type === 'qr') {
        sections.push(
          this.rasterizeVectorBlocks(vectorBlocks, width),
          block.type === 'qr' ? rasterizeQr(block.payload, width) : this.getLogo(block.png, width),
        );
        vectorBlocks = [];
      } else {
        vectorBlocks.push(block);
      }
    }
    sections.push(this.rasterizeVectorBlocks(vectorBlocks, width));
    return stackBitmaps(width, sections);
  }

  private getLogo(png: Uint8Array, width: number): Bitmap {
    if (this.cachedLogo?.bitmap.width !== width || !areBytesEqual(this.cachedLogo.png, png)) {
      this.cachedLogo = { png, bitmap: rasterizeLogo(this.skia, png, width) };
    }
    return this.cachedLogo.bitmap;
  }

  private rasterizeVectorBlocks(blocks: VectorBlock[], width: number): Bitmap {
    if (blocks.length === 0) return createBitmap(width, 0);
    const layout = new PageLayout(this.shapeText, width);
    const paint = this.skia.Paint();
    try {
      blocks.forEach((block) => layout.addBlock(block));
      const height = layout.height + 2 * OVERHANG_DOTS;
      const pixels = drawPixels(this.skia, width, height, (canvas) => {
        canvas.translate(0, OVERHANG_DOTS);
        layout.paint(this.skia, canvas, paint);
      });
      return thresholdAlpha(pixels, width, height);
    } finally {
      paint.dispose();
      layout.dispose();
    }
  }
}
