import { useDenominationCounter } from '../review/useDenominationCounter';
import { CarriedFloatBanner } from '@/features/cash/components/CarriedFloatBanner';
import { buildBalanceEdit } from '@forecount/domain';
import {
  Banner,
  Card,
  ConfirmDialog,
  showToast,
  SummaryLayout,
  Text,
  useFocusOrder,
  useWidthClass,
  type Action,
} from '@forecount/ui';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CashBreakdownRows } from '@/features/cash/components/CashBreakdownRows';
import { ShiftResultsCard } from '@/features/cash/components/ShiftResultsCard';
import { useFormatters } from '@/formatting/useFormatters';
import { goBack } from '@/navigation/goBack';
import { usePermission } from '@/workspace/useMember';

import { getWizardHref } from '../balanceRoutes';
import { StepFrame } from '../components/StepFrame';
import { StepGuard } from '../components/StepGuard';
import { useDraft } from '../draft/useDraft';
import { useUnsavedInput } from '../draft/useUnsavedInput';
import { useWizard } from '../hooks/useWizard';
import { CashDeclaredField } from '../review/CashDeclaredField';
import { buildCashRow, buildCloseEdit, parseCashRow } from '../review/cashRow';
import { ExpensesReviewCard } from '../review/ExpensesReviewCard';
import { MarkedSalesCard } from '../review/MarkedSalesCard';
import { NoticeBanner } from '../review/NoticeBanner';
import { listCloseNotices } from '../review/reviewNotices';
import { ReviewTotals } from '../review/ReviewTotals';
import { StockReviewCard } from '../review/StockReviewCard';
import { HandoverSheet } from '../shifts/HandoverSheet';

export function ReviewStepScreen(): ReactNode {
  return (
    <StepGuard stepName="review">
      <ReviewStep />
    </StepGuard>
  );
}

function ReviewStep(): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { formatCurrency, formatDateTitle } = useFormatters();
  const wizard = useWizard();
  const draft = useDraft();
  const canClose = usePermission('manage_balances');
  const isExpanded = useWidthClass() === 'expanded';
  const unsavedInput = useUnsavedInput();
  const cashRow = buildCashRow(wizard);
  const focusOrder = useFocusOrder([cashRow.id]);
  const counter = useDenominationCounter((cashDeclared) =>
    draft.updateRow(cashRow, { cashDeclared }),
  );
  const [cashToConfirm, setCashToConfirm] = useState<number | null>(null);
  const [isHandingOver, setIsHandingOver] = useState(false);

  const { detail, shift } = wizard;
  const isClerkOnShift = !canClose && shift !== null && !wizard.isShiftReadOnly;
  const notices = isClerkOnShift ? [] : listCloseNotices(wizard, unsavedInput);
  const earlierDraft = wizard.openBalances.find(
    ({ status, businessDate }) =>
      status === 'draft' && businessDate < detail.businessDate,
  );

  function leaveWizard(): void {
    showToast(t('review.cashSaved'));
    goBack();
  }

  function submitCashDeclared(confirmedCash?: number): Promise<void> {
    setCashToConfirm(null);
    return draft.submit({
      buildEdits: (entries) => {
        const cashDeclared = parseCashRow(
          cashRow,
          entries[cashRow.id],
          wizard.inputContext,
        ).value;
        if (cashDeclared === null) {
          focusOrder.focusInput(cashRow.id);
          return null;
        }
        // Nothing was typed here, so this can be the second half of a double tap on Save.
        if (
          canClose &&
          !entries[cashRow.id] &&
          cashDeclared !== confirmedCash
        ) {
          setCashToConfirm(cashDeclared);
          return null;
        }
        return canClose
          ? [buildCloseEdit(detail, cashDeclared)]
          : [
              buildBalanceEdit(detail.station.id, detail.businessDate, {
                cashDeclared,
              }),
            ];
      },
      onSaved: canClose ? undefined : leaveWizard,
    });
  }

  function getMainAction(): Action {
    if (canClose) {
      return {
        label: t('review.close'),
        icon: 'lock-outline',
        disabled:
          earlierDraft !== undefined ||
          notices.some((notice) => notice.isBlocking),
        onPress: () => submitCashDeclared(),
      };
    }
    return isClerkOnShift
      ? { label: t('shifts.handOver'), onPress: () => setIsHandingOver(true) }
      : {
          label: t('common:actions.save'),
          onPress: () => submitCashDeclared(),
        };
  }

  const cashSection = (
    <>
      <Card title={t('review.cash')} testID="cash-card">
        <CashBreakdownRows
          cash={detail.summary.cash}
          currency={detail.station.currency}
        />
        {!isClerkOnShift && (
          <CashDeclaredField
            row={cashRow}
            focusProps={focusOrder.getFocusProps(cashRow.id)}
          />
        )}
        {!isClerkOnShift && counter.link}
      </Card>
      <Text variant="small" tone="secondary">
        {t(canClose ? 'review.closeHint' : 'review.clerkHint')}
      </Text>
    </>
  );

  return (
    <StepFrame
      stepName="review"
      title={t(canClose ? 'review.title' : 'review.clerkTitle')}
      subtitle={t('review.subtitle')}
      mainAction={getMainAction()}
    >
      {canClose && earlierDraft && (
        <Banner
          tone="warning"
          title={t('notices.earlierDraft.title', {
            date: formatDateTitle(earlierDraft.businessDate),
          })}
          message={t('notices.earlierDraft.message')}
          actions={[
            {
              label: t('notices.earlierDraft.action'),
              onPress: () =>
                router.replace(
                  getWizardHref(
                    earlierDraft.stationId,
                    earlierDraft.businessDate,
                  ),
                ),
            },
          ]}
        />
      )}
      {notices.map((notice) => (
        <NoticeBanner key={notice.title} notice={notice} />
      ))}
      <CarriedFloatBanner detail={detail} />
      <SummaryLayout summary={isExpanded && cashSection}>
        <ReviewTotals />
        {!isExpanded && cashSection}
        <ShiftResultsCard detail={detail} />
        <MarkedSalesCard />
        <StockReviewCard />
        <ExpensesReviewCard />
      </SummaryLayout>
      {counter.sheet}
      {cashToConfirm !== null && (
        <ConfirmDialog
          title={t('review.confirmTitle')}
          message={t('review.confirmMessage', {
            amount: formatCurrency(cashToConfirm, detail.station.currency),
          })}
          confirmLabel={t('review.close')}
          onConfirm={() => submitCashDeclared(cashToConfirm)}
          onCancel={() => setCashToConfirm(null)}
        />
      )}
      {isHandingOver && shift && (
        <HandoverSheet shift={shift} onClose={() => setIsHandingOver(false)} />
      )}
    </StepFrame>
  );
}
