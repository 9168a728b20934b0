import type { Team } from '@forecount/domain';
import { ConfirmDialog } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveEdits } from '@/workspace/useSaveEdits';

interface DeleteTeamDialogProps {
  team: Team;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteTeamDialog({
  team,
  onDeleted,
  onCancel,
}: DeleteTeamDialogProps): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const { saveEdits, errorMessage } = useSaveEdits();

  async function deleteTeam(): Promise<void> {
    if (
      await saveEdits([{ entity: 'team', op: 'delete', recordId: team.id }])
    ) {
      onDeleted();
    }
  }

  return (
    <ConfirmDialog
      destructive
      title={t('teams.deleteTitle', { name: team.name })}
      message={t('teams.deleteMessage')}
      confirmLabel={t('common:actions.delete')}
      error={errorMessage}
      onConfirm={deleteTeam}
      onCancel={onCancel}
    />
  );
}
