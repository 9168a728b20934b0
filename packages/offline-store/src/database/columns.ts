import {
  QUANTITY_DECIMALS,
  UNIT_COST_DECIMALS,
  UNIT_PRICE_DECIMALS,
} from '@forecount/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType, type CustomTypeParams } from 'drizzle-orm/sqlite-core';

interface ScaledDecimal {
  data: string;
  driverData: number;
}

// The domain's limits keep every value within 15 significant digits, which a
// double converts to and from decimal text without loss.
function formatScaledInteger(value: number, decimals: number): string {
  return String(value / 10 ** decimals);
}

function describeScaledType(decimals: number): CustomTypeParams<ScaledDecimal> {
  const scale = 10 ** decimals;
  return {
    dataType: () => 'integer',
    toDriver: (value) => Math.round(Number(value) * scale),
    fromDriver: (value) => formatScaledInteger(value, decimals),
  };
}

export const quantity = customType(describeScaledType(QUANTITY_DECIMALS));
export const unitPrice = customType(describeScaledType(UNIT_PRICE_DECIMALS));
export const unitCost = customType(describeScaledType(UNIT_COST_DECIMALS));

/** Sums a quantity column to a decimal string, which is "0" without rows. */
export function sumQuantity(column: SQLWrapper): SQL<string> {
  return sql`coalesce(sum(${column}), 0)`.mapWith((value: number) =>
    formatScaledInteger(value, QUANTITY_DECIMALS),
  );
}

/** Like inArray, but with one bound parameter for any number of values. */
export function isInList(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
