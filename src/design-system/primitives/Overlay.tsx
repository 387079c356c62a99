import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';

interface OverlayState {
  overlay: ReactNode;
  /** The open sheets, from the bottom up. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayContext = createContext<OverlayState>({
  overlay: null,
  sheetIds: [],
  setSheetIds: () => undefined,
});

interface OverlayProviderProps {
  overlay: ReactNode;
  children: ReactNode;
}

/** Draws `overlay` above `children`, or inside the top sheet, whose window covers the app's. */
export function OverlayProvider({ overlay, children }: OverlayProviderProps): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const state = useMemo(() => ({ overlay, sheetIds, setSheetIds }), [overlay, sheetIds]);
  return (
    <OverlayContext value={state}>
      {children}
      {sheetIds.length === 0 && overlay}
    </OverlayContext>
  );
}

/** Registers an open sheet. Returns the overlay while that sheet is the top one. */
export function useSheetOverlay(): ReactNode {
  const sheetId = useId();
  const { overlay, sheetIds, setSheetIds } = useContext(OverlayContext);
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return sheetIds[sheetIds.length - 1] === sheetId ? overlay : null;
}
