import type { BalanceDetail } from '@forecount/domain';
import { ListGroup } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftResultRows } from './ShiftResultRows';

export function ShiftResultsCard({
  detail,
}: {
  detail: BalanceDetail;
}): ReactNode {
  const { t } = useTranslation('cash');

  if (detail.summary.shifts.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('shifts.title')}>
      <ShiftResultRows detail={detail} />
    </ListGroup>
  );
}
