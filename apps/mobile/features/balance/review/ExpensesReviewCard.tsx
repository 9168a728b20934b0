import { KeyValueRow, ListGroup } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableRows } from '@/components/ExpandableRows';
import { joinLabels } from '@/formatting/joinLabels';

import { useWizard } from '../hooks/useWizard';

export function ExpensesReviewCard(): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { detail, inputContext, openStep } = useWizard();
  const { formatters, currency } = inputContext;

  return (
    <ListGroup
      title={t('expenses.title')}
      action={{
        label: t('common:actions.edit'),
        'aria-label': t('review.editExpenses'),
        onPress: () => openStep('expenses'),
      }}
    >
      {detail.expenses.length === 0 ? (
        <KeyValueRow padded label={t('expenses.emptyTitle')} value={null} />
      ) : (
        <ExpandableRows initialLength="long">
          {detail.expenses.map(({ id, note, category, amount }) => (
            <KeyValueRow
              key={id}
              padded
              label={joinLabels(
                note,
                t(`common:expenseCategories.${category}`),
              )}
              value={formatters.formatAmount(amount, currency)}
            />
          ))}
        </ExpandableRows>
      )}
    </ListGroup>
  );
}
