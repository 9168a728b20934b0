import { Card, StateMessage } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenProductSetup } from '@/features/stations/hooks/useOpenProductSetup';
import { usePermission } from '@/workspace/useMember';

export function NoProductsState(): ReactNode {
  const { t } = useTranslation(['home', 'stations']);
  const canAddProducts = usePermission('manage_products');
  const openProductSetup = useOpenProductSetup();
  const guidance = canAddProducts
    ? {
        title: t('stations:setup.add_products.title'),
        message: t('stations:setup.add_products.message'),
        action: {
          label: t('stations:setup.add_products.action'),
          onPress: openProductSetup,
        },
      }
    : { title: t('noProducts.title'), message: t('noProducts.message') };

  return (
    <Card>
      <StateMessage icon="package-variant-closed" {...guidance} />
    </Card>
  );
}
