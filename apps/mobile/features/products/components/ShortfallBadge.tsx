import {
  calculateDeliveryShortfall,
  type StockReceipt,
} from '@forecount/domain';
import Big from 'big.js';
import type { ReactNode } from 'react';

import { VarianceBadge } from '@/components/VarianceBadge';

interface ShortfallBadgeProps {
  receipt: Pick<StockReceipt, 'quantity' | 'deliveryNoteQuantity'>;
  unit: string;
}

export function ShortfallBadge({
  receipt,
  unit,
}: ShortfallBadgeProps): ReactNode {
  const shortfall = calculateDeliveryShortfall(receipt);
  return (
    shortfall !== null && (
      <VarianceBadge
        variance={shortfall}
        unit={unit}
        isFlagged={Big(shortfall).gt(0)}
      />
    )
  );
}
