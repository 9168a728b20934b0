import type { Role } from '@forecount/domain';
import { MultiSelect, SegmentedControl } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/workspace/useMember';
import { useStations } from '@/workspace/useStations';

import type { Assignment } from '../models/members';
import { RoleRow } from './RoleRow';

const ROLE_ORDER: Role[] = ['clerk', 'manager', 'owner'];

interface AssignmentInputProps {
  value: Assignment;
  onChange: (value: Assignment) => void;
  error: string | undefined;
  isRoleLocked?: boolean;
}

/** The role and stations of a member or an invite. */
export function AssignmentInput({
  value,
  onChange,
  error,
  isRoleLocked = false,
}: AssignmentInputProps): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const canChangeRoles = usePermission('change_roles');
  const [initialStationIds] = useState(value.stationIds);
  const stations = useStations({ includeArchived: true }).filter(
    ({ id, archived }) => !archived || initialStationIds.includes(id),
  );

  return (
    <>
      {canChangeRoles && !isRoleLocked ? (
        <SegmentedControl
          label={t('fields.role')}
          hint={t(`roleDescriptions.${value.role}`)}
          options={ROLE_ORDER.map((role) => ({
            value: role,
            label: t(`common:roles.${role}`),
          }))}
          value={value.role}
          onChange={(role) => onChange({ ...value, role })}
        />
      ) : (
        <RoleRow role={value.role} />
      )}
      {value.role !== 'owner' && (
        <MultiSelect
          label={t('fields.stations')}
          hint={stations.length === 0 ? t('fields.noStations') : undefined}
          error={error}
          disabled={stations.length === 0}
          options={stations.map(({ id, name, archived }) => ({
            value: id,
            label: name,
            description: archived ? t('fields.archived') : undefined,
          }))}
          value={value.stationIds}
          onChange={(stationIds) => onChange({ ...value, stationIds })}
        />
      )}
    </>
  );
}
