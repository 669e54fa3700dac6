import { z } from 'zod';

const count = z.coerce.number().int().positive();

const commaList = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const origin = z
  .string()
  .refine(
    (text) => URL.canParse(text) && new URL(text).origin === text,
    'must list origins such as https://notes.example.com, with no path or wildcard',
  );

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string(
        "must be set to PostgreSQL's address, such as postgres://user:password@localhost:5432/inktally",
      )
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    CORS_ORIGINS: commaList.pipe(z.array(origin)),
    TRUSTED_PROXIES: commaList,
    ACCOUNT_STORAGE_MB: count.default(250),
    ACCESS_TOKEN_SECONDS: count.default(900),
    SIGN_IN_IDLE_DAYS: count.default(180),
    SIGN_IN_LIMIT: count.default(120),
    SIGN_UP_LIMIT: count.default(60),
    DATABASE_CONNECTIONS: count.default(10),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    databaseConnections: env.DATABASE_CONNECTIONS,
    host: env.HOST,
    port: env.PORT,
    corsOrigins: env.CORS_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
    accountBytes: env.ACCOUNT_STORAGE_MB * 1_000_000,
    accessTokenSeconds: env.ACCESS_TOKEN_SECONDS,
    signInIdleDays: env.SIGN_IN_IDLE_DAYS,
    signInLimit: env.SIGN_IN_LIMIT,
    signUpLimit: env.SIGN_UP_LIMIT,
    logLevel: env.LOG_LEVEL,
  }));

export type Config = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws an error that names each wrong setting. An empty one counts as unset. */
export function readConfig(env: Environment): Config {
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (data) return data;
  throw new Error(
    error.issues
      .map(({ path, message }) => `${String(path[0])}: ${message}`)
      .join('\n'),
  );
}
