import type { ReactElement } from 'react';

import { Badge, Banner, Card, ListGroup, ListRow, Row, Text } from '@/design-system';
import { LIMITS } from '@/domain/limits';
import { useTranslation } from '@/i18n';
import { useSyncStatus } from '@/store/time-hooks';

const STEPS = [
  { key: 'prepare', icon: 'file-excel-outline' },
  { key: 'check', icon: 'format-list-checks' },
  { key: 'add', icon: 'account-group-outline' },
] as const;
const OPTIONAL_COLUMNS = ['memberNo', 'ward', 'phone', 'address'] as const;

export function ImportGuide(): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('common.states.offline.title')}
          message={t('common.states.offline.message')}
        />
      )}
      <ListGroup>
        {STEPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`memberImport.guide.${key}.title`)}
            subtitle={t(`memberImport.guide.${key}.message`, { rowLimit: LIMITS.importRowCount })}
          />
        ))}
      </ListGroup>
      <Card>
        <Text preset="label">{t('memberImport.guide.columns')}</Text>
        <Row gap="sm" wraps>
          <Badge tone="primary" icon="check" label={t('memberImport.columns.name')} />
          {OPTIONAL_COLUMNS.map((column) => (
            <Badge key={column} label={t(`memberImport.columns.${column}`)} />
          ))}
        </Row>
        <Text preset="caption" color="muted">
          {t('memberImport.guide.columnsHint')}
        </Text>
      </Card>
    </>
  );
}
