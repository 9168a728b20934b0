import {
  createContext,
  use,
  useEffect,
  type Dispatch,
  type SetStateAction,
} from 'react';

/** Counts the FormSheets below it that have changed values, so that a screen does not unmount them. */
export const SetChangedSheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

export function useCountChangedSheet(isChanged: boolean): void {
  const setCount = use(SetChangedSheetCountContext);

  useEffect(() => {
    const increment = Number(isChanged);
    setCount?.((count) => count + increment);
    return () => setCount?.((count) => count - increment);
  }, [isChanged, setCount]);
}
