import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { type Translator, useTranslation } from '@/i18n';
import { requestConfirmation } from '@/store/confirmation.store';

/** Goes Home when a link opened the screen and there is nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Resolves with true when the user agrees to discard a filled form. */
export function confirmDiscard(t: Translator): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discardChanges.title'),
    message: t('common.discardChanges.message'),
    confirmLabel: t('common.actions.discard'),
    cancelLabel: t('common.actions.keepEditing'),
    isDestructive: true,
  });
}

/** For a sheet's `onRequestClose`: with changes, keeps it open and closes it if the user agrees. */
export function requestSheetClose(
  t: Translator,
  hasChanges: boolean,
  onClose: () => void,
): boolean {
  if (hasChanges) void confirmDiscard(t).then((isConfirmed) => isConfirmed && onClose());
  return !hasChanges;
}

/**
 * Asks before the back button or arrow discards a filled form. Returns a function to call just
 * before leaving after a save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard(t).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
