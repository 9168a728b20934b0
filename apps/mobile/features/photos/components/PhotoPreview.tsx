import { Column, Row, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhoto } from '../hooks/usePhoto';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoPreviewProps {
  photoId: string;
  /** A control at the end of the row. */
  accessory?: ReactNode;
}

/** A large thumbnail with the photo's state in words. */
export function PhotoPreview({
  photoId,
  accessory,
}: PhotoPreviewProps): ReactNode {
  const { t } = useTranslation('photos');
  const { failure } = usePhoto(photoId);

  return (
    <Row gap="md">
      <PhotoThumbnail photoId={photoId} size="large" />
      <Column flex={1}>
        <Text variant="bodyMedium">
          {failure ? t(`failures.${failure}.title`) : t('attached')}
        </Text>
        <Text variant="small" tone="secondary">
          {failure ? t(`failures.${failure}.message`) : t('viewHint')}
        </Text>
      </Column>
      {accessory}
    </Row>
  );
}
