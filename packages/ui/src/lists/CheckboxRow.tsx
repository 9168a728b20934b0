import type { ReactNode } from 'react';

import { Icon } from '../primitives/Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Pick<
  ListRowProps,
  'aria-label' | 'disabled' | 'subtitle' | 'testID' | 'trailing'
> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxRow({
  label,
  value,
  onChange,
  ...rowProps
}: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      title={label}
      leading={
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={value ? 'accent' : 'secondary'}
          size={24}
        />
      }
      onPress={() => onChange(!value)}
    />
  );
}
