import { createContext, use } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export const WindowInsetsContext = createContext<EdgeInsets>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});

/** For an Overlay, which covers the navigation bar whose edge useSafeAreaInsets omits. */
export function useWindowInsets(): EdgeInsets {
  return use(WindowInsetsContext);
}
