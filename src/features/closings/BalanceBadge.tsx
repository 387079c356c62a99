import type { ReactElement } from 'react';

import { Badge } from '@/design-system';
import { calculateCashDifference } from '@/domain/closings';
import { useFormatter, useTranslation } from '@/i18n';

import { BALANCE_APPEARANCES } from './balance-appearance';
import { type CashFigures, describeCashDifference } from './closing-text';

export function BalanceBadge({ figures }: { figures: CashFigures }): ReactElement {
  const { t } = useTranslation();
  const label = describeCashDifference(figures, t, useFormatter());
  return <Badge {...BALANCE_APPEARANCES[calculateCashDifference(figures).balance]} label={label} />;
}
