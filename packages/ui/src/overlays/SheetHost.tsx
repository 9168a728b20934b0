import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactNode,
} from 'react';

/** Calls renderSheet once, so the sheet's props do not change while it is open. */
type OpenSheet = (renderSheet: (onClose: () => void) => ReactNode) => void;

const OpenSheetContext = createContext<OpenSheet>(() => {
  throw new Error('useOpenSheet requires a Screen or Sheet ancestor');
});

export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const openSheet = useCallback<OpenSheet>(
    (renderSheet) => setSheet(renderSheet(() => setSheet(null))),
    [],
  );

  return (
    <OpenSheetContext value={openSheet}>
      {children}
      {sheet}
    </OpenSheetContext>
  );
}

/**
 * Mounts a sheet in the nearest Screen or Sheet, so that it keeps its input
 * when a rotation unmounts the control that opened it.
 */
export function useOpenSheet(): OpenSheet {
  return use(OpenSheetContext);
}
