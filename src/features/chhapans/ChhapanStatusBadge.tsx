import type { ReactElement } from 'react';

import { Badge, type IconName, StatusPill, type Tone } from '@/design-system';
import type { Chhapan } from '@/domain/catalog';
import { useFormatter, useTranslation } from '@/i18n';

import { type ChhapanStatus, getChhapanStatus } from './chhapan-list';

const APPEARANCES: Record<ChhapanStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'check-circle-outline', tone: 'success' },
  soldOut: { icon: 'check-all', tone: 'neutral' },
  retired: { icon: 'archive-outline', tone: 'neutral' },
  oversold: { icon: 'alert-outline', tone: 'danger' },
};

interface ChhapanStatusBadgeProps {
  chhapan: Chhapan;
  isOnGradient?: boolean;
}

export function ChhapanStatusBadge({
  chhapan,
  isOnGradient = false,
}: ChhapanStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const status = getChhapanStatus(chhapan);
  const volume = formatQuantity(-chhapan.remainingCftThousandths, 'cft');
  const Pill = isOnGradient ? StatusPill : Badge;
  return <Pill {...APPEARANCES[status]} label={t(`chhapans.status.${status}`, { volume })} />;
}
