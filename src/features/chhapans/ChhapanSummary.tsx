import type { ReactElement } from 'react';

import { Banner, Column, HeroCard, ProgressBar, Row, Text, useTheme } from '@/design-system';
import type { Chhapan } from '@/domain/catalog';
import { useFormatter, useTranslation } from '@/i18n';

import { getSoldVolume } from './chhapan-list';
import { ChhapanStatusBadge } from './ChhapanStatusBadge';

export function ChhapanSummary({ chhapan }: { chhapan: Chhapan }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const { colors } = useTheme();
  const { remainingCftThousandths, volumeCftThousandths, retiredAt } = chhapan;
  return (
    <Column>
      <HeroCard>
        <Row justify="space-between" gap="xs" wraps>
          <Text preset="caption" color="onHeaderMuted">
            {t('chhapans.detail.remaining')}
          </Text>
          <ChhapanStatusBadge chhapan={chhapan} isOnGradient />
        </Row>
        <Row align="baseline" gap="sm">
          <Text preset="display" color="onHeader" shrinksToFit>
            {formatQuantity(Math.max(0, remainingCftThousandths))}
          </Text>
          <Text preset="subtitle" color="onHeaderMuted">
            {t('common.units.cft')}
          </Text>
        </Row>
        <ProgressBar
          fraction={remainingCftThousandths / volumeCftThousandths}
          color={colors.chartCash}
          trackColor={colors.headerControl}
        />
        <Row justify="space-between" gap="xs" wraps>
          <Text preset="captionStrong" color="onHeader">
            {t('chhapans.detail.sold', { volume: formatQuantity(getSoldVolume(chhapan), 'cft') })}
          </Text>
          <Text preset="captionStrong" color="onHeader">
            {t('chhapans.detail.marked', { volume: formatQuantity(volumeCftThousandths, 'cft') })}
          </Text>
        </Row>
      </HeroCard>
      {remainingCftThousandths < 0 && (
        <Banner tone="danger" message={t('chhapans.detail.oversoldMessage')} />
      )}
      {retiredAt !== null && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message={t('chhapans.detail.retiredMessage', { date: formatDate(retiredAt, 'long') })}
        />
      )}
    </Column>
  );
}
