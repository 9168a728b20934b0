import { NumberInput, type NumberInputProps } from '@forecount/ui';
import type { ReactNode } from 'react';

import { useWizard } from '../hooks/useWizard';

// Each input shows its valid text with grouping while it is not focused.

export function QuantityInput(props: NumberInputProps): ReactNode {
  const { parseQuantity, formatters } = useWizard().inputContext;
  const { value } = parseQuantity(props.value);
  return (
    <NumberInput
      {...props}
      displayValue={
        value === null ? undefined : formatters.formatQuantity(value)
      }
    />
  );
}

export function PriceInput(props: NumberInputProps): ReactNode {
  const { parseUnitPrice, formatters, currency } = useWizard().inputContext;
  const { value } = parseUnitPrice(props.value);
  return (
    <NumberInput
      {...props}
      displayValue={
        value === null ? undefined : formatters.formatPrice(value, currency)
      }
    />
  );
}

export function CurrencyInput(props: NumberInputProps): ReactNode {
  const { parseAmount, formatters, currency } = useWizard().inputContext;
  const { value } = parseAmount(props.value);
  return (
    <NumberInput
      unit={currency}
      {...props}
      displayValue={
        value === null ? undefined : formatters.formatAmount(value, currency)
      }
    />
  );
}
