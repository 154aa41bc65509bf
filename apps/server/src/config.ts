import { DEFAULT_STORAGE_QUOTA_BYTES } from '@app/core/api/limits';
import * as z from 'zod';

const MIN_SECRET_LENGTH = 32;
/** The job worker holds one connection to listen for new jobs. */
const MIN_POOL_SIZE = 2;

const requiredTextSchema = z.string().min(1);
const positiveIntegerSchema = z.coerce.number().int().positive();

function splitList(text: string): string[] {
  return text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(MIN_POOL_SIZE).default(20),
  HOST: requiredTextSchema.default('0.0.0.0'),
  PORT: positiveIntegerSchema.max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().default('').transform(splitList),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  ACCESS_TOKEN_SECRET: z.string().min(MIN_SECRET_LENGTH),
  STORAGE_QUOTA_BYTES: positiveIntegerSchema.default(DEFAULT_STORAGE_QUOTA_BYTES),
  MAX_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(6000),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM_ADDRESS: z.email(),
  SUPPORT_ADDRESS: z.email(),

  APPLE_BUNDLE_ID: requiredTextSchema,
  APPLE_APP_ID: positiveIntegerSchema,
  APPLE_ISSUER_ID: requiredTextSchema,
  APPLE_KEY_ID: requiredTextSchema,
  APPLE_PRIVATE_KEY_PATH: requiredTextSchema,
  APPLE_ROOT_CERTIFICATE_PATHS: requiredTextSchema.transform(splitList),

  GOOGLE_PACKAGE_NAME: requiredTextSchema,
  GOOGLE_SERVICE_ACCOUNT_KEY_PATH: requiredTextSchema,
  GOOGLE_PUSH_AUDIENCE: requiredTextSchema,
  GOOGLE_PUSH_EMAIL: z.email(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Throws an error that names every missing or invalid variable, and none of their values. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
