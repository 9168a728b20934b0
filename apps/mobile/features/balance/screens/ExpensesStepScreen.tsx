import { BALANCE_STEPS, type Expense } from '@forecount/domain';
import {
  BarListRow,
  Button,
  Card,
  Divider,
  Figure,
  ListGroup,
  Row,
  StateMessage,
  SummaryLayout,
  Text,
  type Action,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableRows } from '@/components/ExpandableRows';
import { CashMovementsCard } from '@/features/cash/components/CashMovementsCard';
import { CustomerPaymentsCard } from '@/features/cash/components/CustomerPaymentsCard';
import { ExpenseRow } from '@/features/expenses/components/ExpenseRow';
import { ExpenseSheet } from '@/features/expenses/components/ExpenseSheet';

import { StepFrame } from '../components/StepFrame';
import { StepGuard } from '../components/StepGuard';
import { useDraft } from '../draft/useDraft';
import { useWizard } from '../hooks/useWizard';
import { buildDayEdits } from '../models/dayEdits';
import { HandoverSheet } from '../shifts/HandoverSheet';
import { ShiftControls } from '../shifts/ShiftControls';
import { usesShifts } from '../shifts/shiftRules';
import { useCashShift } from '../shifts/useCashShift';

export function ExpensesStepScreen(): ReactNode {
  return (
    <StepGuard stepName="expenses">
      <ExpensesStep />
    </StepGuard>
  );
}

function ExpensesStep(): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const wizard = useWizard();
  const { detail, isShiftReadOnly, openStep } = wizard;
  const { shift, shiftId, selectShift } = useCashShift();
  const { station, businessDate, expenses } = detail;
  const draft = useDraft();
  const [expenseSheet, setExpenseSheet] = useState<{
    expense?: Expense;
  } | null>(null);
  const [isHandingOver, setIsHandingOver] = useState(false);

  const cashCardProps = { detail, shiftId, isReadOnly: isShiftReadOnly };
  const addAction: Action = {
    label: t('expenses.add'),
    icon: 'plus',
    disabled: isShiftReadOnly,
    onPress: () => setExpenseSheet({}),
  };

  function saveStep(): Promise<void> {
    return draft.submit({
      buildEdits: () => buildDayEdits(wizard, BALANCE_STEPS.expenses),
      onSaved: () => openStep('review'),
    });
  }

  return (
    <StepFrame
      stepName="expenses"
      title={t('expenses.title')}
      subtitle={t('expenses.subtitle')}
      controls={
        usesShifts(detail) && (
          <ShiftControls
            shift={shift}
            onSelect={selectShift}
            onHandOver={() => setIsHandingOver(true)}
          />
        )
      }
      mainAction={{ label: t('common:actions.save'), onPress: saveStep }}
    >
      <SummaryLayout summary={<ExpenseTotalsCard />}>
        {expenses.length === 0 ? (
          <Card>
            <StateMessage
              icon="receipt-text-outline"
              title={t('expenses.emptyTitle')}
              message={t('expenses.emptyMessage')}
              action={addAction}
            />
          </Card>
        ) : (
          <>
            <ListGroup>
              <ExpandableRows initialLength="long">
                {expenses.map((expense) => (
                  <ExpenseRow
                    key={expense.id}
                    expense={expense}
                    currency={station.currency}
                    onPress={() => setExpenseSheet({ expense })}
                  />
                ))}
              </ExpandableRows>
            </ListGroup>
            <Row>
              <Button variant="tinted" {...addAction} />
            </Row>
          </>
        )}
        <CashMovementsCard {...cashCardProps} />
        <CustomerPaymentsCard {...cashCardProps} />
      </SummaryLayout>
      {expenseSheet && (
        <ExpenseSheet
          station={station}
          expense={expenseSheet.expense}
          fixedDate={businessDate}
          shiftId={
            expenseSheet.expense ? expenseSheet.expense.shiftId : shiftId
          }
          onClose={() => setExpenseSheet(null)}
        />
      )}
      {isHandingOver && shift && (
        <HandoverSheet shift={shift} onClose={() => setIsHandingOver(false)} />
      )}
    </StepFrame>
  );
}

function ExpenseTotalsCard(): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { detail, inputContext } = useWizard();
  const { formatters, currency } = inputContext;
  const { totalExpenses } = detail.totals;

  return (
    <Card title={t('expenses.total')}>
      <Figure
        value={formatters.formatAmount(totalExpenses, currency)}
        unit={currency}
      />
      {detail.summary.expensesByCategory.map(({ category, amount }) => (
        <BarListRow
          key={category}
          label={t(`common:expenseCategories.${category}`)}
          value={formatters.formatAmount(amount, currency)}
          ratio={amount / totalExpenses}
        />
      ))}
      <Divider />
      <Text variant="small" tone="secondary">
        {t('expenses.count', { count: detail.expenses.length })}
      </Text>
    </Card>
  );
}
