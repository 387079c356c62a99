import type { ReactElement } from 'react';

import { Card, Column, createStyles, Row, SectionHeader, Text } from '@/design-system';
import type { Party } from '@/domain/bills';
import { PARTY_BANDS } from '@/domain/report-rows';
import { getPartySize } from '@/domain/ticket';
import { useFormatter, useTranslation } from '@/i18n';

export function VisitorSection({ visitors }: { visitors: Party }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const count = getPartySize(visitors);
  if (count === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('reports.sections.visitors')}
        detail={t('common.counts.people', { count })}
      />
      <Card>
        <Row gap="sm" wraps>
          {PARTY_BANDS.map((band) => (
            <Column key={band} accessible gap="none" align="center" style={styles.band}>
              <Text preset="title" color={visitors[band] > 0 ? 'text' : 'muted'}>
                {formatCount(visitors[band])}
              </Text>
              <Text preset="caption" color="muted">
                {t(`reports.bands.${band}`)}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </>
  );
}

const useStyles = createStyles(() => ({ band: { flexGrow: 1 } }));
