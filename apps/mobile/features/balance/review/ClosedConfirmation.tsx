import { calculateNetResult } from '@forecount/domain';
import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  Figure,
  IconTile,
  KeyValueRow,
  Row,
  Text,
} from '@forecount/ui';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { ReopenSheet } from '@/features/history/components/ReopenSheet';
import { openBalanceDetail } from '@/features/history/historyRoutes';
import { useShareDailySheet } from '@/features/reports/hooks/useShareDailySheet';
import { useFormatters } from '@/formatting/useFormatters';
import { goBack } from '@/navigation/goBack';
import { usePermission } from '@/workspace/useMember';
import { useUserName } from '@/workspace/useUserName';

import { getWizardHref } from '../balanceRoutes';
import { useWizard } from '../hooks/useWizard';
import { CashDifferenceRow } from './CashDifferenceRow';
import { useNextBalanceDate } from './useNextBalanceDate';

/** The result of a closed day, and what can be done next. */
export function ClosedConfirmation(): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { formatDate, formatDateTime } = useFormatters();
  const { detail } = useWizard();
  const { balance, station, businessDate } = detail;
  const getUserName = useUserName();
  const shareDailySheet = useShareDailySheet();
  const canReopen = usePermission('manage_balances');
  const [isReopening, setIsReopening] = useState(false);
  const nextDate = useNextBalanceDate();

  return (
    <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
      <Column align="center" gap="sm">
        <Animated.View entering={ZoomIn}>
          <IconTile icon="check-bold" tone="positive" size={72} />
        </Animated.View>
        <Text variant="display" align="center" heading aria-live="polite">
          {t('closed.title')}
        </Text>
        {balance?.closedAt && (
          <Text tone="secondary" align="center">
            {`${getUserName(balance.closedBy)} · ${formatDateTime(balance.closedAt, station.timezone)}`}
          </Text>
        )}
      </Column>
      <ClosedResultCard />
      <Column gap="sm">
        <Button label={t('common:actions.done')} onPress={goBack} />
        {nextDate !== undefined && (
          <Button
            variant="tinted"
            trailingIcon="arrow-right"
            label={t('closed.continueWith', {
              date: formatDate(nextDate, 'long'),
            })}
            onPress={() => router.replace(getWizardHref(station.id, nextDate))}
          />
        )}
        <Button
          variant="secondary"
          icon="export-variant"
          label={t('closed.share')}
          onPress={() => shareDailySheet(detail)}
        />
        <Row gap="xxl" justify="center" wrap>
          <Button
            variant="link"
            label={t('closed.viewDetail')}
            onPress={() => openBalanceDetail(station.id, businessDate)}
          />
          {canReopen && (
            <Button
              variant="link"
              label={t('closed.reopen')}
              onPress={() => setIsReopening(true)}
            />
          )}
        </Row>
      </Column>
      {isReopening && balance && (
        <ReopenSheet balance={balance} onClose={() => setIsReopening(false)} />
      )}
    </Column>
  );
}

function ClosedResultCard(): ReactNode {
  const { detail, inputContext } = useWizard();
  const { t, currency } = inputContext;
  const { formatAmount } = inputContext.formatters;
  const { totals, balance } = detail;
  const netResult = calculateNetResult(totals);
  const cashDeclared = balance?.cashDeclared ?? 0;

  return (
    <Card title={t('review.netResult')}>
      <Figure
        value={formatAmount(netResult, currency)}
        unit={currency}
        tone={netResult < 0 ? 'negative' : 'positive'}
      />
      <KeyValueRow
        label={t('review.sales')}
        value={formatAmount(totals.totalSales, currency)}
      />
      <KeyValueRow
        label={t('review.expenses')}
        value={formatAmount(totals.totalExpenses, currency)}
      />
      <Divider />
      <KeyValueRow
        label={t('review.cashDeclared')}
        value={formatAmount(cashDeclared, currency)}
      />
      <CashDifferenceRow
        cashExpected={totals.cashExpected}
        cashCounted={cashDeclared}
      />
      {totals.flaggedLineCount > 0 && (
        <KeyValueRow
          label={t('stock.title')}
          value={
            <Badge
              tone="negative"
              icon="alert-outline"
              label={t('closed.flaggedCount', {
                count: totals.flaggedLineCount,
              })}
            />
          }
        />
      )}
    </Card>
  );
}
