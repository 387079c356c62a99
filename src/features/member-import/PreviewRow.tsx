import type { ReactElement } from 'react';

import { ListRow, Text } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import type { ImportRow } from '@/services/api/member-import-api';

export function PreviewRow({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const { fault, memberNo, ward, phone } = row;
  const details = [
    row.sheetName,
    memberNo && t('customers.number', { memberNo: formatDigits(memberNo) }),
    ward && t('customers.wardWithNumber', { ward: formatDigits(ward) }),
    phone && formatDigits(phone),
    row.address,
  ];
  return (
    <ListRow
      title={row.name || t('memberImport.preview.noName')}
      subtitle={details.filter(Boolean).join(' · ')}
      value={t('memberImport.preview.row', { rowNumber: formatDigits(String(row.rowNumber)) })}
    >
      {fault && (
        <Text preset="captionStrong" color="danger">
          {t(`memberImport.rowCauses.${fault.cause}`, {
            column: fault.column ? t(`memberImport.columns.${fault.column}`) : '',
            value: fault.value ?? '',
            rowNumber: formatDigits(String(fault.otherRowNumber)),
          })}
        </Text>
      )}
    </ListRow>
  );
}
