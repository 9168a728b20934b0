import {
  Column,
  createStyles,
  IconButton,
  Overlay,
  Row,
  StateMessage,
  Text,
  useTheme,
  useWindowInsets,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePhoto } from '../hooks/usePhoto';
import { PHOTO_FAILURE_ICONS } from '../models/photoFailureIcons';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  photoId: string;
  onClose: () => void;
}

export function PhotoViewer({ photoId, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const insets = useWindowInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <Overlay label={t('title')} onClose={onClose}>
      <View testID="photo-viewer" style={[styles.page, safeAreaStyle]}>
        <Row gap="sm" padding="sm">
          <IconButton
            icon="close"
            label={t('common:actions.close')}
            onPress={onClose}
          />
          <Text variant="bodyStrong" heading>
            {t('title')}
          </Text>
        </Row>
        <PhotoContent photoId={photoId} />
      </View>
    </Overlay>
  );
}

function PhotoContent({ photoId }: { photoId: string }): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { colors } = useTheme();
  const { uri, failure, retryDownload } = usePhoto(photoId);

  if (uri) {
    return <ZoomableImage uri={uri} label={t('title')} />;
  }
  if (failure) {
    return (
      <StateMessage
        icon={PHOTO_FAILURE_ICONS[failure]}
        tone={failure === 'failed' ? 'negative' : 'accent'}
        title={t(`failures.${failure}.title`)}
        message={t(`failures.${failure}.message`)}
        onRetry={retryDownload}
      />
    );
  }
  return (
    <Column flex={1} justify="center">
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={t('common:ui.loading')}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { backgroundColor: colors.page, flex: 1 },
}));
