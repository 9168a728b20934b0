import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';

/** Returns a local ref whose instance is also assigned to forwardedRef. */
export function useForwardedRef<Instance>(
  forwardedRef: Ref<Instance> | undefined,
): RefObject<Instance | null> {
  const localRef = useRef<Instance>(null);
  useImperativeHandle<Instance | null, Instance | null>(
    forwardedRef,
    () => localRef.current,
  );
  return localRef;
}
