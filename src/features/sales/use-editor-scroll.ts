import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';

import { getActiveLine, type SaleDraft, type SaleDraftStore } from './sale-draft.store';

/** Changes when controls or errors appear at the end of the form. */
function getLayoutKey(draft: SaleDraft): string {
  const { activeIndex, payment, cashReceivedText, showsAllErrors } = draft;
  const { productId, chhapanId } = getActiveLine(draft) ?? {};
  const isChangeOpen = cashReceivedText !== null;
  return [productId, chhapanId, activeIndex, payment, isChangeOpen, showsAllErrors].join();
}

/** Returns a ref for the form's scroll view, which keeps the next step in view on a short screen. */
export function useEditorScroll(store: SaleDraftStore): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const { height: windowHeight } = useWindowDimensions();
  const scrollToNextStep = useCallback(() => {
    requestAnimationFrame(() => {
      if (store.getState().lines.length === 0) scrollRef.current?.scrollTo({ y: 0 });
      else scrollRef.current?.scrollToEnd();
    });
  }, [store]);

  useEffect(scrollToNextStep, [scrollToNextStep, windowHeight]);
  useFocusEffect(
    useCallback(() => {
      scrollToNextStep();
      return store.subscribe((draft, previousDraft) => {
        const hasLayoutChanged = getLayoutKey(draft) !== getLayoutKey(previousDraft);
        if (hasLayoutChanged && draft.lines.length > 0) scrollToNextStep();
      });
    }, [store, scrollToNextStep]),
  );
  return scrollRef;
}
