import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

/** Wraps a string or number in Text and renders any other node unchanged. */
export function TextSlot({ children, ...textProps }: TextProps): ReactNode {
  if (typeof children !== 'string' && typeof children !== 'number')
    return children;
  return children === '' ? null : <Text {...textProps}>{children}</Text>;
}
