import { Card, StateMessage } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/workspace/useMember';

export function NoProductsState(): ReactNode {
  const { t } = useTranslation(['home', 'stations']);
  const canAddProducts = usePermission('manage_products');
  const guidance = canAddProducts
    ? {
        title: t('stations:setup.add_products.title'),
        message: t('stations:setup.add_products.message'),
        action: {
          label: t('stations:setup.add_products.action'),
          onPress: () => router.navigate('/products'),
        },
      }
    : { title: t('noProducts.title'), message: t('noProducts.message') };

  return (
    <Card>
      <StateMessage icon="package-variant-closed" {...guidance} />
    </Card>
  );
}
