import { Button, Card, ListGroup, Text } from '@forecount/ui';
import type { ReactNode } from 'react';

interface EquipmentCardProps {
  title: string;
  emptyMessage: string;
  addLabel: string;
  onAdd: () => void;
  children: ReactNode[];
}

export function EquipmentCard({
  title,
  emptyMessage,
  addLabel,
  onAdd,
  children,
}: EquipmentCardProps): ReactNode {
  if (children.length === 0) {
    return (
      <Card title={title}>
        <Text tone="secondary">{emptyMessage}</Text>
        <Button variant="tinted" icon="plus" label={addLabel} onPress={onAdd} />
      </Card>
    );
  }
  return (
    <ListGroup title={title} action={{ label: addLabel, onPress: onAdd }}>
      {children}
    </ListGroup>
  );
}
