import { KeyValueRow, ListGroup } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/formatting/joinLabels';

import { PagedRows } from '../components/PagedRows';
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
        <PagedRows
          items={detail.expenses}
          renderItem={({ id, note, category, amount }) => (
            <KeyValueRow
              key={id}
              padded
              label={joinLabels(
                note,
                t(`common:expenseCategories.${category}`),
              )}
              value={formatters.formatAmount(amount, currency)}
            />
          )}
        />
      )}
    </ListGroup>
  );
}
