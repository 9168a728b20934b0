import { EXTRA_PAYMENT_METHODS, STATION_FEATURES } from '@forecount/domain';
import { withForm } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDefaultSettings } from '../models/stationForm';
import { SwitchGroup } from './SwitchGroup';

export const OptionalSettingsFields = withForm({
  // withForm reads defaultValues only for its type.
  defaultValues: getDefaultSettings({ currency: null, timezone: null }),
  render: function Fields({ form }): ReactNode {
    const { t } = useTranslation(['stations', 'common']);
    return (
      <>
        <form.AppField name="varianceTolerancePct">
          {(field) => (
            <field.NumberField
              label={t('form.tolerance')}
              hint={t('form.toleranceHint')}
              unit="%"
              returnKeyType="done"
            />
          )}
        </form.AppField>
        <form.AppField name="enabledFeatures">
          {(field) => (
            <SwitchGroup
              title={t('form.features')}
              options={STATION_FEATURES.map((feature) => ({
                value: feature,
                label: t(`common:stationFeatures.${feature}`),
                description: t(`form.featureHints.${feature}`),
              }))}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
        <form.AppField name="extraPaymentMethods">
          {(field) => (
            <SwitchGroup
              title={t('form.paymentMethods')}
              options={EXTRA_PAYMENT_METHODS.map((method) => ({
                value: method,
                label: t(`common:paymentMethods.${method}`),
              }))}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
      </>
    );
  },
});
