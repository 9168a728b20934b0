import { Column, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ValueChange } from '../models/describeEntry';

export function ValueChanges({
  changes,
}: {
  changes: readonly ValueChange[];
}): ReactNode {
  const { t } = useTranslation('sync');
  if (changes.length === 0) {
    return null;
  }
  return (
    <Column>
      {changes.map((change) => (
        <Text
          key={change.label}
          variant="smallMedium"
          tabular
          aria-label={t('entry.spokenChange', { ...change })}
        >
          {t('entry.change', { ...change })}
        </Text>
      ))}
    </Column>
  );
}
