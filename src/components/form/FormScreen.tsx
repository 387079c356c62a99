import type { ReactElement } from 'react';

import { Button, Screen, type ScreenProps } from '@/design-system';
import { useTranslation } from '@/i18n';

import { goBack } from '../navigation';

interface FormScreenProps extends Pick<ScreenProps, 'title' | 'actions' | 'children'> {
  onSave: () => Promise<void>;
}

/** A scrolling form above a pinned Save button. */
export function FormScreen({ onSave, ...props }: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      {...props}
      onBack={goBack}
      footer={
        <Button icon="check" label={t('common.actions.save')} onPress={() => void onSave()} />
      }
    />
  );
}
