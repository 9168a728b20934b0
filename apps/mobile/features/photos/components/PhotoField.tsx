import { Banner, Button, IconButton, InputFrame, Row } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import {
  type PhotoPickerOptions,
  usePhotoPicker,
} from '../hooks/usePhotoPicker';
import { PhotoPreview } from './PhotoPreview';

interface PhotoFieldProps extends PhotoPickerOptions {
  label: string;
  /** The photo's id. */
  value: string | null;
  onChange: (photoId: string | null) => void;
}

/** Keep it mounted until the form is saved: unmounting deletes an unsaved photo. */
export function PhotoField({
  label,
  value,
  onChange,
  ...pickerOptions
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation('photos');
  const { photoPicker } = useServices();
  const { pickPhoto, failure } = usePhotoPicker(onChange, pickerOptions);

  if (value !== null) {
    return (
      <InputFrame label={label}>
        <PhotoPreview
          photoId={value}
          accessory={
            <IconButton
              icon="trash-can-outline"
              tone="negative"
              label={t('remove')}
              onPress={() => onChange(null)}
            />
          }
        />
      </InputFrame>
    );
  }
  return (
    <InputFrame
      label={label}
      error={failure === 'failed' ? t('pickFailed') : undefined}
    >
      <Row gap="sm" wrap>
        <Button
          variant="tinted"
          icon="camera-outline"
          label={t('takePhoto')}
          onPress={() => pickPhoto('camera')}
          style={styles.button}
        />
        <Button
          variant="tinted"
          icon="image-outline"
          label={t('choosePhoto')}
          onPress={() => pickPhoto('library')}
          style={styles.button}
        />
      </Row>
      {failure === 'denied' && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          title={t('denied.title')}
          message={t('denied.message')}
          actions={[
            {
              label: t('denied.action'),
              onPress: () => photoPicker.openSettings(),
            },
          ]}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
