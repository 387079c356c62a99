/** A device-independent page. One document feeds the thermal paper, the screen and the PDF. */
import type { Language } from '@/domain/device-settings';

export type PaperTextSize = 'small' | 'body' | 'large' | 'title';
export type PaperAlignment = 'left' | 'center' | 'right';

export interface PaperTextStyle {
  /** Defaults to `body`. */
  size?: PaperTextSize;
  isBold?: boolean;
}

export interface TextBlock extends PaperTextStyle {
  type: 'text';
  text: string;
  /** Defaults to `left`. */
  align?: PaperAlignment;
}

/** Two columns, aligned to the left and right edges. Long text wraps and is never truncated. */
export interface RowBlock extends PaperTextStyle {
  type: 'row';
  left: string;
  right: string;
}

export type PaperBlock =
  | TextBlock
  | RowBlock
  | { type: 'logo'; png: Uint8Array }
  | { type: 'divider' }
  | { type: 'stamp'; text: string }
  | { type: 'qr'; payload: string; label: string }
  | { type: 'signature'; label: string }
  | { type: 'spacer' };

export interface PaperDocument {
  /** Names the PDF; it is not drawn. */
  title: string;
  language: Language;
  blocks: PaperBlock[];
}

export const QR_ERROR_CORRECTION_LEVEL = 'M';
export const QR_QUIET_ZONE_MODULES = 4;

export function createRow(left: string, right: string, isBold = false): RowBlock {
  return { type: 'row', left, right, isBold };
}

/** Returns no block when `value` is absent, for spreading into a block list. */
export function createOptionalRow(label: string, value: string | null): RowBlock[] {
  return value ? [{ type: 'row', left: label, right: value }] : [];
}

export function createPngDataUri(png: Uint8Array): string {
  const binaryText = Array.from(png, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/png;base64,${btoa(binaryText)}`;
}
