import { SwitchRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface OpenBalanceSwitchProps {
  openBalanceCount: number;
  isClosedOnly: boolean;
  onChange: (isClosedOnly: boolean) => void;
}

export function OpenBalanceSwitch({
  openBalanceCount: count,
  isClosedOnly,
  onChange,
}: OpenBalanceSwitchProps): ReactNode {
  const { t } = useTranslation('reports');
  const hint = t(
    isClosedOnly ? 'openBalances.excluded' : 'openBalances.included',
    { count },
  );
  return (
    <SwitchRow
      inline
      label={t('openBalances.closedOnly')}
      hint={count === 0 ? t('openBalances.none') : hint}
      value={isClosedOnly}
      onChange={onChange}
    />
  );
}
