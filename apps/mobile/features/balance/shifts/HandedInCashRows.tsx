import { calculateHandedInCash } from '@forecount/domain';
import { Button, Divider, KeyValueRow, Text } from '@forecount/ui';
import type { ReactNode } from 'react';

import { useWizard } from '../hooks/useWizard';

interface HandedInCashRowsProps {
  cashDeclared: number | null;
  /** Receives the sum as the text of an amount field. */
  onAccept: (text: string) => void;
}

/** The cash declared that follows from the shifts' counts, once all are handed over. */
export function HandedInCashRows({
  cashDeclared,
  onAccept,
}: HandedInCashRowsProps): ReactNode {
  const { detail, inputContext } = useWizard();
  const { t, currency } = inputContext;
  const { formatAmount, formatCurrency, formatCurrencyInput } =
    inputContext.formatters;
  const cash = calculateHandedInCash(detail);

  if (!cash) {
    return null;
  }
  return (
    <>
      <Divider />
      <KeyValueRow
        label={t('shifts.handedIn')}
        value={formatAmount(cash.shiftCash, currency)}
      />
      {cash.openingFloat > 0 && (
        <KeyValueRow
          label={t('shifts.floatInDrawer')}
          value={`+ ${formatAmount(cash.openingFloat, currency)}`}
        />
      )}
      {cash.paidOutsideShifts > 0 && (
        <KeyValueRow
          label={t('shifts.paidOutside')}
          value={`− ${formatAmount(cash.paidOutsideShifts, currency)}`}
        />
      )}
      {cash.receivedOutsideShifts > 0 && (
        <Text variant="small" tone="warning">
          {t('shifts.receivedOutside', {
            amount: formatCurrency(cash.receivedOutsideShifts, currency),
          })}
        </Text>
      )}
      {cash.total >= 0 && cash.total !== cashDeclared && (
        <Button
          variant="tinted"
          label={t('shifts.acceptSum', {
            amount: formatCurrency(cash.total, currency),
          })}
          onPress={() => onAccept(formatCurrencyInput(cash.total, currency))}
        />
      )}
    </>
  );
}
