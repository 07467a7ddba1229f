import { z } from 'zod';
import { StartupError } from './startup-error';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  SECRET_KEY: z.string().regex(/^[0-9a-f]{64}$/i),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  DATEV_CLIENT_ID: z.string().optional(),
  DATEV_CLIENT_SECRET: z.string().optional(),
  DATEV_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  DATEV_PROXY_URL: z.url({ protocol: /^https?$/ }).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(16),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type ServerConfig = z.infer<typeof environmentSchema>;

const HINTS: Record<keyof ServerConfig, string> = {
  DATABASE_URL: 'set it to an address such as postgres://user:password@host:5432/foyer',
  SECRET_KEY: 'set it to the output of `openssl rand -hex 32`',
  PUBLIC_URL: 'set it to the address of this server, such as https://foyer.example.org',
  SMTP_URL: 'set it to an address such as smtps://user:password@mail.example.org:465',
  MAIL_FROM: 'set it to the sender address, such as receipts@example.org',
  DATEV_CLIENT_ID: "set it to the id of your app in DATEV's developer portal",
  DATEV_CLIENT_SECRET: "set it to the secret of your app in DATEV's developer portal",
  DATEV_ENVIRONMENT: 'set it to production or sandbox',
  DATEV_PROXY_URL: 'set it to the address of the proxy, or unset it',
  HOST: 'set it to the address to listen on',
  PORT: 'set it to a number from 0 to 65535',
  TRUSTED_PROXY_COUNT: 'set it to the number of reverse proxies in front of this server',
  DATABASE_POOL_SIZE: 'set it to a number from 2',
  LOG_LEVEL: 'set it to silent, error, warn, info or debug',
};

/** Throws a `StartupError` for the first missing or invalid setting, without its value. */
export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(settings);
  if (result.success) return result.data;
  const name = result.error.issues[0]?.path[0] as keyof ServerConfig;
  throw new StartupError(`${name} is ${name in settings ? 'invalid' : 'missing'}: ${HINTS[name]}.`);
}
