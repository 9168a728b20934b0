import { BALANCE_STEPS } from '@forecount/domain';
import {
  Banner,
  Button,
  Column,
  createStyles,
  Row,
  Text,
  useWidthClass,
  type Action,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';

import { useDraft } from '../draft/useDraft';
import { useStepLayout } from '../hooks/useStepLayout';
import { useWizard } from '../hooks/useWizard';
import {
  getPreviousStepName,
  getStepName,
  type StepName,
} from '../models/stepNames';
import { LockedInputBanner } from './LockedInputBanner';
import { WizardTopBar } from './WizardTopBar';

interface StepFooterProps {
  stepName: StepName;
  mainAction: Action;
  /** A live figure beside the main action. */
  footerSummary?: ReactNode;
}

interface StepFrameProps extends StepFooterProps {
  title: string;
  subtitle: string;
  /** Beside the title. Without one they scroll, so a StepProductList takes them too. */
  controls?: ReactNode;
  scroll?: boolean;
  children: ReactNode;
}

export function StepFrame({
  stepName,
  title,
  subtitle,
  controls,
  mainAction,
  footerSummary,
  scroll = true,
  children,
}: StepFrameProps): ReactNode {
  const { lock } = useWizard();
  const { errorMessage } = useDraft();
  const { hasTitle } = useStepLayout();
  // A clerk may still save a day that they began to type before midnight.
  const isLocked = lock !== null && lock !== 'pastDate';

  return (
    <ScreenFrame
      topBar={<WizardTopBar stepName={stepName} />}
      title={hasTitle ? title : undefined}
      subtitle={subtitle}
      actions={controls}
      banner={isLocked && <LockedInputBanner lock={lock} />}
      scroll={scroll}
      footer={
        <>
          {errorMessage !== undefined && (
            <Banner tone="negative" title={errorMessage} />
          )}
          <StepFooter
            stepName={stepName}
            mainAction={{
              ...mainAction,
              disabled: isLocked || mainAction.disabled,
            }}
            footerSummary={footerSummary}
          />
        </>
      }
    >
      {!hasTitle && scroll && controls}
      {children}
    </ScreenFrame>
  );
}

function StepFooter({
  stepName,
  mainAction,
  footerSummary,
}: StepFooterProps): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const styles = useStyles();
  const { openStep } = useWizard();
  const isCompact = useWidthClass() === 'compact';
  const previousStep = getPreviousStepName(stepName);
  const nextStep = getStepName(BALANCE_STEPS[stepName] + 1);
  const isActionStretched = isCompact && !footerSummary;

  return (
    <Row gap={isCompact ? 'md' : 'lg'}>
      {previousStep && (
        <Button
          variant="secondary"
          icon={isCompact ? undefined : 'arrow-left'}
          label={t('common:actions.back')}
          onPress={() => openStep(previousStep)}
        />
      )}
      {!isActionStretched && <Column flex={1}>{footerSummary}</Column>}
      {nextStep && !isCompact && (
        <Text variant="small" tone="secondary">
          {t('nextStep', { step: t(`common:balanceSteps.${nextStep}`) })}
        </Text>
      )}
      <Button
        {...mainAction}
        style={[
          isCompact ? styles.compactAction : styles.wideAction,
          isActionStretched && styles.stretchedAction,
        ]}
      />
    </Row>
  );
}

const useStyles = createStyles(() => ({
  compactAction: { minWidth: 140 },
  wideAction: { minWidth: 200 },
  stretchedAction: { flex: 1 },
}));
