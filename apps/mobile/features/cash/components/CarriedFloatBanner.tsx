import { type BalanceDetail, buildBalanceEdit } from '@forecount/domain';
import { listCarriedFloatEdits } from '@forecount/offline-store';
import { Banner } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useSaveEdits } from '@/workspace/useSaveEdits';
import { useStoreQuery } from '@/workspace/useStoreQuery';

/** Offers the overnight float while the day has none. */
export function CarriedFloatBanner({
  detail: { station, businessDate },
}: {
  detail: BalanceDetail;
}): ReactNode {
  const { t } = useTranslation('cash');
  const { formatCurrency } = useFormatters();
  const { saveEdits } = useSaveEdits();
  const { data: floatEdits = [] } = useStoreQuery({
    queryKey: ['carriedFloatEdits', station.id, businessDate],
    topics: ['station', 'balance', 'cashMovement'],
    read: (context) => listCarriedFloatEdits(context, station.id, businessDate),
  });
  const [floatEdit] = floatEdits;

  if (!floatEdit) {
    return null;
  }
  const edits = [buildBalanceEdit(station.id, businessDate), floatEdit];
  return (
    <Banner
      icon="cash-register"
      title={t('carriedFloat.title', {
        amount: formatCurrency(floatEdit.payload.amount, station.currency),
      })}
      actions={[
        {
          label: t('carriedFloat.action'),
          onPress: () => saveEdits(edits, { showsErrorToast: true }),
        },
      ]}
    />
  );
}
