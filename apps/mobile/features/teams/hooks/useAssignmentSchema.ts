import { ROLES } from '@forecount/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

const baseSchema = z.object({
  role: z.enum(ROLES),
  stationIds: z.array(z.string()),
});

export function useAssignmentSchema(): typeof baseSchema {
  const { t } = useTranslation('teams');
  return baseSchema.refine(
    ({ role, stationIds }) => role === 'owner' || stationIds.length > 0,
    t('fields.stationsRequired'),
  );
}
