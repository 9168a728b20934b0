import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card, type CardProps } from '../layout/Card';
import { Divider } from '../layout/Divider';
import { Column } from '../layout/Stack';
import { spacing } from '../theme/tokens';

/** Puts a divider between its direct children. */
export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Column>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Column>
  );
}

/** A card of a few divided rows. Use List when the row count is unbounded. */
export function ListGroup({
  children,
  style,
  ...cardProps
}: CardProps): ReactNode {
  const paddingTop = cardProps.title === undefined ? spacing.xs : spacing.lg;

  return (
    <Card
      gap="xs"
      {...cardProps}
      style={[{ paddingTop, paddingBottom: spacing.xs }, style]}
    >
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}
