import {
  type Ageing,
  AGEING_BUCKETS,
  calculateAgeingTotal,
} from '@forecount/domain';
import { BarListRow, Card } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

import { AGEING_TONES } from '../models/ageingTones';

interface AgeingCardProps {
  ageing: Ageing;
  currency: string;
}

export function AgeingCard({ ageing, currency }: AgeingCardProps): ReactNode {
  const { t } = useTranslation('customers');
  const { formatAmount } = useFormatters();
  const total = calculateAgeingTotal(ageing);

  return (
    <Card grow testID="ageing" title={t('ageing.title')} gap="sm">
      {AGEING_BUCKETS.map((bucket) => (
        <BarListRow
          key={bucket}
          label={t(`ageing.${bucket}`)}
          value={formatAmount(ageing[bucket], currency)}
          ratio={ageing[bucket] / total}
          tone={AGEING_TONES[bucket]}
        />
      ))}
    </Card>
  );
}
