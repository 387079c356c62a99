import type { ReactElement } from 'react';

import { getErrorMessageKey } from '@/components/error-messages';
import { Banner, Button, Card, Icon, ListGroup, ListRow, Row, Sheet, Text } from '@/design-system';
import type { DateRange } from '@/domain/business-date';
import { type TranslationKey, useTranslation } from '@/i18n';
import { ApiError } from '@/services/api/api-client';

import { useWorkbookExport } from '../hooks/use-workbook-export';
import type { ReportGap } from '../report-gaps';
import { GapBanner } from './GapBanner';

const WORKSHEETS = ['summary', 'bills', 'voids', 'timber'] as const;

function getExportErrorKey(error: unknown): TranslationKey {
  const failure = error instanceof ApiError ? error.failure : null;
  if (failure === 'too_many_bills') return 'reports.export.tooManyBills';
  return failure === 'rate_limited' ? 'reports.export.rateLimited' : getErrorMessageKey(error);
}

interface ExportSheetProps {
  range: DateRange;
  periodLabel: string;
  gaps: ReportGap[];
  onClose: () => void;
}

export function ExportSheet({ range, periodLabel, gaps, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useWorkbookExport();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('reports.export.title')}
      footer={
        <>
          {isPending && <Banner icon="timer-sand" message={t('reports.export.preparing')} />}
          {error && <Banner tone="danger" message={t(getExportErrorKey(error))} />}
          <Button
            icon="share-variant-outline"
            label={t(error ? 'common.actions.retry' : 'reports.export.submit')}
            isLoading={isPending}
            onPress={() => mutate(range, { onSuccess: onClose })}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          icon="file-excel-outline"
          title={periodLabel}
          subtitle={t('reports.export.audience')}
        />
      </ListGroup>
      <GapBanner gaps={gaps} />
      <Card>
        {WORKSHEETS.map((worksheet) => (
          <Row key={worksheet}>
            <Icon name="check" size={20} color="primary" />
            <Text style={{ flex: 1 }}>{t(`reports.export.worksheets.${worksheet}`)}</Text>
          </Row>
        ))}
      </Card>
    </Sheet>
  );
}
