import { buildUpdateEdit, type Customer } from '@forecount/domain';
import { ConfirmDialog } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useSaveEdits } from '@/workspace/useSaveEdits';

interface ArchiveCustomerDialogProps {
  customer: Customer;
  currency: string;
  onArchived: () => void;
  onCancel: () => void;
}

export function ArchiveCustomerDialog({
  customer,
  currency,
  onArchived,
  onCancel,
}: ArchiveCustomerDialogProps): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { formatCurrency } = useFormatters();
  const { saveEdits, errorMessage } = useSaveEdits();
  const { name, amountOwed } = customer;

  async function archiveCustomer(): Promise<void> {
    const edit = buildUpdateEdit(
      'customer',
      customer,
      { archived: true },
      currency,
    );
    if (await saveEdits([edit])) {
      onArchived();
    }
  }

  return (
    <ConfirmDialog
      destructive
      title={t('archive.title', { name })}
      message={t(
        amountOwed > 0 ? 'archive.messageWithDebt' : 'archive.message',
        {
          amount: formatCurrency(amountOwed, currency),
        },
      )}
      confirmLabel={t('common:actions.archive')}
      error={errorMessage}
      onConfirm={archiveCustomer}
      onCancel={onCancel}
    />
  );
}
