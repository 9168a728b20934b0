import { createId, type RecordEdit } from '@forecount/domain';
import {
  buildDraft,
  buildProduct,
  buildStation,
  buildUpsert,
  getBalanceId,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp, type RenderAppOptions, TODAY } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

export const YESTERDAY = '2027-01-08';
export const OIL_ID = createId();

export function getWizardPath(step: string, date = TODAY) {
  return `/balance/${STATION_ID}/${date}/${step}`;
}

interface WizardOptions extends RenderAppOptions {
  step?: string;
  date?: string;
  station?: Parameters<typeof buildStation>[0];
  diesel?: Parameters<typeof buildProduct>[0];
}

/** Opens the wizard of a MAD station with 100 L of Diesel at 10.00. */
export function renderWizard({
  step = 'sales',
  date,
  station,
  diesel,
  edits = [],
  ...options
}: WizardOptions = {}) {
  return renderApp({
    route: getWizardPath(step, date),
    edits: [buildStation(station), buildProduct(diesel), ...edits],
    ...options,
  });
}

export function buildOil() {
  return buildProduct(
    {
      name: 'Engine oil',
      category: 'lubricant',
      unit: 'can',
      unitPrice: '9500',
      initialStock: '10',
    },
    OIL_ID,
  );
}

export function buildSavedSteps(date = TODAY) {
  return [1, 2, 3].map((step) => buildDraft(date, step));
}

export function buildNamedNozzle(name: string, initialReading: string) {
  return buildUpsert('nozzle', {
    stationId: STATION_ID,
    productId: PRODUCT_ID,
    name,
    archived: false,
    initialReading,
  });
}

export function buildTank(name: string, capacity = '10000') {
  return buildUpsert('tank', {
    stationId: STATION_ID,
    productId: PRODUCT_ID,
    name,
    archived: false,
    capacity,
    calibrationTable: [
      { height: '0', volume: '0' },
      { height: '120', volume: '9400' },
      { height: '125', volume: '9900' },
    ],
  });
}

export function buildPriceChange(
  unitPrice: string,
  effectiveTime: string | null,
) {
  return buildUpsert('priceChange', {
    stationId: STATION_ID,
    productId: PRODUCT_ID,
    unitPrice,
    effectiveDate: TODAY,
    effectiveTime,
    currency: 'MAD',
  });
}

export function buildShift(
  userId: string,
  cashCounted: number | null,
  id?: string,
  meterShiftId: string | null = null,
): RecordEdit {
  return buildUpsert(
    'shift',
    {
      balanceId: getBalanceId(TODAY),
      userId,
      cashCounted,
      meterShiftId,
      currency: 'MAD',
    },
    id,
  );
}

/** Presses Save and waits for the step named nextStep. */
export async function saveStep(nextStep: string) {
  await pressButton('Save');
  await screen.findByLabelText(`${nextStep}, current`);
}

/** The step's own Save button comes after the sheet in the tree. */
export async function saveSheet() {
  await fireEvent.press(
    within(screen.getByTestId('sheet')).getByRole('button', { name: 'Save' }),
  );
}
