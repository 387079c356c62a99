import type { ReactElement } from 'react';

import { type Action, StateView, type StateViewProps } from '@/design-system';
import { useTranslation } from '@/i18n';

const APPEARANCES = {
  error: { icon: 'alert-circle-outline', tone: 'danger' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  noResults: { icon: 'magnify', tone: 'neutral' },
  notAllowed: { icon: 'lock-outline', tone: 'neutral' },
  notFound: { icon: 'help-circle-outline', tone: 'neutral' },
} satisfies Record<string, Pick<StateViewProps, 'icon' | 'tone'>>;

interface StandardStateViewProps {
  state: keyof typeof APPEARANCES;
  /** Replaces the general message with the cause. */
  message?: string;
  onRetry?: () => void;
  action?: Action;
}

/** The states that read the same on every screen. An empty state uses `StateView` with its own text. */
export function StandardStateView({
  state,
  message,
  onRetry,
  action,
}: StandardStateViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      {...APPEARANCES[state]}
      title={t(`common.states.${state}.title`)}
      message={message ?? t(`common.states.${state}.message`)}
      action={
        onRetry ? { label: t('common.actions.retry'), icon: 'refresh', onPress: onRetry } : action
      }
      secondaryAction={onRetry && action}
    />
  );
}
