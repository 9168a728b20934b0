import { z } from 'zod';

import { definePublicRoute, type Route } from '../src/http/defineRoute';
import type { IdentityIssuer } from './identityIssuer';

export function createIdentityTokenRoute(issuer: IdentityIssuer): Route {
  return definePublicRoute({
    method: 'post',
    path: '/dev/identity-token',
    operationId: 'createIdentityToken',
    summary: 'Issue an identity token that is accepted with provider google',
    input: z.object({
      body: z.object({
        subject: z.string().min(1),
        name: z.string().optional(),
        email: z.string().nullish(),
      }),
    }),
    output: z.object({ identityToken: z.string() }),
    handle: async ({ body: { subject, name, email } }) => ({
      identityToken: await issuer.issueToken({ sub: subject, name, email }),
    }),
  });
}
