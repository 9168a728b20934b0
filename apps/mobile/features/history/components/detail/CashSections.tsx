import { type BalanceDetail, calculateCashShortage } from '@forecount/domain';
import { Badge, Column, createStyles, KeyValueRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CashDifferenceBadge } from '@/components/CashDifferenceBadge';
import { CashBreakdownRows } from '@/features/cash/components/CashBreakdownRows';
import { CashMovementRows } from '@/features/cash/components/CashMovementRows';
import { CustomerPaymentRows } from '@/features/cash/components/CustomerPaymentRows';
import { ShiftResultRows } from '@/features/cash/components/ShiftResultRows';
import { useFormatters } from '@/formatting/useFormatters';

import { DetailSection } from './DetailSection';

export function CashSections({ detail }: { detail: BalanceDetail }): ReactNode {
  const { t } = useTranslation(['history', 'cash']);
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  const { summary, totals } = detail;
  const { currency } = detail.station;
  const cashDeclared = detail.balance?.cashDeclared ?? null;

  return (
    <>
      <DetailSection title={t('cash.title')}>
        <Column gap="sm" style={styles.breakdown}>
          <CashBreakdownRows cash={summary.cash} currency={currency} />
        </Column>
        <KeyValueRow
          padded
          label={t('cash.declared')}
          value={
            cashDeclared === null ? (
              <Badge label={t('cash.notDeclared')} />
            ) : (
              formatAmount(cashDeclared, currency)
            )
          }
        />
        {cashDeclared !== null && (
          <KeyValueRow
            padded
            label={t('cash.difference')}
            value={
              <CashDifferenceBadge
                shortage={calculateCashShortage(
                  totals.cashExpected,
                  cashDeclared,
                )}
                currency={currency}
              />
            }
          />
        )}
      </DetailSection>
      <DetailSection title={t('cash:movements.title')}>
        {detail.cashMovements.length > 0 && (
          <CashMovementRows detail={detail} />
        )}
      </DetailSection>
      <DetailSection title={t('cash:payments.title')}>
        {detail.customerPayments.length > 0 && (
          <CustomerPaymentRows detail={detail} />
        )}
      </DetailSection>
      <DetailSection title={t('cash:shifts.title')}>
        {summary.shifts.length > 0 && <ShiftResultRows detail={detail} />}
      </DetailSection>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  breakdown: { paddingVertical: spacing.sm },
}));
