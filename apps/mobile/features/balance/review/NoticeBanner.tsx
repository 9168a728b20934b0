import { Banner } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWizard } from '../hooks/useWizard';
import type { ReviewNotice } from './reviewNotices';

export function NoticeBanner({ notice }: { notice: ReviewNotice }): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { openStep, selectShift } = useWizard();
  const { title, message, stepName, shiftId } = notice;

  function openCause(): void {
    if (shiftId !== undefined) {
      selectShift(shiftId);
    }
    openStep(stepName);
  }

  return (
    <Banner
      tone="warning"
      title={title}
      message={message}
      actions={[
        {
          label: t('notices.openStep', {
            step: t(`common:balanceSteps.${stepName}`),
          }),
          onPress: openCause,
        },
      ]}
    />
  );
}
