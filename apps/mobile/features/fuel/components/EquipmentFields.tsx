import type { Product } from '@forecount/domain';
import { Grid, withFieldGroup } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Equipment } from '../models/equipmentEdits';
import { listFuelOptions } from '../models/equipmentForm';

interface EquipmentFieldsProps {
  equipment: Equipment | undefined;
  products: readonly Product[];
  namePlaceholder: string;
}

const DEFAULT_PROPS: EquipmentFieldsProps = {
  equipment: undefined,
  products: [],
  namePlaceholder: '',
};

/** The name and product of a nozzle or a tank. children go beside the product. */
export const EquipmentFields = withFieldGroup({
  defaultValues: { name: '', productId: '' },
  props: DEFAULT_PROPS,
  render: function Fields({
    group,
    equipment,
    products,
    namePlaceholder,
    children,
  }): ReactNode {
    const { t } = useTranslation('fuel');
    return (
      <>
        <group.AppField name="name">
          {(field) => (
            <field.TextField label={t('name')} placeholder={namePlaceholder} />
          )}
        </group.AppField>
        <Grid minColumnWidth={160}>
          <group.AppField name="productId">
            {(field) => (
              <field.SelectField
                label={t('product')}
                options={listFuelOptions(products, equipment)}
              />
            )}
          </group.AppField>
          {children}
        </Grid>
      </>
    );
  },
});
