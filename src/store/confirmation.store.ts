import { create } from 'zustand';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to the common "Cancel" label. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (ConfirmationRequest & { resolve(isConfirmed: boolean): void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }));

/** Opens the root dialog. Resolves with true when the user confirms. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...request, resolve } });
  });
}

export function answerConfirmation(isConfirmed: boolean): void {
  const { request } = useConfirmationStore.getState();
  useConfirmationStore.setState({ request: null });
  request?.resolve(isConfirmed);
}
