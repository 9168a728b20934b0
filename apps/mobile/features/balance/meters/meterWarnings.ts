import {
  isClosingReading,
  isVolumeUnusual,
  sumDecimals,
} from '@forecount/domain';

import type { DraftEntries } from '../draft/draftEntries';
import type { InputContext } from '../models/inputContext';
import type { NozzleGroup } from './meterRows';
import { parseReadings, type ParsedReading } from './parseReadings';

function hasClosingReading(readings: readonly ParsedReading[]): boolean {
  return readings.some(
    ({ row, fields }) => isClosingReading(row) && fields !== null,
  );
}

function listNozzleWarnings(
  { nozzle, product, earlierChangeIds }: NozzleGroup,
  readings: readonly ParsedReading[],
  { t, formatters, currency }: InputContext,
): string[] {
  const { name, usualDailyVolume } = nozzle;
  const volume = sumDecimals(readings.map((reading) => reading.volume));
  const warnings: string[] = [];
  if (usualDailyVolume !== null && isVolumeUnusual(volume, usualDailyVolume)) {
    warnings.push(
      t('meters.warnings.unusualVolume', {
        name,
        volume: formatters.formatQuantity(volume, product.unit),
        usualVolume: formatters.formatQuantity(
          String(Math.ceil(Number(usualDailyVolume))),
          product.unit,
        ),
      }),
    );
  }
  for (const { row, fields, productPrice } of readings) {
    if (
      row.nextUnitPrice !== null &&
      fields === null &&
      !earlierChangeIds.includes(row.priceChangeId) &&
      hasClosingReading(readings)
    ) {
      warnings.push(
        t('meters.warnings.noPriceChangeReading', {
          name,
          time: row.priceChangeTime,
          price: formatters.formatUnitPrice(
            productPrice,
            currency,
            product.unit,
          ),
        }),
      );
    }
  }
  return warnings;
}

/** Lists what the user confirms before valid readings are saved. */
export function listMeterWarnings(
  groups: readonly NozzleGroup[],
  entries: DraftEntries,
  context: InputContext,
): string[] {
  const nozzles = groups.map((group) => ({
    group,
    readings: parseReadings(group, entries, context),
  }));
  const editedNozzles = nozzles.filter(({ group }) =>
    group.rows.some((row) => entries[row.id]),
  );
  const warnings = editedNozzles.flatMap(({ group, readings }) =>
    listNozzleWarnings(group, readings, context),
  );
  const unreadNames = nozzles
    .filter(({ readings }) => !hasClosingReading(readings))
    .map(({ group }) => group.nozzle.name);
  // Leaving every nozzle unread is normal during the day.
  const isPartlyRead =
    editedNozzles.length > 0 && unreadNames.length < nozzles.length;
  if (unreadNames.length > 0 && isPartlyRead) {
    warnings.push(
      context.t('meters.warnings.unread', {
        names: unreadNames.join(', '),
        count: unreadNames.length,
      }),
    );
  }
  return warnings;
}
