import { deflateRawSync } from 'node:zlib';
import { z } from 'zod';
import { DEFAULT_POOL_SIZE } from './database/postgres-store';
import { DEFAULT_REQUESTS_PER_MINUTE } from './http/rate-limit';

/** 256 bits in base64. */
const MIN_SECRET_LENGTH = 43;
const MIN_SECRET_BYTES = 32;
const PLACEHOLDER_WORDS = /secret|password|change.?me|example/i;

/** A repetitive secret compresses to fewer bytes than a random one. */
const isStrongSecret = (secret: string) =>
  secret.length >= MIN_SECRET_LENGTH &&
  deflateRawSync(secret).length >= MIN_SECRET_BYTES &&
  !PLACEHOLDER_WORDS.test(secret);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isAddressList = (list: string) =>
  list.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success);

export const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must have the form postgres://USER:PASSWORD@HOST:5432/DATABASE'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  TOKEN_SECRET: z.string().refine(isStrongSecret, 'is too weak; generate one with "openssl rand -base64 48"'),
  ENTRA_CLIENT_ID: z.string().check(z.guid('must be the Application (client) ID of the Entra app registration')),
  ENTRA_CLIENT_SECRET: z
    .string()
    .refine(
      (secret) => secret.length >= 32 && !z.guid().safeParse(secret).success,
      'must be the Value of the Entra client secret, not its Secret ID or description',
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  TRUST_PROXY: z.string().refine(isAddressList, 'must be IP addresses or CIDR ranges, separated by commas').optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(DEFAULT_POOL_SIZE),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(DEFAULT_REQUESTS_PER_MINUTE),
});

/** Throws an error that lists every invalid variable by name, never by value. An empty variable counts as unset. */
export function readConfig<Config>(schema: z.ZodType<Config>, environment: NodeJS.Dict<string>): Config {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(['The configuration is invalid (see the server’s .env.example):', ...problems].join('\n'));
}
