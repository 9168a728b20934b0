import { type IconName, ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';

import { type EntryTexts, useEntryLabel } from '../hooks/useEntryLabel';
import { EntryAmount } from './EntryAmount';

interface EntryRowProps extends EntryTexts {
  icon: IconName;
  onPress?: () => void;
}

/** The row of an entry that can have a photo: an expense or a cash movement. */
export function EntryRow({
  icon,
  onPress,
  ...texts
}: EntryRowProps): ReactNode {
  const label = useEntryLabel(texts);

  return (
    <ListRow
      icon={icon}
      title={texts.title}
      subtitle={texts.subtitle}
      trailing={<EntryAmount amount={texts.amount} hasPhoto={texts.hasPhoto} />}
      aria-label={onPress && label}
      onPress={onPress}
    />
  );
}
