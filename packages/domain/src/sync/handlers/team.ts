import { requireRecord } from '../opChecks';
import { createRecordHandler } from '../recordHandler';

export const handleTeamOp = createRecordHandler({
  entity: 'team',
  permission: 'manage_teams',
  isDeletable: true,
  buildFields(payload, context) {
    requireRecord(context, 'station', payload.stationId);
    return payload;
  },
});
