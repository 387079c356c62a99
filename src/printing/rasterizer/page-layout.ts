import type { SkCanvas, SkPaint, SkParagraph } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/services/rasterizer-resources';

import type { PaperAlignment, PaperBlock, PaperTextStyle, RowBlock } from '../paper-document';
import type { ShapeText } from './text-shaper';

/** The blocks that Skia draws. Logos and QR codes are set dot by dot. */
export type VectorBlock = Exclude<PaperBlock, { type: 'logo' | 'qr' }>;

// All lengths are printer dots, 8 to the millimetre.
const SIDE_MARGIN = 4;
const COLUMN_GAP = 16;
const RULE_THICKNESS = 2;
const DASH_LENGTH = 6;
const DASH_PERIOD = 10;
const DIVIDER_MARGIN = 8;
const SPACER_HEIGHT = 8;
const STAMP_BORDER = 3;
const STAMP_PADDING = 8;
const SIGNATURE_HEIGHT = 72;
const SIGNATURE_INSET = 40;
const MAX_LABEL_WIDTH_RATIO = 0.45;

type Rect = [x: number, y: number, width: number, height: number];

/** Positions blocks from the top down, then paints them. Call `dispose` afterwards. */
export class PageLayout {
  height = 0;
  private readonly contentWidth: number;
  private readonly paragraphs: SkParagraph[] = [];
  private readonly texts: { paragraph: SkParagraph; x: number; y: number }[] = [];
  private readonly rects: Rect[] = [];

  constructor(
    private readonly shapeText: ShapeText,
    paperWidth: number,
  ) {
    this.contentWidth = paperWidth - 2 * SIDE_MARGIN;
  }

  addBlock(block: VectorBlock): void {
    switch (block.type) {
      case 'text':
        return this.addParagraph(this.createParagraph(block.text, block, block.align ?? 'left'));
      case 'row':
        return this.addRow(block);
      case 'divider':
        return this.addDivider();
      case 'stamp':
        return this.addStamp(block.text);
      case 'signature':
        return this.addSignatureLine(block.label);
      case 'spacer':
        this.height += SPACER_HEIGHT;
    }
  }

  paint(skia: SkiaApi, canvas: SkCanvas, paint: SkPaint): void {
    for (const { paragraph, x, y } of this.texts) paragraph.paint(canvas, SIDE_MARGIN + x, y);
    for (const [x, y, width, height] of this.rects) {
      canvas.drawRect(skia.XYWHRect(SIDE_MARGIN + x, y, width, height), paint);
    }
  }

  dispose(): void {
    this.paragraphs.forEach((paragraph) => paragraph.dispose());
  }

  private createParagraph(text: string, style: PaperTextStyle, align: PaperAlignment): SkParagraph {
    const paragraph = this.shapeText(text, style, align);
    this.paragraphs.push(paragraph);
    paragraph.layout(this.contentWidth);
    return paragraph;
  }

  /** Positions `paragraph` at the current height without advancing. Returns its height. */
  private positionParagraph(paragraph: SkParagraph, x: number, width: number): number {
    if (width !== this.contentWidth) paragraph.layout(width);
    this.texts.push({ paragraph, x, y: this.height });
    return Math.ceil(paragraph.getHeight());
  }

  private addParagraph(paragraph: SkParagraph, inset = 0): void {
    const height = this.positionParagraph(paragraph, inset, this.contentWidth - 2 * inset);
    this.height += height;
  }

  private addRow(block: RowBlock): void {
    const left = this.createParagraph(block.left, block, 'left');
    const right = this.createParagraph(block.right, block, 'right');
    const leftWidth = Math.ceil(left.getMaxIntrinsicWidth()) + 1;
    const rightWidth = Math.ceil(right.getMaxIntrinsicWidth()) + 1;
    const columnsWidth = this.contentWidth - COLUMN_GAP;
    const fitsOneLine = leftWidth + rightWidth <= columnsWidth;
    const wrapsBesideLabel =
      Math.max(leftWidth, rightWidth) > this.contentWidth &&
      Math.min(leftWidth, rightWidth) <= this.contentWidth * MAX_LABEL_WIDTH_RATIO;

    if (!fitsOneLine && !wrapsBesideLabel) {
      // A line each keeps a bill number or a large amount in one piece.
      this.addParagraph(left);
      this.addParagraph(right);
      return;
    }
    const leftColumnWidth = leftWidth <= rightWidth ? leftWidth : columnsWidth - rightWidth;
    const height = Math.max(
      this.positionParagraph(left, 0, leftColumnWidth),
      this.positionParagraph(right, leftColumnWidth + COLUMN_GAP, columnsWidth - leftColumnWidth),
    );
    this.height += height;
  }

  private addDivider(): void {
    this.height += DIVIDER_MARGIN;
    for (let x = 0; x + DASH_LENGTH <= this.contentWidth; x += DASH_PERIOD) {
      this.rects.push([x, this.height, DASH_LENGTH, RULE_THICKNESS]);
    }
    this.height += RULE_THICKNESS + DIVIDER_MARGIN;
  }

  private addStamp(text: string): void {
    const top = this.height + STAMP_PADDING;
    const inset = STAMP_BORDER + STAMP_PADDING;
    this.height = top + inset;
    this.addParagraph(this.createParagraph(text, { size: 'large', isBold: true }, 'center'), inset);
    const bottom = this.height + STAMP_PADDING;
    this.rects.push(
      [0, top, this.contentWidth, STAMP_BORDER],
      [0, bottom - STAMP_BORDER, this.contentWidth, STAMP_BORDER],
      [0, top, STAMP_BORDER, bottom - top],
      [this.contentWidth - STAMP_BORDER, top, STAMP_BORDER, bottom - top],
    );
    this.height = bottom + STAMP_PADDING;
  }

  private addSignatureLine(label: string): void {
    this.height += SIGNATURE_HEIGHT;
    const lineWidth = this.contentWidth - 2 * SIGNATURE_INSET;
    this.rects.push([SIGNATURE_INSET, this.height, lineWidth, RULE_THICKNESS]);
    this.height += 3 * RULE_THICKNESS;
    this.addParagraph(this.createParagraph(label, {}, 'center'));
  }
}
