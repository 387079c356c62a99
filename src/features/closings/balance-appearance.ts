import type { IconName, Tone } from '@/design-system';
import type { CashBalance } from '@/domain/closings';

export const BALANCE_APPEARANCES: Record<CashBalance, { icon: IconName; tone: Tone }> = {
  short: { icon: 'cash-minus', tone: 'danger' },
  balanced: { icon: 'cash-check', tone: 'success' },
  over: { icon: 'cash-plus', tone: 'warning' },
};
