import { Column, IconButton, Row, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayHeading } from '../../hooks/useDayHeading';
import type { HistoryDay } from '../../hooks/useHistoryDay';

interface DayHeaderProps {
  day: HistoryDay;
  onSelectDate: (date: string) => void;
}

export function DayHeader({ day, onSelectDate }: DayHeaderProps): ReactNode {
  const { t } = useTranslation('history');
  const { detail, previousDate, nextDate } = day;
  const { title, subtitle } = useDayHeading(detail);

  return (
    <Row gap="sm" align="flex-start">
      <Column flex={1}>
        <Text variant="heading" heading>
          {title}
        </Text>
        <Text variant="small" tone="secondary">
          {subtitle}
        </Text>
      </Column>
      <IconButton
        variant="secondary"
        icon="chevron-left"
        label={t('detail.previous')}
        disabled={previousDate === null}
        onPress={() => previousDate && onSelectDate(previousDate)}
      />
      <IconButton
        variant="secondary"
        icon="chevron-right"
        label={t('detail.next')}
        disabled={nextDate === null}
        onPress={() => nextDate && onSelectDate(nextDate)}
      />
    </Row>
  );
}
