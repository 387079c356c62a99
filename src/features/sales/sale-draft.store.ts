import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PaymentMethod } from '@/domain/bills';

export interface DraftLine {
  productId: string;
  /** As typed, in Latin digits. */
  quantityText: string;
  chhapanId: string | null;
}

/** Holds ids, not records, so that prices and volumes are always read from the database. */
export interface SaleDraft {
  lines: readonly DraftLine[];
  /** The line that the tiles and the quantity card edit; null makes the next tile add a line. */
  activeIndex: number | null;
  customerId: string | null;
  payment: PaymentMethod;
  referenceText: string;
  /** Null while the change calculator is closed. */
  cashReceivedText: string | null;
  /** True after a refused submit, when errors of unfinished input appear too. */
  showsAllErrors: boolean;
}

interface SaleDraftState extends SaleDraft {
  updateDraft: (changes: Partial<SaleDraft>) => void;
  selectProduct: (productId: string) => void;
  updateActiveLine: (changes: Partial<DraftLine>) => void;
  removeLine: (lineIndex: number) => void;
  resetDraft: () => void;
}

export type SaleDraftStore = StoreApi<SaleDraftState>;

export const EMPTY_DRAFT: SaleDraft = {
  lines: [],
  activeIndex: null,
  customerId: null,
  payment: 'cash',
  referenceText: '',
  cashReceivedText: null,
  showsAllErrors: false,
};

function createLine(productId: string): DraftLine {
  return { productId, quantityText: '1', chhapanId: null };
}

export function getActiveLine({ lines, activeIndex }: SaleDraft): DraftLine | undefined {
  return activeIndex === null ? undefined : lines[activeIndex];
}

export function isDraftFilled({ lines, customerId }: SaleDraft): boolean {
  return lines.length > 0 || customerId !== null;
}

/** True when the draft holds only what one tap on the tile of `productId` enters. */
export function isInitialDraftOf({ lines, customerId }: SaleDraft, productId: string): boolean {
  return customerId === null && lines.length === 1 && shallow(lines[0], createLine(productId));
}

export function createSaleDraftStore(): SaleDraftStore {
  return createStore<SaleDraftState>((set, get) => ({
    ...EMPTY_DRAFT,
    updateDraft: (changes) => set(changes),
    selectProduct(productId) {
      const draft = get();
      if (getActiveLine(draft)?.productId === productId) return;
      const activeIndex = draft.activeIndex ?? draft.lines.length;
      const lines = [...draft.lines];
      lines[activeIndex] = createLine(productId);
      set({ lines, activeIndex, showsAllErrors: false });
    },
    updateActiveLine: (changes) =>
      set(({ lines, activeIndex }) => ({
        lines: lines.map((line, index) => (index === activeIndex ? { ...line, ...changes } : line)),
      })),
    removeLine(lineIndex) {
      const activeLine = getActiveLine(get());
      const lines = get().lines.filter((_line, index) => index !== lineIndex);
      const activeIndex = lines.findIndex((line) => line === activeLine);
      set({ lines, activeIndex: activeIndex === -1 ? null : activeIndex });
    },
    resetDraft: () => set(EMPTY_DRAFT),
  }));
}

export const SaleDraftContext = createContext<SaleDraftStore | null>(null);

export function useSaleDraftStore(): SaleDraftStore {
  const store = useContext(SaleDraftContext);
  if (store === null) throw new Error('useSaleDraftStore requires a SaleDraftContext provider');
  return store;
}

export function useSaleDraft<Value>(select: (state: SaleDraftState) => Value): Value {
  return useStore(useSaleDraftStore(), select);
}
