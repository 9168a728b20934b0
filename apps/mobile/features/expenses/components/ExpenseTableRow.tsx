import {
  Column,
  IconTile,
  Row,
  type TableColumn,
  TableRow,
  Text,
} from '@forecount/ui';
import type { ReactNode } from 'react';

import { useUserName } from '@/workspace/useUserName';

import { useEntryLabel } from '../hooks/useEntryLabel';
import { useExpenseTexts } from '../hooks/useExpenseTexts';
import { EXPENSE_CATEGORY_ICONS } from '../models/expenseIcons';
import { EntryAmount } from './EntryAmount';
import type { ExpenseRowProps } from './ExpenseRow';

interface ExpenseTableRowProps extends ExpenseRowProps {
  columns: readonly TableColumn[];
}

export function ExpenseTableRow({
  expense,
  currency,
  columns,
  onPress,
}: ExpenseTableRowProps): ReactNode {
  const getUserName = useUserName();
  const texts = useExpenseTexts(expense, currency);
  const label = useEntryLabel(texts);
  const { title, subtitle, amount, hasPhoto } = texts;
  const author = getUserName(expense.createdBy);

  return (
    <TableRow
      columns={columns}
      aria-label={`${label} ${author}`}
      onPress={onPress}
      cells={{
        expense: (
          <Row gap="md">
            <IconTile icon={EXPENSE_CATEGORY_ICONS[expense.category]} />
            <Column flex={1}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {title}
              </Text>
              {subtitle !== '' && (
                <Text variant="small" tone="secondary">
                  {subtitle}
                </Text>
              )}
            </Column>
          </Row>
        ),
        author: (
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {author}
          </Text>
        ),
        amount: <EntryAmount amount={amount} hasPhoto={hasPhoto} />,
      }}
    />
  );
}
