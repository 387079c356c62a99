/** The payload is `FM1|<officeCode>|<T or P>|<id>|<signature>`. */
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { convertToLatinDigits } from './digits';
import type { ItemKind } from './passes';

export interface OfficeCredentials {
  officeCode: string;
  officeSecret: string;
}

export interface QrSubject {
  kind: ItemKind;
  id: string;
}

export type QrPayloadError = 'malformed' | 'wrong_office' | 'bad_signature';

export type QrVerification = ({ ok: true } & QrSubject) | { ok: false; error: QrPayloadError };

const SIGNATURE_LENGTH = 8;
const PAYLOAD_PATTERN =
  /^FM1\|([A-Z0-9]{4,8})\|([TP])\|([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\|[0-9a-f]{8}$/;
const SHORT_CODE_PATTERN = /^[0-9a-f]{4}[- ]?[0-9a-f]{4}$/;

export function createQrPayload(
  { kind, id }: QrSubject,
  { officeCode, officeSecret }: OfficeCredentials,
): string {
  const message = `FM1|${officeCode}|${kind === 'ticket' ? 'T' : 'P'}|${id}`;
  const digest = bytesToHex(hmac(sha256, utf8ToBytes(officeSecret), utf8ToBytes(message)));
  return `${message}|${digest.slice(0, SIGNATURE_LENGTH)}`;
}

/** Ignores white space around `text`; any other difference from the issued payload is an error. */
export function verifyQrPayload(text: string, credentials: OfficeCredentials): QrVerification {
  const payload = text.trim();
  const match = PAYLOAD_PATTERN.exec(payload);
  if (match === null) return { ok: false, error: 'malformed' };

  const [, officeCode, kindLetter, id = ''] = match;
  if (officeCode !== credentials.officeCode) return { ok: false, error: 'wrong_office' };

  const subject: QrSubject = { kind: kindLetter === 'T' ? 'ticket' : 'purji', id };
  return payload === createQrPayload(subject, credentials)
    ? { ok: true, ...subject }
    : { ok: false, error: 'bad_signature' };
}

/** Returns the 8 lower-case hex digits that end `payload`. */
export function getSignature(payload: string): string {
  return payload.slice(-SIGNATURE_LENGTH);
}

/** Returns the signature as printed under the QR code: `9F3A-21C7`. */
export function getShortCode(payload: string): string {
  const signature = getSignature(payload).toUpperCase();
  return `${signature.slice(0, 4)}-${signature.slice(4)}`;
}

/** Returns the signature that a typed short code stands for. */
export function parseShortCode(text: string): string | null {
  const shortCode = convertToLatinDigits(text.trim()).toLowerCase();
  return SHORT_CODE_PATTERN.test(shortCode) ? shortCode.replace(/[- ]/, '') : null;
}
