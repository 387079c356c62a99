type RepeatSaleListener = (productId: string) => unknown;

const listeners = new Set<RepeatSaleListener>();

/** The Sell tab stays mounted under a receipt, and listens here. Returns the unsubscribe function. */
export function subscribeToRepeatSale(listener: RepeatSaleListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function requestRepeatSale(productId: string): void {
  for (const listener of listeners) listener(productId);
}
