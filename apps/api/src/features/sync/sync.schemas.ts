import {
  balanceStubSchema,
  ENTITIES,
  idSchema,
  instantSchema,
  MAX_PUSH_OP_COUNT,
  opResultSchema,
  payloadSchemas,
  PUSH_ENTITIES,
  recordSchemas,
  RESET_REASONS,
  syncOpSchema,
  type Entity,
  type PulledRecords,
} from '@forecount/domain';
import { z } from 'zod';

import { HttpError } from '../../http/httpError';

function getSchemaName(entity: Entity): string {
  return entity.charAt(0).toUpperCase() + entity.slice(1);
}

function createPulledRecordSchema(entity: Entity): z.ZodType {
  const schema = recordSchemas[entity].meta({
    id: `${getSchemaName(entity)}Record`,
  });
  return entity === 'balance'
    ? z.union([schema, balanceStubSchema.meta({ id: 'BalanceStub' })])
    : schema;
}

/** Runs before the ops are validated, so an oversized batch is refused quickly. */
function checkOpCount(body: unknown): unknown {
  if (Array.isArray(body) && body.length > MAX_PUSH_OP_COUNT) {
    throw new HttpError(
      'payload_too_large',
      `body has ${body.length} ops; the limit is ${MAX_PUSH_OP_COUNT}`,
    );
  }
  return body;
}

export const pushInputSchema = z.object({
  query: z.object({
    organisationId: idSchema,
    sentAt: instantSchema.meta({
      description: "The device's time at this attempt.",
    }),
  }),
  body: z.preprocess(checkOpCount, z.array(syncOpSchema)),
});

/** For the OpenAPI file only: the domain validates entity and payload per op. */
export const documentedPushBodySchema = z
  .array(
    syncOpSchema
      .extend({
        entity: z.string().meta({ examples: [...PUSH_ENTITIES] }),
        payload: z.union([
          ...PUSH_ENTITIES.map((entity) =>
            payloadSchemas[entity].meta({
              id: `${getSchemaName(entity)}Payload`,
            }),
          ),
          z.strictObject({}).meta({ id: 'DeletePayload' }),
          z.unknown().meta({
            description:
              'Any other value rejects only this op, with `invalid_payload`.',
          }),
        ]),
      })
      .meta({ id: 'SyncOp' }),
  )
  .max(MAX_PUSH_OP_COUNT);

export const pushResponseSchema = z
  .object({
    results: z
      .array(opResultSchema.meta({ id: 'OpResult' }))
      .meta({ description: 'One per op, in the order of the request.' }),
    cursorSuffix: z.string().optional().meta({
      description:
        'Append it to `since` in the next pull, which then also detects a restore that lost this push.',
    }),
    serverTime: instantSchema,
  })
  .meta({ id: 'PushResponse' });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullInputSchema = z.object({
  query: z.object({
    organisationId: idSchema,
    since: z.string().optional().meta({
      description: 'The cursor of the previous page; absent on the first sync.',
    }),
  }),
});

const pulledRecordsSchema: z.ZodType<PulledRecords> = z.object(
  Object.fromEntries(
    ENTITIES.map((entity) => [
      entity,
      z.array(createPulledRecordSchema(entity)).optional(),
    ]),
  ),
);

export const pullResponseSchema = z
  .object({
    changes: pulledRecordsSchema,
    revokedIds: z
      .partialRecord(z.enum(ENTITIES), z.array(idSchema))
      .optional()
      .meta({
        description:
          'Changed records that the member may not read; the device deletes its copies.',
      }),
    cursor: z.string(),
    hasMore: z.boolean(),
    progress: z.number().min(0).max(1).optional().meta({
      description:
        "With `hasMore`: the fraction of the organisation's changes up to `cursor`.",
    }),
    resetReason: z.enum(RESET_REASONS).optional().meta({
      description:
        '`since` is no longer valid, and this is the first page of a full download.',
    }),
    serverTime: instantSchema,
  })
  .meta({ id: 'PullResponse' });
export type PullResponse = z.infer<typeof pullResponseSchema>;
