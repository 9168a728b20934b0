import { hasDenominations } from '@forecount/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DenominationSheet } from '@/features/cash/components/DenominationSheet';

import { InlineLink } from '../components/InlineLink';
import { useWizard } from '../hooks/useWizard';

/** Counts notes and coins, and gives their total to onCounted as the text of an amount field. */
export function DenominationLink({
  onCounted,
}: {
  onCounted: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation('cash');
  const { formatters, currency } = useWizard().inputContext;
  const [isCounting, setIsCounting] = useState(false);

  if (!hasDenominations(currency)) {
    return null;
  }
  return (
    <>
      <InlineLink
        icon="cash-multiple"
        label={t('denominations.open')}
        onPress={() => setIsCounting(true)}
      />
      {isCounting && (
        <DenominationSheet
          currency={currency}
          onConfirm={(amount) =>
            onCounted(formatters.formatCurrencyInput(amount, currency))
          }
          onClose={() => setIsCounting(false)}
        />
      )}
    </>
  );
}
