import { hasStock, type Station } from '@forecount/domain';
import type { StationEquipment } from '@forecount/offline-store';
import {
  Banner,
  ScrollArea,
  SummaryLayout,
  useWidthClass,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/components/HeaderAction';
import { ScreenFrame } from '@/components/ScreenFrame';
import { goBack } from '@/navigation/goBack';
import { usePermission } from '@/workspace/useMember';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import type { ProductWithPrices } from '../hooks/useStationProducts';
import { buildProductUpdate } from '../models/productForm';
import { ArchiveProductDialog } from './ArchiveProductDialog';
import { PriceChangeSheet } from './PriceChangeSheet';
import { ProductActivityList } from './ProductActivityList';
import { ProductFigures } from './ProductFigures';
import { ProductSettings, type ProductSetting } from './ProductSettings';
import { ProductSheet } from './ProductSheet';
import { StockReceiptSheet } from './StockReceiptSheet';
import { StockValuationSheet } from './StockValuationSheet';

interface ProductDetailProps {
  station: Station;
  product: ProductWithPrices;
  stationProducts: readonly ProductWithPrices[];
  /** The product's active nozzles and tanks. */
  equipment: StationEquipment;
}

export function ProductDetail({
  station,
  product,
  stationProducts,
  equipment,
}: ProductDetailProps): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const isExpanded = useWidthClass() === 'expanded';
  const canManage = usePermission('manage_products');
  const { saveEdits } = useSaveEdits();
  const [openSheet, setOpenSheet] = useState<
    ProductSetting | 'edit' | 'receipt' | null
  >(null);
  const equipmentItems = [...equipment.nozzles, ...equipment.tanks];
  const sheetProps = { station, product, onClose: () => setOpenSheet(null) };

  const restoreAction = {
    label: t('common:actions.restore'),
    onPress: () =>
      saveEdits([buildProductUpdate(station, product, { archived: false })], {
        showsErrorToast: true,
      }),
  };
  const settings = canManage && (
    <ProductSettings
      station={station}
      product={product}
      equipment={equipment}
      onOpen={setOpenSheet}
    />
  );

  return (
    <ScreenFrame
      scroll={false}
      eyebrow={`${t(`common:productCategories.${product.category}`)} · ${station.name}`}
      title={product.name}
      onBack={goBack}
      actions={
        <>
          {canManage && (
            <HeaderAction
              icon="pencil-outline"
              variant="secondary"
              label={t('common:actions.edit')}
              onPress={() => setOpenSheet('edit')}
            />
          )}
          {hasStock(product) && !product.archived && (
            <HeaderAction
              icon="truck-delivery-outline"
              variant="primary"
              label={t('receipt.title')}
              onPress={() => setOpenSheet('receipt')}
            />
          )}
        </>
      }
      banner={
        product.archived && (
          <Banner
            tone="secondary"
            icon="archive-outline"
            title={t('archive.notice')}
            message={t('archive.noticeMessage')}
            actions={canManage ? [restoreAction] : []}
          />
        )
      }
    >
      <SummaryLayout
        fill
        summaryWidth={380}
        summary={isExpanded && settings && <ScrollArea>{settings}</ScrollArea>}
      >
        <ProductActivityList
          station={station}
          product={product}
          header={
            <>
              <ProductFigures product={product} currency={station.currency} />
              {!isExpanded && settings}
            </>
          }
          onAddReceipt={() => setOpenSheet('receipt')}
        />
      </SummaryLayout>
      {openSheet === 'edit' && (
        <ProductSheet
          {...sheetProps}
          stationProducts={stationProducts}
          hasEquipment={equipmentItems.length > 0}
        />
      )}
      {openSheet === 'receipt' && (
        <StockReceiptSheet
          station={station}
          productId={product.id}
          onClose={sheetProps.onClose}
        />
      )}
      {openSheet === 'prices' && <PriceChangeSheet {...sheetProps} />}
      {openSheet === 'valuation' && <StockValuationSheet {...sheetProps} />}
      {openSheet === 'archive' && (
        <ArchiveProductDialog {...sheetProps} equipment={equipmentItems} />
      )}
    </ScreenFrame>
  );
}
