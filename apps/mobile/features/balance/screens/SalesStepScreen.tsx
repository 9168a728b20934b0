import { ConfirmDialog, ScrollArea, SummaryLayout } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepProductList } from '../components/StepProductList';
import { StepFrame } from '../components/StepFrame';
import { StepGuard } from '../components/StepGuard';
import { hasInput } from '../draft/draftEntries';
import { useDraft, useDraftSelector } from '../draft/useDraft';
import { LockedInputBanner } from '../components/LockedInputBanner';
import { useProductList } from '../hooks/useProductList';
import { useStepLayout } from '../hooks/useStepLayout';
import { useWizard } from '../hooks/useWizard';
import { FuelPaymentsCard } from '../meters/FuelPaymentsCard';
import { MetersSection } from '../meters/MetersSection';
import { listMeterWarnings } from '../meters/meterWarnings';
import { SaleCard } from '../sales/SaleCard';
import {
  buildSalesStepEdits,
  findInvalidRowId,
  listFuelRowIds,
} from '../sales/salesModel';
import { SalesFooterTotal, SalesTotalsCard } from '../sales/SalesTotals';
import { SaleTableRows, useSaleColumns } from '../sales/SaleTableRows';
import { useSalesModel } from '../sales/useSalesModel';
import { HandoverSheet } from '../shifts/HandoverSheet';
import { ShiftControls } from '../shifts/ShiftControls';
import { ShiftGuard } from '../shifts/ShiftGuard';
import { usesShifts } from '../shifts/shiftRules';

/** What follows a successful save. */
type SaveTarget = 'stockStep' | 'handover';

export function SalesStepScreen(): ReactNode {
  return (
    <StepGuard stepName="sales">
      <ShiftGuard>
        <SalesStep />
      </ShiftGuard>
    </StepGuard>
  );
}

function SalesStep(): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const wizard = useWizard();
  const draft = useDraft();
  const { hasTable, hasSummaryColumn } = useStepLayout();
  const columns = useSaleColumns();
  const model = useSalesModel();
  const list = useProductList(model.saleGroups, listFuelRowIds(model));
  const [confirmation, setConfirmation] = useState<{
    warnings: string[];
    target: SaveTarget;
  } | null>(null);
  const [isHandingOver, setIsHandingOver] = useState(false);
  const { shift, isShiftReadOnly, openStep } = wizard;
  const hasReadOnlyInput = useDraftSelector(
    (entries) => isShiftReadOnly && hasInput(entries),
  );

  function saveSales(target: SaveTarget, isConfirmed = false): Promise<void> {
    setConfirmation(null);
    return draft.submit({
      buildEdits: (entries) => {
        const invalidRowId = findInvalidRowId(model, entries);
        if (invalidRowId !== undefined) {
          list.revealInput(invalidRowId);
          return null;
        }
        const warnings = listMeterWarnings(
          model.nozzleGroups,
          entries,
          model.context,
        );
        if (warnings.length > 0 && !isConfirmed) {
          setConfirmation({ warnings, target });
          return null;
        }
        return buildSalesStepEdits(model, entries, wizard);
      },
      onSaved: () =>
        target === 'handover' ? setIsHandingOver(true) : openStep('stock'),
    });
  }

  const sectionProps = { model, focusOrder: list.focusOrder };
  const SaleGroupView = hasTable ? SaleTableRows : SaleCard;
  const hasMeters = model.nozzleGroups.length > 0;
  const controls = usesShifts(wizard.detail) && (
    <ShiftControls
      shift={shift}
      onSelect={wizard.selectShift}
      onHandOver={() => saveSales('handover')}
    />
  );
  const totalsCard = <SalesTotalsCard model={model} />;
  const fuelSections = (
    <>
      {hasMeters && <MetersSection {...sectionProps} />}
      <FuelPaymentsCard {...sectionProps} />
    </>
  );

  return (
    <StepFrame
      stepName="sales"
      scroll={false}
      title={t('sales.title')}
      subtitle={t(hasMeters ? 'meters.subtitle' : 'sales.subtitle')}
      controls={controls}
      footerSummary={!hasSummaryColumn && <SalesFooterTotal model={model} />}
      mainAction={
        isShiftReadOnly
          ? {
              label: t('common:actions.continue'),
              onPress: () => openStep('stock'),
            }
          : {
              label: t('common:actions.save'),
              onPress: () => saveSales('stockStep'),
            }
      }
    >
      {hasReadOnlyInput && wizard.lock === null && (
        <LockedInputBanner lock="shiftEnded" />
      )}
      <SummaryLayout
        fill
        summary={hasSummaryColumn && <ScrollArea>{totalsCard}</ScrollArea>}
      >
        <StepProductList
          state={list}
          controls={controls}
          columns={columns}
          renderItem={(group) => (
            <SaleGroupView {...sectionProps} group={group} />
          )}
          header={model.paymentRows.length > 0 ? fuelSections : undefined}
          footer={hasSummaryColumn ? undefined : totalsCard}
        />
      </SummaryLayout>
      {confirmation && (
        <ConfirmDialog
          title={t('meters.warnings.title')}
          message={confirmation.warnings.join('\n\n')}
          confirmLabel={t('meters.warnings.confirm')}
          cancelLabel={t('meters.warnings.cancel')}
          onConfirm={() => saveSales(confirmation.target, true)}
          onCancel={() => setConfirmation(null)}
        />
      )}
      {isHandingOver && shift && (
        <HandoverSheet shift={shift} onClose={() => setIsHandingOver(false)} />
      )}
    </StepFrame>
  );
}
