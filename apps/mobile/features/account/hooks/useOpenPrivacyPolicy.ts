import { showToast } from '@forecount/ui';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '@/services/ServicesContext';

/** Returns null when the app was built without privacyPolicyUrl. */
export function useOpenPrivacyPolicy(): (() => void) | null {
  const { t } = useTranslation('account');
  const { privacyPolicyUrl: url } = useServices();
  if (!url) {
    return null;
  }
  return () => {
    // A managed tablet can have no browser.
    Linking.openURL(url).catch(() =>
      showToast(t('privacyPolicy.openFailed', { url }), { type: 'error' }),
    );
  };
}
