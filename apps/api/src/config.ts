import { z } from 'zod';

const listSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .pipe(z.array(z.string().min(1)));

const APPLE_SETTINGS = [
  'APPLE_BUNDLE_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;

const configSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
    /** Number of reverse proxies between the client and this server. */
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
    GOOGLE_CLIENT_IDS: listSchema.optional(),
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z
      .string()
      .transform((key) => key.replaceAll('\\n', '\n'))
      .optional(),
  })
  .refine(
    (config) =>
      APPLE_SETTINGS.every((name) => config[name]) ||
      APPLE_SETTINGS.every((name) => !config[name]),
    `set all of ${APPLE_SETTINGS.join(', ')}, or none`,
  );

export type Config = z.output<typeof configSchema>;

/** Validates environment variables. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const entries = Object.entries(environment).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
