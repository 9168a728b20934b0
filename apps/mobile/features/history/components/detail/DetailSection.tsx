import { type Action, Column, Divider, SectionHeader } from '@forecount/ui';
import { Children, type ReactNode } from 'react';

import { ExpandableRows } from '@/components/ExpandableRows';

interface DetailSectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
}

/** Divided rows under a heading. Renders nothing without rows. */
export function DetailSection({
  title,
  action,
  children,
}: DetailSectionProps): ReactNode {
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <Column>
      <Column gap="sm">
        <SectionHeader title={title} action={action} />
        <Divider />
      </Column>
      <ExpandableRows>{children}</ExpandableRows>
    </Column>
  );
}
