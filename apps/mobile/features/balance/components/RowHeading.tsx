import type { ProductCategory } from '@forecount/domain';
import { Column, Row, Text } from '@forecount/ui';
import type { ReactNode } from 'react';

import { ProductIcon } from '@/components/ProductIcon';

import { useStepLayout } from '../hooks/useStepLayout';

/** The title decides, because trailing changes width while the user types below it. */
const MAX_INLINE_TITLE_LENGTH = 24;

interface RowHeadingProps {
  /** Selects the icon. */
  category?: ProductCategory;
  title: string;
  caption?: string;
  trailing?: ReactNode;
}

/** The first cell of a table row, or the first line of a card. */
export function RowHeading({
  category,
  title,
  caption,
  trailing,
}: RowHeadingProps): ReactNode {
  const { hasRowIcons } = useStepLayout();
  const isTrailingBelow = title.length > MAX_INLINE_TITLE_LENGTH;
  return (
    <Row gap="md">
      {hasRowIcons && category && <ProductIcon category={category} />}
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="small" tone="secondary" numberOfLines={3} tabular>
            {caption}
          </Text>
        )}
        {isTrailingBelow && <Row justify="flex-end">{trailing}</Row>}
      </Column>
      {!isTrailingBelow && trailing}
    </Row>
  );
}
