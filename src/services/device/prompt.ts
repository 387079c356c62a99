import { create } from 'zustand';

export interface PromptRequest<Options, Result> {
  options: Options;
  /** Closes the prompt; null means dismissed. */
  resolve: (result: Result | null) => void;
}

interface Prompt<Options, Result> {
  open: (options: Options) => Promise<Result | null>;
  useRequest: () => PromptRequest<Options, Result> | null;
}

/** Connects a promise-returning service method to the component that asks the user. */
export function createPrompt<Options, Result>(): Prompt<Options, Result> {
  const useStore = create<{ request: PromptRequest<Options, Result> | null }>(() => ({
    request: null,
  }));

  function open(options: Options): Promise<Result | null> {
    useStore.getState().request?.resolve(null);
    return new Promise((resolvePromise) => {
      const resolve = (result: Result | null): void => {
        useStore.setState({ request: null });
        resolvePromise(result);
      };
      useStore.setState({ request: { options, resolve } });
    });
  }

  return { open, useRequest: () => useStore((state) => state.request) };
}
