import {
  Button,
  Card,
  DividedRows,
  ListGroup,
  OptionPicker,
  TableHeader,
  type FocusOrder,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';

import { usePermission } from '@/workspace/useMember';

import { CHECKED } from '../draft/draftEntries';
import { useDraft, useDraftSelector } from '../draft/useDraft';
import { useStepLayout } from '../hooks/useStepLayout';
import type { SalesModel } from '../sales/salesModel';
import { MeterReadingRow, useMeterColumns } from './MeterReadingRow';
import type { NozzleGroup } from './meterRows';
import { parseReadings } from './parseReadings';

interface MetersSectionProps {
  model: SalesModel;
  focusOrder: FocusOrder;
}

export function MetersSection({
  model,
  focusOrder,
}: MetersSectionProps): ReactNode {
  const { t } = model.context;
  const { hasTable } = useStepLayout();
  const columns = useMeterColumns();
  const { updateRows } = useDraft();
  const canReplaceMeter = usePermission('manage_products');
  const [isChoosingNozzle, setIsChoosingNozzle] = useState(false);
  const { nozzleGroups } = model;

  function recordReplacement(nozzleId: string): void {
    const closingRows = nozzleGroups
      .filter(({ nozzle }) => nozzle.id === nozzleId)
      .flatMap(({ rows }) => rows.slice(-1));
    updateRows(closingRows, { isReplaced: CHECKED });
  }

  const nozzles = nozzleGroups.map((group) => (
    <NozzleReadings
      key={group.nozzle.id}
      model={model}
      group={group}
      focusOrder={focusOrder}
    />
  ));
  const replaceAction = canReplaceMeter
    ? {
        label: t('meters.replaceMeter'),
        onPress: () => setIsChoosingNozzle(true),
      }
    : undefined;

  return (
    <>
      {hasTable ? (
        <ListGroup title={t('meters.title')} action={replaceAction}>
          <TableHeader columns={columns} />
          {nozzles}
        </ListGroup>
      ) : (
        nozzles
      )}
      {!hasTable && replaceAction && (
        <Button variant="link" icon="swap-horizontal" {...replaceAction} />
      )}
      {isChoosingNozzle && (
        <OptionPicker
          title={t('meters.chooseReplacedMeter')}
          options={nozzleGroups.map(({ nozzle, product }) => ({
            value: nozzle.id,
            label: nozzle.name,
            description: product.name,
          }))}
          value={null}
          onChange={recordReplacement}
          onClose={() => setIsChoosingNozzle(false)}
        />
      )}
    </>
  );
}

function NozzleReadings({
  model,
  group,
  focusOrder,
}: MetersSectionProps & { group: NozzleGroup }): ReactNode {
  const { hasTable } = useStepLayout();
  const nozzleEntries = useDraftSelector((entries) =>
    Object.fromEntries(group.rows.map((row) => [row.id, entries[row.id]])),
  );
  const rows = parseReadings(group, nozzleEntries, model.context).map(
    (reading) => (
      <MeterReadingRow
        key={reading.row.id}
        group={group}
        reading={reading}
        focusOrder={focusOrder}
      />
    ),
  );
  return hasTable ? (
    <DividedRows>{rows}</DividedRows>
  ) : (
    rows.map((row) => <Card key={row.key}>{row}</Card>)
  );
}
