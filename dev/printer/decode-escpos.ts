import { createBitmap, setDotBlack, type Bitmap } from '@/printing/bitmap';

export interface DecodedPaper extends Bitmap {
  isCut: boolean;
}

interface ImageBand {
  top: number;
  width: number;
  bytes: Uint8Array;
  isColumnMode: boolean;
}

const DEFAULT_LINE_SPACING_DOTS = 30;

function drawBand(paper: Bitmap, { top, width, bytes, isColumnMode }: ImageBand): void {
  const lineLength = isColumnMode ? 24 : width;
  bytes.forEach((byte, byteIndex) => {
    for (let bit = 0; byte !== 0 && bit < 8; bit++) {
      if ((byte & (0x80 >> bit)) === 0) continue;
      const dotIndex = byteIndex * 8 + bit;
      const line = Math.floor(dotIndex / lineLength);
      const offset = dotIndex % lineLength;
      if (isColumnMode) setDotBlack(paper, line, top + offset);
      else setDotBlack(paper, offset, top + line);
    }
  });
}

/**
 * Returns the paper that a printer would produce from `bytes`. A truncated program gives a partial
 * page. Throws on a command that the app does not send, which a printer would print as symbols.
 */
export function decodeEscPos(bytes: Uint8Array): DecodedPaper {
  const bands: ImageBand[] = [];
  let offset = 0;
  let top = 0;
  let lineSpacing = DEFAULT_LINE_SPACING_DOTS;
  let isCut = false;

  const readByte = (): number => bytes[offset++] ?? 0;
  const readUint16 = (): number => readByte() | (readByte() << 8);
  const readBytes = (count: number): Uint8Array => bytes.subarray(offset, (offset += count));

  while (offset < bytes.length) {
    const prefix = readByte();
    if (prefix === 0x00) continue;
    if (prefix === 0x0a) {
      top += lineSpacing;
      continue;
    }
    if (offset === bytes.length) break;
    const command = (prefix << 8) | readByte();
    switch (command) {
      case 0x1b40: // ESC @
      case 0x1b32: // ESC 2
        lineSpacing = DEFAULT_LINE_SPACING_DOTS;
        break;
      case 0x1b33: // ESC 3 n
        lineSpacing = readByte();
        break;
      case 0x1b4a: // ESC J n
        top += readByte();
        break;
      case 0x1004: // DLE EOT n
        offset += 1;
        break;
      case 0x1d56: // GS V m n
        offset += 2;
        isCut = true;
        break;
      case 0x1b2a: {
        // ESC * m nL nH
        offset += 1;
        const width = readUint16();
        bands.push({ top, width, bytes: readBytes(width * 3), isColumnMode: true });
        break;
      }
      case 0x1d76: {
        // GS v 0 m xL xH yL yH
        offset += 2;
        const bytesPerRow = readUint16();
        const rowCount = readUint16();
        const width = bytesPerRow * 8;
        bands.push({ top, width, bytes: readBytes(bytesPerRow * rowCount), isColumnMode: false });
        top += rowCount;
        break;
      }
      default:
        throw new Error(
          `Unknown ESC/POS command 0x${command.toString(16)} at offset ${offset - 2}`,
        );
    }
  }

  const paper = createBitmap(Math.max(0, ...bands.map((band) => band.width)), top);
  bands.forEach((band) => drawBand(paper, band));
  return { ...paper, isCut };
}
