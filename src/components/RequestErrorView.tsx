import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { ApiError } from '@/services/api/api-client';

import { getErrorMessageKey } from './error-messages';
import { StandardStateView } from './StandardStateView';

interface RequestErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

/** The offline or error state of a screen that reads from the server. */
export function RequestErrorView({ error, onRetry }: RequestErrorViewProps): ReactElement {
  const { t } = useTranslation();
  if (error instanceof ApiError && error.failure === 'unreachable') {
    return <StandardStateView state="offline" onRetry={onRetry} />;
  }
  return (
    <StandardStateView state="error" message={t(getErrorMessageKey(error))} onRetry={onRetry} />
  );
}
