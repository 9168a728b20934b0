import { useWindowDimensions } from 'react-native';

export type WidthClass = 'compact' | 'medium' | 'expanded';

const MEDIUM_MIN_WIDTH = 600;
const EXPANDED_MIN_WIDTH = 1000;

export function useWidthClass(): WidthClass {
  const { width } = useWindowDimensions();
  if (width >= EXPANDED_MIN_WIDTH) return 'expanded';
  return width >= MEDIUM_MIN_WIDTH ? 'medium' : 'compact';
}
