import type { PrinterSettings } from '@/domain/device-settings';

const NUL = 0x00;
const LF = 0x0a;
const DLE = 0x10;
const ESC = 0x1b;
const GS = 0x1d;

export type Command =
  | { kind: 'initialize' | 'padding' | 'layout' | 'text'; bytes: number[] }
  | { kind: 'status_query'; bytes: number[]; queryNumber: number }
  | { kind: 'image'; bytes: number[]; imageMode: PrinterSettings['imageMode'] };

function readUint16(bytes: number[], index: number): number {
  return (bytes[index] ?? 0) + 256 * (bytes[index + 1] ?? 0);
}

/** Returns the command that `bytes` completes, or null while it needs more bytes. */
function parseCommand(bytes: number[]): Command | null {
  const [prefix, code = 0, parameter = 0] = bytes;
  if (prefix === NUL) return { kind: 'padding', bytes };
  if (prefix === LF) return { kind: 'layout', bytes };
  if (prefix !== DLE && prefix !== ESC && prefix !== GS) return { kind: 'text', bytes };

  const requireLength = (length: number, command: Command): Command | null =>
    bytes.length >= length ? command : null;
  if (bytes.length < 2) return null;
  if (prefix === DLE) {
    return requireLength(3, { kind: 'status_query', bytes, queryNumber: parameter });
  }

  switch (`${prefix === ESC ? 'ESC' : 'GS'} ${String.fromCharCode(code)}`) {
    case 'ESC @':
      return { kind: 'initialize', bytes };
    case 'ESC 2':
      return { kind: 'layout', bytes };
    case 'ESC *':
      return requireLength(5 + 3 * readUint16(bytes, 3), {
        kind: 'image',
        bytes,
        imageMode: 'column',
      });
    case 'GS v':
      return requireLength(8 + readUint16(bytes, 4) * readUint16(bytes, 6), {
        kind: 'image',
        bytes,
        imageMode: 'raster',
      });
    case 'GS V':
      return requireLength(parameter >= 65 ? 4 : 3, { kind: 'layout', bytes });
    default:
      return requireLength(3, { kind: 'layout', bytes });
  }
}

/** Splits a byte stream into commands as firmware does: an image takes whatever bytes follow it. */
export class EscPosInterpreter {
  private pendingBytes: number[] = [];

  get isInsideCommand(): boolean {
    return this.pendingBytes.length > 0;
  }

  pushByte(byte: number): Command | null {
    this.pendingBytes.push(byte);
    const command = parseCommand(this.pendingBytes);
    if (command) this.reset();
    return command;
  }

  reset(): void {
    this.pendingBytes = [];
  }
}
