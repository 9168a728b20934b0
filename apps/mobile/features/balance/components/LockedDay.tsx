import {
  Banner,
  StateMessage,
  type Action,
  type IconName,
} from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { usePermission } from '@/workspace/useMember';
import { useSelectStation } from '@/workspace/useStations';

import { getWizardHref } from '../balanceRoutes';
import { useUnsavedInput } from '../draft/useUnsavedInput';
import { useWizard } from '../hooks/useWizard';
import type { WizardLock } from '../models/wizardLock';
import { ClosedConfirmation } from '../review/ClosedConfirmation';
import { WizardTopBar } from './WizardTopBar';

type MessageLock = Exclude<WizardLock, 'closed'>;

const CONTENT_WIDTH = 560;
const LOCK_ICONS: Record<MessageLock, IconName> = {
  unreadable: 'lock-outline',
  futureDate: 'calendar-clock-outline',
  pastDate: 'calendar-lock-outline',
  archivedStation: 'archive-outline',
  noProducts: 'package-variant-closed',
};

/** The whole screen of a day that cannot be edited. */
export function LockedDay({ lock }: { lock: WizardLock }): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { openStep, selectShift } = useWizard();
  const unsavedInput = useUnsavedInput();

  return (
    <ScreenFrame topBar={<WizardTopBar />} maxWidth={CONTENT_WIDTH}>
      {unsavedInput.map(({ stepName, shiftId }) => (
        <Banner
          key={`${stepName}/${shiftId}`}
          tone="warning"
          title={t('locked.unsavedInput', {
            step: t(`common:balanceSteps.${stepName}`),
          })}
          actions={[
            {
              label: t('locked.showInput'),
              onPress: () => {
                selectShift(shiftId);
                openStep(stepName);
              },
            },
          ]}
        />
      ))}
      {lock === 'closed' ? <ClosedConfirmation /> : <LockMessage lock={lock} />}
    </ScreenFrame>
  );
}

function LockMessage({ lock }: { lock: MessageLock }): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { station, businessDate } = useWizard().detail;
  const today = useBusinessDate(station);
  const selectStation = useSelectStation();
  const canAddProducts =
    usePermission('manage_products') && lock === 'noProducts';

  function getAction(): Action {
    if (canAddProducts) {
      return {
        label: t('locked.noProducts.action'),
        icon: 'plus',
        onPress: () => {
          selectStation(station.id);
          router.dismissTo('/products');
        },
      };
    }
    if (businessDate === today || station.archived) {
      return {
        label: t('common:actions.goHome'),
        onPress: () => router.dismissTo('/'),
      };
    }
    return {
      label: t('locked.openToday'),
      onPress: () => router.replace(getWizardHref(station.id, today)),
    };
  }

  return (
    <StateMessage
      icon={LOCK_ICONS[lock]}
      title={t(`locked.${lock}.title`)}
      message={
        canAddProducts
          ? t('locked.noProducts.managerMessage')
          : t(`locked.${lock}.message`)
      }
      action={getAction()}
    />
  );
}
