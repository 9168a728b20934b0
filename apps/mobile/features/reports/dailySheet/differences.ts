import { calculateCashShortage, type StockFigures } from '@forecount/domain';
import Big from 'big.js';

import type { HtmlContent } from '@/documents/html';
import { renderTonedText } from '@/documents/printDocument';

import type { DocumentContext } from '../models/documentContext';

export function renderCashDifference(
  cashExpected: number,
  cashCounted: number | null,
  { t, formatAmount, station }: DocumentContext,
): HtmlContent {
  if (cashCounted === null) {
    return renderTonedText(t('common:difference.notCounted'), 'secondary');
  }
  const shortage = calculateCashShortage(cashExpected, cashCounted);
  if (shortage === 0) {
    return t('common:difference.matches');
  }
  const value = formatAmount(Math.abs(shortage), station.currency);
  return shortage > 0
    ? renderTonedText(t('common:difference.short', { value }), 'negative')
    : t('common:difference.over', { value });
}

export function renderStockVariance(
  line: StockFigures,
  { t, formatQuantity }: DocumentContext,
): HtmlContent {
  if (line.closingCounted === null) {
    return renderTonedText(t('common:difference.notCounted'), 'secondary');
  }
  const variance = Big(line.variance);
  if (variance.eq(0)) {
    return t('common:difference.matches');
  }
  const text = t(`common:difference.${variance.gt(0) ? 'short' : 'over'}`, {
    value: formatQuantity(variance.abs().toFixed()),
  });
  return line.isFlagged ? renderTonedText(`▲\u00A0${text}`, 'negative') : text;
}
