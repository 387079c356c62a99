import { bytesToHex } from '@noble/hashes/utils.js';

export type RandomSource = (byteCount: number) => Uint8Array;

const UUID_BYTE_COUNT = 16;

/** Returns a lower-case version 4 UUID. */
export function createUuid(getRandomBytes: RandomSource): string {
  const hex = bytesToHex(getRandomBytes(UUID_BYTE_COUNT));
  const variantDigit = ((parseInt(hex.charAt(16), 16) & 0b0011) | 0b1000).toString(16);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `4${hex.slice(13, 16)}`,
    `${variantDigit}${hex.slice(17, 20)}`,
    hex.slice(20),
  ].join('-');
}
