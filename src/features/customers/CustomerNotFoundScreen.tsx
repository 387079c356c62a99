import type { ReactElement } from 'react';

import { goBack } from '@/components/navigation';
import { StandardStateView } from '@/components/StandardStateView';
import { Screen } from '@/design-system';
import { useTranslation } from '@/i18n';

export function CustomerNotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('customers.detail.title')} onBack={goBack}>
      <StandardStateView state="notFound" />
    </Screen>
  );
}
