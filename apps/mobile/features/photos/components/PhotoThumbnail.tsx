import { createStyles, Icon, Touchable, useTheme } from '@forecount/ui';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';

import { usePhoto } from '../hooks/usePhoto';
import { PHOTO_FAILURE_ICONS } from '../models/photoFailureIcons';
import { PhotoViewer } from './PhotoViewer';

interface PhotoThumbnailProps {
  photoId: string;
  size?: 'small' | 'large';
}

/** Downloads the photo when it mounts, and opens the viewer when pressed. */
export function PhotoThumbnail({
  photoId,
  size = 'small',
}: PhotoThumbnailProps): ReactNode {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const styles = useStyles();
  const { uri, failure } = usePhoto(photoId);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  function openViewer(): void {
    Keyboard.dismiss();
    setIsViewerOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={t('view')}
        onPress={openViewer}
        style={[styles.frame, styles[size]]}
      >
        {uri !== undefined && (
          // A disk cache would keep copies that a wipe does not delete.
          <Image
            source={{ uri }}
            accessibilityLabel=""
            recyclingKey={photoId}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
        {failure && (
          <Icon name={PHOTO_FAILURE_ICONS[failure]} tone="secondary" />
        )}
        {!uri && !failure && (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        )}
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer photoId={photoId} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  frame: {
    alignItems: 'center',
    aspectRatio: 1,
    backgroundColor: colors.muted,
    borderColor: colors.divider,
    borderRadius: radius.control,
    borderWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  small: { width: sizes.touchTarget },
  large: { width: sizes.touchTarget + spacing.xl },
}));
