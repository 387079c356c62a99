import type { OfficeFields } from '@/domain/catalog';
import type { Translator } from '@/i18n/translator';

import type { PaperBlock } from '../paper-document';

/** A longer name is set smaller, so that it wraps into fewer lines. */
const LONG_NAME_LENGTH = 48;

/** The logo, name, address, phone and PAN that start every document, followed by a divider. */
export function createOfficeHeader(
  office: OfficeFields,
  logo: Uint8Array | null,
  t: Translator,
): PaperBlock[] {
  const { name, address, phone, pan } = office;
  const size = name.length > LONG_NAME_LENGTH ? 'body' : 'large';
  const contacts = [
    phone && `${t('paper.office.phone')}\u00a0${phone}`,
    pan && `${t('paper.office.pan')}\u00a0${pan}`,
  ].filter(Boolean);

  const blocks: PaperBlock[] = logo ? [{ type: 'logo', png: logo }, { type: 'spacer' }] : [];
  blocks.push({ type: 'text', text: name, size, isBold: true, align: 'center' });
  if (address) blocks.push({ type: 'text', text: address, align: 'center' });
  if (contacts.length > 0) {
    blocks.push({ type: 'text', text: contacts.join(' · '), size: 'small', align: 'center' });
  }
  return [...blocks, { type: 'divider' }];
}
