/** Exclusive upper bound of a quantity or a meter reading. */
export const QUANTITY_LIMIT = 100_000_000;
export const QUANTITY_DECIMALS = 3;

/** Inclusive upper bound of an amount or a unit price, in minor units. */
export const MAX_AMOUNT = 1_000_000_000_000;

/** Decimals of a unit price in minor units: 1.319 EUR is stored as 131.9. */
export const UNIT_PRICE_DECIMALS = 1;

/** Decimals of a unit cost in minor units. */
export const UNIT_COST_DECIMALS = 3;

export const PERCENTAGE_DECIMALS = 2;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 200;
export const MAX_CALIBRATION_ROW_COUNT = 4000;
export const MAX_DIP_COUNT = 50;

export const MAX_PUSH_OP_COUNT = 2000;
export const MAX_PUSH_BYTE_COUNT = 4 * 1024 * 1024;
export const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
