import { convertToMajorUnits, getDenominations } from '@forecount/domain';
import {
  Column,
  FieldErrors,
  FormSheet,
  type TableColumn,
  TableHeader,
  TableRow,
  Text,
  useAppForm,
  useFocusOrder,
} from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatters } from '@/formatting/useFormatters';
import { useLocale } from '@/i18n/LocaleProvider';

import { MAX_PIECE_COUNT, parsePieceCount } from '../models/pieceCount';

const DENOMINATION_KINDS = ['notes', 'coins'] as const;

interface DenominationSheetProps {
  /** A currency for which hasDenominations is true. */
  currency: string;
  /** Receives the total in minor units. */
  onConfirm: (amount: number) => void;
  onClose: () => void;
}

export function DenominationSheet({
  currency,
  onConfirm,
  onClose,
}: DenominationSheetProps): ReactNode {
  const { t } = useTranslation('cash');
  const { formatAmount, formatCurrency, formatQuantity } = useFormatters();
  const { groupingSeparator } = useLocale();
  const rows = DENOMINATION_KINDS.flatMap((kind) =>
    getDenominations(currency)[kind].map((faceValue) => ({
      kind,
      faceValue,
      name: `${kind}${faceValue}`,
    })),
  );
  const { getFocusProps } = useFocusOrder(rows.map(({ name }) => name));

  function calculateSubtotal(faceValue: number, countText = ''): number {
    return faceValue * (parsePieceCount(countText, groupingSeparator) ?? 0);
  }

  function calculateCountedCash(countTexts: Record<string, string>): number {
    return rows.reduce(
      (total, { faceValue, name }) =>
        total + calculateSubtotal(faceValue, countTexts[name]),
      0,
    );
  }

  function formatFaceValue(faceValue: number): string {
    const majorUnits = convertToMajorUnits(faceValue, currency);
    return majorUnits.includes('.')
      ? formatCurrency(faceValue, currency)
      : formatQuantity(majorUnits, currency);
  }

  const countSchema = z.string().refine(
    (text) => parsePieceCount(text, groupingSeparator) !== null,
    t('denominations.invalidCount', {
      max: formatQuantity(String(MAX_PIECE_COUNT)),
    }),
  );
  const form = useAppForm({
    defaultValues: Object.fromEntries(rows.map(({ name }) => [name, ''])),
    validators: { onDynamic: z.record(z.string(), countSchema) },
    onSubmit: ({ value }) => {
      onConfirm(calculateCountedCash(value));
      onClose();
    },
  });
  const values = useSelector(form.store, (state) => state.values);

  function renderSection(kind: (typeof DENOMINATION_KINDS)[number]): ReactNode {
    const columns: TableColumn[] = [
      { key: 'faceValue', title: t(`denominations.${kind}`), strong: true },
      {
        key: 'count',
        title: t('denominations.count'),
        width: 96,
        align: 'right',
        stretch: true,
      },
      { key: 'subtotal', title: t('amount'), flex: 1.2, align: 'right' },
    ];
    return (
      <Column key={kind}>
        <TableHeader columns={columns} />
        {rows
          .filter((row) => row.kind === kind)
          .map(({ name, faceValue }) => {
            const subtotal = calculateSubtotal(faceValue, values[name]);
            const value = formatFaceValue(faceValue);
            const cells = {
              faceValue: value,
              count: (
                <form.AppField name={name}>
                  {(field) => (
                    <field.NumberField
                      {...getFocusProps(name)}
                      hideLabel
                      hideError
                      label={t(`denominations.${kind}Label`, { value })}
                      placeholder="0"
                    />
                  )}
                </form.AppField>
              ),
              subtotal: (
                <Text
                  tabular
                  align="right"
                  tone={subtotal === 0 ? 'secondary' : 'default'}
                >
                  {formatAmount(subtotal, currency)}
                </Text>
              ),
            };
            return (
              <TableRow key={name} columns={columns} cells={cells}>
                <FieldErrors form={form} names={[name]} />
              </TableRow>
            );
          })}
      </Column>
    );
  }

  return (
    <FormSheet
      form={form}
      title={t('denominations.open')}
      submitLabel={t('denominations.confirm', {
        amount: formatCurrency(calculateCountedCash(values), currency),
      })}
      onClose={onClose}
    >
      {DENOMINATION_KINDS.map(renderSection)}
    </FormSheet>
  );
}
