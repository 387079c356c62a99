import type { PaperWidthMm } from '@/domain/device-settings';

import type { PaperDocument } from '../paper-document';
import { createPaperLocale, type PaperSettings } from './paper-locale';

/** Conjuncts, matras and both sets of digits, which show any dropped or shifted rows. */
const SAMPLE_TEXT = 'श्रीकृष्ण चौधरी · Ram Mahato\n०१२३४५६७८९ · 0123456789';
const SAMPLE_QR_PAYLOAD = 'Salpat test print';

export function createTestPageDocument(
  settings: PaperSettings & { paperMm: PaperWidthMm },
): PaperDocument {
  const { t } = createPaperLocale(settings);
  const title = t('paper.testPage.title');
  const paperWidth = t('paper.testPage.paperWidth', { paperMm: settings.paperMm });
  return {
    title,
    language: settings.language,
    blocks: [
      { type: 'stamp', text: title },
      { type: 'row', left: t('common.appName'), right: paperWidth },
      { type: 'divider' },
      { type: 'text', text: SAMPLE_TEXT, align: 'center' },
      { type: 'qr', payload: SAMPLE_QR_PAYLOAD, label: t('paper.pass.qrLabel', { title }) },
      { type: 'text', text: t('paper.testPage.hint'), align: 'center' },
    ],
  };
}
