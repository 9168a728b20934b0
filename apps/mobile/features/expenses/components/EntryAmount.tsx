import { Icon, Row, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface EntryAmountProps {
  /** The formatted amount. */
  amount: string;
  hasPhoto: boolean;
}

/** Marks a photo with an icon, so that scrolling a list downloads nothing. */
export function EntryAmount({ amount, hasPhoto }: EntryAmountProps): ReactNode {
  const { t } = useTranslation('photos');

  return (
    <Row gap="sm">
      {hasPhoto && (
        <Icon
          name="paperclip"
          size={18}
          tone="secondary"
          label={t('attached')}
        />
      )}
      <Text variant="bodyStrong" tabular>
        {amount}
      </Text>
    </Row>
  );
}
