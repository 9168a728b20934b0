import { currencySchema, type PushEntity } from '@forecount/domain';
import type { ResolvedEntry } from '@forecount/offline-store';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { joinLabels } from '@/formatting/joinLabels';

import {
  FIELD_FORMATTERS,
  FIELD_NAMES,
  type FieldName,
  type TextContext,
} from './entryFields';

export interface EntryDescription {
  /** "Sale · Diesel" */
  title: string;
  /** "North · 9 Jan 2027" */
  scope: string;
  /** "Quantity: 40 L · Payment: Cash" */
  details: string;
}

export interface ValueChange {
  label: string;
  previousText: string;
  nextText: string;
}

/** The field that tells one record of an entity from another. It goes in the title. */
const SUBJECT_FIELDS: Record<PushEntity, FieldName | null> = {
  station: 'name',
  team: 'name',
  product: 'name',
  priceChange: 'productId',
  nozzle: 'name',
  tank: 'name',
  customer: 'name',
  balance: null,
  saleLine: 'productId',
  stockLine: 'productId',
  meterReading: 'nozzleId',
  fuelPayment: 'paymentMethod',
  cashMovement: 'type',
  shift: 'userId',
  customerPayment: 'customerId',
  expense: 'category',
  stockReceipt: 'productId',
  stockCost: 'productId',
  balanceEvent: null,
};

/** Values that are left out of details. They still appear in a change. */
const DEFAULT_VALUES: Partial<Record<FieldName, unknown>> = {
  archived: false,
  paidFromDrawer: true,
  testReturnVolume: '0',
};

const transitionSchema = z.enum([
  'closed',
  'reopened',
  'approved',
  'dismissed',
]);

function formatField(
  entry: ResolvedEntry,
  fieldName: FieldName,
  context: TextContext,
): string | null {
  // A rejected entry can be in a currency that its station no longer has.
  const currency =
    currencySchema.safeParse(entry.values.currency).data ??
    entry.station?.currency ??
    null;
  return FIELD_FORMATTERS[fieldName](entry.values[fieldName], {
    ...context,
    entry,
    currency,
  });
}

function formatTitle(entry: ResolvedEntry, context: TextContext): string {
  const { t } = context;
  const transition = transitionSchema.safeParse(entry.values.type).data;
  if (transition) {
    return t(`transitions.${transition}`);
  }
  const subjectField = SUBJECT_FIELDS[entry.entity];
  const title = joinLabels(
    t(`entities.${entry.entity}`),
    subjectField && formatField(entry, subjectField, context),
  );
  return entry.isDeletion ? t('entry.deletion', { title }) : title;
}

/** Describes an edit of any entity in the user's words. */
export function describeEntry(
  entry: ResolvedEntry,
  context: TextContext,
): EntryDescription {
  const { t, formatters } = context;
  const details = FIELD_NAMES.filter(
    (fieldName) =>
      fieldName !== SUBJECT_FIELDS[entry.entity] &&
      fieldName !== 'date' &&
      entry.values[fieldName] !== DEFAULT_VALUES[fieldName],
  ).map((fieldName) => {
    const value = formatField(entry, fieldName, context);
    return (
      value && t('entry.field', { label: t(`fields.${fieldName}`), value })
    );
  });
  return {
    title: formatTitle(entry, context),
    scope: joinLabels(
      entry.station?.name,
      entry.date && formatters.formatDate(entry.date),
    ),
    details: joinLabels(...details),
  };
}

/** Lists the fields that differ between two edits of one record. */
export function describeEntryChanges(
  previousEntry: ResolvedEntry,
  nextEntry: ResolvedEntry,
  context: TextContext,
): ValueChange[] {
  const { t } = context;
  function formatVersion(entry: ResolvedEntry): string {
    const { title, details } = describeEntry(entry, context);
    return entry.isDeletion ? t('values.deleted') : details || title;
  }

  if (previousEntry.isDeletion || nextEntry.isDeletion) {
    return [
      {
        label: t('entry.wholeEntry'),
        previousText: formatVersion(previousEntry),
        nextText: formatVersion(nextEntry),
      },
    ];
  }
  return FIELD_NAMES.filter(
    (fieldName) =>
      // An optional field, such as a line's unit, can be in only one of the two.
      fieldName in previousEntry.values &&
      fieldName in nextEntry.values &&
      !isEqual(previousEntry.values[fieldName], nextEntry.values[fieldName]),
  ).map((fieldName) => {
    const previousText =
      formatField(previousEntry, fieldName, context) ?? t('values.none');
    const nextText =
      formatField(nextEntry, fieldName, context) ?? t('values.none');
    return {
      label: t(`fields.${fieldName}`),
      previousText,
      // Two photos, or two tank charts of one length, have the same text.
      nextText: nextText === previousText ? t('values.replaced') : nextText,
    };
  });
}
