import type { RecordEdit } from '@forecount/domain';
import {
  buildProduct,
  buildSale,
  buildStation,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { screen, within } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';

export function renderReports(
  edits: RecordEdit[],
  options: Parameters<typeof renderApp>[0] = {},
) {
  return renderApp({
    route: '/reports',
    edits: [buildStation(), buildProduct({ initialStock: '4000' }), ...edits],
    ...options,
  });
}

export async function findTextIn(testId: string, text: string | RegExp) {
  return within(await screen.findByTestId(testId)).findByText(text);
}

export function buildSalesDay(date: string, quantity: string) {
  return buildClosedDay(date, buildSale(date, { quantity }));
}
