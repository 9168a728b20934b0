import {
  Card,
  Column,
  Divider,
  createStyles,
  IconButton,
  InputError,
  KeyValueRow,
  Row,
  Text,
  type FocusOrder,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineLink } from '../components/InlineLink';
import { CurrencyInput } from '../components/numberInputs';
import { CreditCustomerLink } from '../credit/CreditCustomerLink';
import { getRowValues } from '../draft/draftEntries';
import {
  useDraft,
  useDraftEntry,
  useDraftSelector,
  useShowsErrors,
} from '../draft/useDraft';
import { useStepLayout } from '../hooks/useStepLayout';
import { useWizard } from '../hooks/useWizard';
import { calculateFuelTotals, type SalesModel } from '../sales/salesModel';
import { MeterShiftSelect } from '../shifts/MeterShiftSelect';
import {
  createCustomerRowId,
  isStaleTotal,
  parsePaymentRow,
  type PaymentRow,
} from './paymentRows';

interface FuelPaymentsCardProps {
  model: SalesModel;
  focusOrder: FocusOrder;
}

/** The non-cash parts of the metered sales. Cash is the remainder. */
export function FuelPaymentsCard(props: FuelPaymentsCardProps): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { detail, isShiftReadOnly } = useWizard();
  const { addRow } = useDraft();
  const { hasTable } = useStepLayout();
  const { paymentRows } = props.model;
  const hasCustomers =
    detail.station.enabledFeatures.includes('credit_customers');

  function getTotalLabel({ paymentMethod }: PaymentRow): string {
    return hasCustomers && paymentMethod === 'credit'
      ? t('credit.unassigned')
      : t(`common:paymentMethods.${paymentMethod}`);
  }

  return (
    <Card title={t('fuelPayments.title')} testID="fuel-payments">
      <Text variant="small" tone="secondary">
        {t('fuelPayments.hint')}
      </Text>

      <Row gap="md" align="flex-start" justify="space-between" wrap>
        {paymentRows
          .filter((row) => row.isMethodTotal)
          .map((row) => (
            <Column key={row.id} style={{ width: hasTable ? '47%' : '100%' }}>
              <PaymentInput {...props} row={row} label={getTotalLabel(row)} />
            </Column>
          ))}
      </Row>

      {paymentRows
        .filter((row) => !row.isMethodTotal)
        .map((row, index) => (
          <CustomerCreditRow
            key={row.id}
            {...props}
            row={row}
            label={t('credit.lineName', { number: index + 1 })}
          />
        ))}
      {hasCustomers && !isShiftReadOnly && (
        <InlineLink
          icon="plus"
          label={t('credit.addLine')}
          onPress={() => addRow(createCustomerRowId())}
        />
      )}
      <Divider />
      <CashRemainder model={props.model} />
    </Card>
  );
}

interface PaymentRowProps extends FuelPaymentsCardProps {
  row: PaymentRow;
  label: string;
  /** Between the label and the input. */
  children?: ReactNode;
}

function PaymentInput({
  model,
  focusOrder,
  row,
  label,
  children,
}: PaymentRowProps): ReactNode {
  const styles = useStyles();
  const { updateRow, resetRow } = useDraft();
  const entry = useDraftEntry(row.id);
  const showsErrors = useShowsErrors();
  const isStale = isStaleTotal(row, entry);

  function changeAmount(amount: string): void {
    if (isStale) {
      resetRow(row.id);
    }
    updateRow(row, { amount });
  }

  return (
    <Row gap="sm">
      <Column flex={1}>
        <Text variant="bodyMedium">{label}</Text>
      </Column>
      {children}
      <Column style={styles.input}>
        <CurrencyInput
          hideLabel
          {...focusOrder.getFocusProps(row.id)}
          label={label}
          disabled={row.isReadOnly}
          value={getRowValues(row, entry).amount}
          error={
            showsErrors || isStale
              ? parsePaymentRow(row, entry, model.context).error
              : undefined
          }
          onChange={changeAmount}
        />
      </Column>
    </Row>
  );
}

function CustomerCreditRow(props: PaymentRowProps): ReactNode {
  const { model, row, label } = props;
  const { t } = model.context;
  const { updateRow, resetRow } = useDraft();
  const payment = parsePaymentRow(row, useDraftEntry(row.id), model.context);
  const { isReadOnly } = row;

  return (
    <>
      <PaymentInput {...props}>
        {!isReadOnly && (
          <IconButton
            icon="trash-can-outline"
            tone="secondary"
            label={t('sales.removeLine', { name: label })}
            onPress={() =>
              row.record ? updateRow(row, { amount: '' }) : resetRow(row.id)
            }
          />
        )}
      </PaymentInput>
      <CreditCustomerLink
        model={model}
        row={row}
        sale={payment}
        lineName={label}
        isReadOnly={isReadOnly}
      />
    </>
  );
}

function CashRemainder({ model }: { model: SalesModel }): ReactNode {
  const { t, formatters, currency } = model.context;
  const showsErrors = useShowsErrors();
  const {
    meteredAmount,
    paidAmount,
    otherShiftAmount,
    cashAmount,
    hasReadings,
    isOverpaid,
  } = useDraftSelector((entries) => calculateFuelTotals(model, entries));

  if (!hasReadings) {
    return (
      <>
        <Text variant="small" tone="secondary">
          {t('fuelPayments.awaitingReadings')}
        </Text>
        {paidAmount > 0 && <MeterShiftSelect />}
      </>
    );
  }
  return (
    <>
      <KeyValueRow
        label={t('fuelPayments.metered')}
        value={formatters.formatAmount(meteredAmount, currency)}
      />
      {otherShiftAmount > 0 && (
        <KeyValueRow
          label={t('fuelPayments.otherShifts')}
          value={formatters.formatAmount(-otherShiftAmount, currency)}
        />
      )}
      <KeyValueRow
        strong
        label={t('fuelPayments.cash')}
        tone={cashAmount < 0 ? 'negative' : 'default'}
        value={formatters.formatAmount(cashAmount, currency)}
      />
      {isOverpaid && showsErrors && (
        <InputError
          message={t('fuelPayments.overpaid', {
            amount: formatters.formatCurrency(-cashAmount, currency),
          })}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  input: { maxWidth: 240, width: '55%' },
}));
