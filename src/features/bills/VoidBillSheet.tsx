import { type ReactElement, useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import { getErrorMessageKey } from '@/components/error-messages';
import {
  createOptionalTextSchema,
  createValidationMessage,
  FormTextField,
  useSchemaForm,
} from '@/components/form';
import { requestSheetClose } from '@/components/navigation';
import { Banner, Button, ChipGroup, ListGroup, playHaptic, Sheet, Text } from '@/design-system';
import { type Bill, getBillCodeId } from '@/domain/bills';
import { LIMITS } from '@/domain/limits';
import { useFormatter, useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useOffice, usePermission } from '@/store/office-context';
import { showToast } from '@/store/toast.store';

import { BillRow } from './BillRow';
import { voidBill } from './void-bill';

const COMMON_REASONS = ['mistake', 'duplicate', 'cancelled', 'refunded'] as const;

const voidSchema = z.object({
  reason: z.pipe(
    createOptionalTextSchema(LIMITS.longTextLength),
    z.string(createValidationMessage('bills.void.reasonRequired')),
  ),
});

interface VoidBillSheetProps {
  bill: Bill;
  isOpen: boolean;
  /** Called after a dismissal and after the void is saved. */
  onClose: () => void;
}

/** Opens for admins only. */
export function VoidBillSheet({ isOpen, ...props }: VoidBillSheetProps): ReactElement | null {
  const canVoid = usePermission('manageOffice');
  return isOpen && canVoid ? <OpenVoidBillSheet {...props} /> : null;
}

function UsedCodeWarning({ codeId }: { codeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const entry = useDatabaseQuery(
    ['scans'],
    useCallback(({ scans }: LocalDatabase) => scans.getFirstEntry(codeId), [codeId]),
  );
  if (entry === undefined) return null;
  return (
    <Banner
      tone="warning"
      title={t('bills.void.usedTitle')}
      message={t('bills.void.usedMessage', {
        time: formatDateTime(entry.at),
        name: entry.guardName,
      })}
    />
  );
}

function OpenVoidBillSheet({ bill, onClose }: Omit<VoidBillSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const office = useOffice();
  const { control, handleSubmit, setValue } = useSchemaForm(voidSchema, { reason: '' });
  const reasonText = useWatch({ control, name: 'reason' });
  const [saveError, setSaveError] = useState<unknown>(null);
  const codeId = getBillCodeId(bill);
  const hasChhapan = bill.type === 'sale' && bill.lines.some((line) => line.chhapanId !== null);
  const consequences = [
    t('bills.void.leavesTotals'),
    codeId !== null && t('bills.void.invalidatesCode'),
    hasChhapan && t('bills.void.returnsVolume'),
    t('bills.void.isFinal'),
  ];

  const submitForm = handleSubmit(({ reason }) => {
    try {
      voidBill(office, bill, reason);
    } catch (error) {
      setSaveError(error);
      return;
    }
    playHaptic('confirm');
    showToast({ tone: 'success', message: t('bills.void.done') });
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      onRequestClose={() => requestSheetClose(t, reasonText.trim() !== '', onClose)}
      title={t('bills.void.title')}
      footer={
        <>
          {saveError !== null && (
            <Banner tone="danger" message={t(getErrorMessageKey(saveError))} />
          )}
          <Button
            variant="danger"
            icon="cancel"
            label={t('bills.void.submit')}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Text preset="caption" color="muted">
        {consequences.filter(Boolean).join(' ')}
      </Text>
      {codeId !== null && <UsedCodeWarning codeId={codeId} />}
      <ListGroup>
        <BillRow bill={bill} isPressable={false} />
      </ListGroup>
      <FormTextField
        control={control}
        name="reason"
        label={t('bills.void.reason')}
        placeholder={t('bills.void.reasonPlaceholder')}
      />
      <ChipGroup
        label={t('bills.void.commonReasons')}
        value={reasonText}
        onChange={(reason) => setValue('reason', reason, { shouldValidate: true })}
        options={COMMON_REASONS.map((key) => {
          const label: string = t(`bills.void.reasons.${key}`);
          return { value: label, label };
        })}
      />
    </Sheet>
  );
}
