import { useRef, useState } from 'react';

/** An event handler that may return a promise. */
export type AsyncHandler = () => unknown;

interface AsyncHandlerState {
  isPending: boolean;
  runHandler: () => void;
}

/** Ignores calls to runHandler while the promise returned by handler is pending. */
export function useAsyncHandler(
  handler: AsyncHandler | undefined,
): AsyncHandlerState {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update renders.
  const isPendingRef = useRef(false);

  function runHandler(): void {
    if (isPendingRef.current) return;
    const result = handler?.();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    // A rejection stays unhandled so that the crash reporter receives it.
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, runHandler };
}
