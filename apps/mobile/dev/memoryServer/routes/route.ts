import type { User } from '@forecount/api-client';
import { idSchema } from '@forecount/domain';
import { z } from 'zod';

import type { ServerState } from '../ServerState';

export interface RouteContext {
  state: ServerState;
  request: Request;
  /** The value of {id} in the path. */
  pathId: string;
  query: Record<string, string>;
  /** The parsed JSON body. */
  body: unknown;
  token: string;
  /** Returns the user of token, or throws a 401. */
  requireUser: () => User;
}

/** Handlers by "METHOD /path". A result is sent as JSON, and undefined as 204. */
export type Routes = Record<string, (context: RouteContext) => unknown>;

export const organisationQuerySchema = z.object({ organisationId: idSchema });
