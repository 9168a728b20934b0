import { idSchema } from '@forecount/domain';
import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_cursor: 400,
  invalid_image: 400,
  provider_not_configured: 400,
  unauthorized: 401,
  account_deleted: 401,
  invalid_identity_token: 401,
  forbidden: 403,
  membership_removed: 403,
  not_a_member: 403,
  not_found: 404,
  invite_not_found: 404,
  station_not_found: 404,
  team_not_found: 404,
  already_member: 409,
  last_owner: 409,
  sole_owner: 409,
  receipt_conflict: 409,
  invite_expired: 410,
  invite_revoked: 410,
  invite_used: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  provider_unavailable: 503,
};

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({
  id: 'ErrorCode',
  description: Object.entries(STATUS_BY_ERROR_CODE)
    .map(([code, status]) => `- \`${code}\`: ${status}`)
    .join('\n'),
});

const errorDetailsSchema = z.object({
  retryAfterSeconds: z
    .int()
    .optional()
    .meta({ description: 'With `rate_limited`.' }),
  organisations: z
    .array(z.object({ id: idSchema, name: z.string() }))
    .optional()
    .meta({ description: 'With `sole_owner`: those without another owner.' }),
});
type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string(),
      ...errorDetailsSchema.shape,
    }),
  })
  .meta({ id: 'ErrorResponse' });

/** An error that is sent to the client. code determines the HTTP status. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(
    code: ErrorCode,
    message: string,
    { cause, ...details }: ErrorDetails & ErrorOptions = {},
  ) {
    super(message, { cause });
    this.name = 'HttpError';
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }
}
