import type { PrinterStatus } from '@/services/printer';

export interface StatusQuery {
  command: Uint8Array;
  parseReply(reply: number): PrinterStatus;
}

const FIXED_BITS_MASK = 0b1001_0011;
const FIXED_BITS = 0b0001_0010;
const COVER_OPEN_BIT = 0b0000_0100;
const STOPPED_BY_PAPER_END_BIT = 0b0010_0000;
const PAPER_END_SENSOR_BITS = 0b0110_0000;

/**
 * `DLE EOT 2` (offline cause) and `DLE EOT 4` (paper sensor); some printers answer only one.
 * `DLE EOT 1` is never sent, because working printers report "offline" in its reply.
 */
export const STATUS_QUERIES: readonly StatusQuery[] = [
  {
    command: Uint8Array.of(0x10, 0x04, 2),
    parseReply(reply: number): PrinterStatus {
      if (reply & COVER_OPEN_BIT) return 'cover_open';
      return reply & STOPPED_BY_PAPER_END_BIT ? 'out_of_paper' : 'ready';
    },
  },
  {
    command: Uint8Array.of(0x10, 0x04, 4),
    parseReply: (reply) =>
      (reply & PAPER_END_SENSOR_BITS) === PAPER_END_SENSOR_BITS ? 'out_of_paper' : 'ready',
  },
];

/** Returns the status byte, or null unless `bytes` is exactly one well-formed `DLE EOT` reply. */
export function getStatusByte(bytes: Uint8Array): number | null {
  const [reply] = bytes;
  if (reply === undefined || bytes.length > 1) return null;
  return (reply & FIXED_BITS_MASK) === FIXED_BITS ? reply : null;
}
