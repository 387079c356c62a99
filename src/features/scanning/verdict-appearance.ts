import type { ColorName, HapticPattern, IconName } from '@/design-system';

import type { CheckpointVerdict } from './checkpoint';

interface VerdictAppearance {
  background: ColorName;
  foreground: ColorName;
  icon: IconName;
  haptic: HapticPattern;
}

const GREEN = { background: 'valid', foreground: 'onValid' } as const;
const BLUE = { background: 'unconfirmed', foreground: 'onUnconfirmed' } as const;
const AMBER = { background: 'used', foreground: 'onUsed' } as const;
const RED = { background: 'invalid', foreground: 'onInvalid' } as const;

export const VERDICT_APPEARANCES: Record<CheckpointVerdict['status'], VerdictAppearance> = {
  valid: { ...GREEN, icon: 'check-circle', haptic: 'valid' },
  unconfirmed: { ...BLUE, icon: 'shield-check-outline', haptic: 'unconfirmed' },
  used: { ...AMBER, icon: 'clock-alert', haptic: 'used' },
  wrong_date: { ...AMBER, icon: 'calendar-alert', haptic: 'error' },
  not_valid_today: { ...RED, icon: 'calendar-clock', haptic: 'outsideValidity' },
  expired: { ...RED, icon: 'calendar-remove', haptic: 'outsideValidity' },
  unknown: { ...RED, icon: 'help-circle', haptic: 'unknown' },
  voided: { ...RED, icon: 'cancel', haptic: 'invalid' },
  invalid: { ...RED, icon: 'close-octagon', haptic: 'invalid' },
};
