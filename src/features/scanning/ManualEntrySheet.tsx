import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { createValidationMessage, FormTextField, useSchemaForm } from '@/components/form';
import { Button, Sheet } from '@/design-system';
import { parseShortCode } from '@/domain/qr-payload';
import { useTranslation } from '@/i18n';

/** Catches an incomplete short code before it is recorded as a refusal. */
const MANUAL_ENTRY_SCHEMA = z.object({
  text: z
    .string()
    .check(
      z.refine(
        (text) => parseShortCode(text) !== null || text.includes('|'),
        createValidationMessage('scanning.manualEntry.incomplete'),
      ),
    ),
});

interface ManualEntrySheetProps {
  initialText: string;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function ManualEntrySheet({
  initialText,
  onSubmit,
  onClose,
}: ManualEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useSchemaForm(MANUAL_ENTRY_SCHEMA, {
    text: initialText,
  });
  const submitCode = (): void => void handleSubmit(({ text }) => onSubmit(text.trim()))();

  return (
    <Sheet
      isOpen
      title={t('scanning.manualEntry.title')}
      onClose={onClose}
      onReadyForInput={() => setFocus('text')}
      footer={
        <Button label={t('scanning.manualEntry.check')} icon="magnify" onPress={submitCode} />
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('scanning.manualEntry.label')}
        hint={t('scanning.manualEntry.hint')}
        icon="keyboard-outline"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
      />
    </Sheet>
  );
}
