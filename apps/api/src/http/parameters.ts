import { idSchema } from '@forecount/domain';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });
export const organisationQuerySchema = z.object({ organisationId: idSchema });
