import type { ReactElement } from 'react';

import { PaperView } from '@/components/PaperView';
import { Field } from '@/design-system';
import type { OfficeFields } from '@/domain/catalog';
import { useFormatter, useTranslation } from '@/i18n';
import { createOfficeHeader } from '@/printing';
import { getOfficePaperContext } from '@/store/bill-paper-context';
import { useDatabaseQuery } from '@/store/database-hooks';

/** Shows `fields` and the cached logo as every bill starts. */
export function BillHeaderPreview({ fields }: { fields: OfficeFields }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { logo } = useDatabaseQuery(['office', 'metadata'], getOfficePaperContext);
  const title = t('office.profile.preview');
  return (
    <Field label={title}>
      <PaperView document={{ title, language, blocks: createOfficeHeader(fields, logo, t) }} />
    </Field>
  );
}
