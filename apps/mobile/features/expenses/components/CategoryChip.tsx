import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@forecount/domain';
import { Chip, type Option, OptionPicker } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

interface CategoryChipProps {
  /** Null means all categories. */
  value: ExpenseCategory | null;
  onChange: (category: ExpenseCategory | null) => void;
}

export function CategoryChip({
  value,
  onChange,
}: CategoryChipProps): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const label = value
    ? t(`common:expenseCategories.${value}`)
    : t('allCategories');
  const options: Option<ExpenseCategory | 'all'>[] = [
    { value: 'all', label: t('allCategories') },
    ...EXPENSE_CATEGORIES.map((category) => ({
      value: category,
      label: t(`common:expenseCategories.${category}`),
    })),
  ];

  return (
    <>
      <Chip
        dropdown
        label={label}
        aria-label={t('categoryFilter', { category: label })}
        selected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={t('fields.category')}
          options={options}
          value={value ?? 'all'}
          onChange={(choice) => onChange(choice === 'all' ? null : choice)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
