import { useWindowDimensions } from 'react-native';

// A row of three inputs needs more width than the kit's width classes guarantee.
const MIN_TABLE_WIDTH = 740;
const MIN_TABLE_ICON_WIDTH = 820;
const MIN_SUMMARY_COLUMN_WIDTH = 1130;
const MIN_TITLE_HEIGHT = 700;

export interface StepLayout {
  /** False when each row is a card. */
  hasTable: boolean;
  hasRowIcons: boolean;
  hasSummaryColumn: boolean;
  hasTitle: boolean;
}

export function useStepLayout(): StepLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const textWidth = width / Math.max(fontScale, 1);
  const hasTable = textWidth >= MIN_TABLE_WIDTH;
  return {
    hasTable,
    hasRowIcons: !hasTable || textWidth >= MIN_TABLE_ICON_WIDTH,
    hasSummaryColumn: textWidth >= MIN_SUMMARY_COLUMN_WIDTH,
    hasTitle: hasTable && height >= MIN_TITLE_HEIGHT,
  };
}
