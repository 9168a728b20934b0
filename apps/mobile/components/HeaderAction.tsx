import {
  Button,
  IconButton,
  useWidthClass,
  type IconName,
} from '@forecount/ui';
import type { ReactNode } from 'react';

interface HeaderActionProps {
  icon: IconName;
  label: string;
  variant: 'primary' | 'secondary';
  onPress: () => void;
}

/** Shows only its icon in a compact window. */
export function HeaderAction(props: HeaderActionProps): ReactNode {
  return useWidthClass() === 'compact' ? (
    <IconButton {...props} />
  ) : (
    <Button {...props} />
  );
}
