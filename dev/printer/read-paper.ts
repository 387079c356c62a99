import type { Bitmap } from '@/printing/bitmap';

import { decodeEscPos } from './decode-escpos';
import { readQr } from './read-qr';
import type { PrintedJob } from './simulated-printer';

export interface Paper extends PrintedJob {
  /** Null when the printer printed symbols in place of the image. */
  bitmap: Bitmap | null;
  qrText: string | null;
}

export function readPaper(job: PrintedJob): Paper {
  const bitmap = job.isGarbled ? null : decodeEscPos(job.bytes);
  return { ...job, bitmap, qrText: bitmap && readQr(bitmap) };
}
