import { z } from 'zod';

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** Whether exactly one reverse proxy, which sets X-Forwarded-For, stands before the server. */
  TRUST_PROXY: z.stringbool().default(false),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  MINIMUM_AGE: z.coerce.number().int().min(13).max(21).default(13),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each missing or invalid variable. An empty variable counts as unset. */
export function loadConfig(
  environment: NodeJS.ProcessEnv = process.env,
): Config {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(variables), {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}
