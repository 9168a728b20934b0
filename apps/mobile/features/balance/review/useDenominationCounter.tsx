import { hasDenominations } from '@forecount/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DenominationSheet } from '@/features/cash/components/DenominationSheet';

import { InlineLink } from '../components/InlineLink';
import { useWizard } from '../hooks/useWizard';

interface DenominationCounter {
  link: ReactNode;
  /** Separate from link, so that it stays mounted when a rotation moves link. */
  sheet: ReactNode;
}

/** Counts notes and coins, and gives their total to onCounted as the text of an amount field. */
export function useDenominationCounter(
  onCounted: (text: string) => void,
): DenominationCounter {
  const { t } = useTranslation('cash');
  const { formatters, currency } = useWizard().inputContext;
  const [isCounting, setIsCounting] = useState(false);

  return {
    link: hasDenominations(currency) && (
      <InlineLink
        icon="cash-multiple"
        label={t('denominations.open')}
        onPress={() => setIsCounting(true)}
      />
    ),
    sheet: isCounting && (
      <DenominationSheet
        currency={currency}
        onConfirm={(amount) =>
          onCounted(formatters.formatCurrencyInput(amount, currency))
        }
        onClose={() => setIsCounting(false)}
      />
    ),
  };
}
