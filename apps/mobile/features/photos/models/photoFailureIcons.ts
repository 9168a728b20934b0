import type { IconName } from '@forecount/ui';

import type { PhotoFailure } from '../hooks/usePhoto';

export const PHOTO_FAILURE_ICONS: Record<PhotoFailure, IconName> = {
  offline: 'cloud-off-outline',
  notUploaded: 'cloud-clock-outline',
  failed: 'image-broken-variant',
};
