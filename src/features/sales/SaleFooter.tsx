import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, IconButton, playHaptic, Row } from '@/design-system';
import { LIMITS } from '@/domain/limits';
import { createSale } from '@/domain/sale';
import { useIssueBill } from '@/features/receipt';
import { useFormatter, useTranslation } from '@/i18n';
import { useOffice } from '@/store/office-context';
import { showToast } from '@/store/toast.store';

import { type ResolvedLine, resolvePayment, resolveSale } from './resolve-draft';
import { useSaleDraft, useSaleDraftStore } from './sale-draft.store';
import { useResolvedSale } from './use-resolved-sale';

export function SaleFooter(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { database } = useOffice();
  const store = useSaleDraftStore();
  const issueBill = useIssueBill();
  const shownSale = useResolvedSale();
  const hasActiveLine = useSaleDraft((draft) => draft.activeIndex !== null);

  function revealErrors(): void {
    playHaptic('error');
    Keyboard.dismiss();
    store.getState().updateDraft({ showsAllErrors: true });
  }

  /** Returns false after opening an invalid line in the editor, the active line by preference. */
  function checkLines(lines: readonly ResolvedLine[]): boolean {
    const { activeIndex, updateDraft } = store.getState();
    const invalidLines = lines.filter(({ error }) => error !== null);
    const invalidLine =
      invalidLines.find((line) => line.lineIndex === activeIndex) ?? invalidLines[0];
    if (invalidLine === undefined) return true;
    updateDraft({ activeIndex: invalidLine.lineIndex });
    revealErrors();
    return false;
  }

  function startNextLine(): void {
    if (!checkLines(shownSale.lines)) return;
    if (shownSale.lines.length >= LIMITS.saleLineCount) {
      const message = t('sales.errors.tooManyLines', { limit: LIMITS.saleLineCount });
      showToast({ tone: 'info', message });
      return;
    }
    playHaptic('select');
    store.getState().updateDraft({ activeIndex: null, showsAllErrors: false });
  }

  function submitSale(): void {
    const draft = store.getState();
    // A pull may have changed a chhapan since the last render.
    const { customer, lines, totalPaisa } = resolveSale(draft, database);
    if (lines.length === 0 || !checkLines(lines)) return;
    const { paymentReference, changeDuePaisa, errorMessage } = resolvePayment(draft, totalPaisa);
    if (errorMessage !== undefined) {
      revealErrors();
      return;
    }
    const input = { items: lines, customer, payment: draft.payment, paymentReference };
    issueBill((context) => createSale(input, context), {
      changeDuePaisa,
      onSaved: draft.resetDraft,
    });
  }

  return (
    <Row gap="sm">
      <IconButton
        icon="basket-plus-outline"
        variant="outline"
        size="large"
        label={t('sales.addLine')}
        disabled={!hasActiveLine}
        onPress={startNextLine}
      />
      <Button
        fills
        icon="printer-outline"
        label={t('sales.saveAndPrint')}
        trailingText={formatMoney(shownSale.totalPaisa)}
        disabled={shownSale.lines.length === 0}
        onPress={submitSale}
      />
    </Row>
  );
}
