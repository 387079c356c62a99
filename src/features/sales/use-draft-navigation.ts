import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { BackHandler } from 'react-native';

import { confirmDiscard } from '@/components/navigation';
import { subscribeToRepeatSale } from '@/features/receipt';
import { useTranslation } from '@/i18n';
import { useOffice } from '@/store/office-context';

import { isDraftFilled, isInitialDraftOf, type SaleDraftStore } from './sale-draft.store';

/** The Android back button asks to discard a filled draft, and leaves the app from an empty one. */
export function useBackButtonGuard(store: SaleDraftStore): void {
  const { t } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const draft = store.getState();
        if (!isDraftFilled(draft)) return false;
        void confirmDiscard(t).then((isConfirmed) => isConfirmed && draft.resetDraft());
        return true;
      });
      return () => subscription.remove();
    }, [store, t]),
  );
}

/** Starts a new draft when a receipt asks for a repeat sale. */
export function useRepeatSaleRequests(store: SaleDraftStore): void {
  const { t } = useTranslation();
  useEffect(
    () =>
      subscribeToRepeatSale(async (productId) => {
        const draft = store.getState();
        const hasChanges = isDraftFilled(draft) && !isInitialDraftOf(draft, productId);
        if (hasChanges && !(await confirmDiscard(t))) return;
        draft.resetDraft();
        draft.selectProduct(productId);
      }),
    [store, t],
  );
}

/** Opens a bill that was saved just before the app was killed, so that it is not entered again. */
export function useUnshownBillRecovery(): void {
  const { database } = useOffice();
  useEffect(() => {
    const bill = database.bills.getUnshown();
    if (bill) router.navigate(`/receipt/${bill.id}`);
  }, [database]);
}
