import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { PUBLISHED_KEY_ID } from '../../../core/envelope';
import type { UnwrappingKey } from '../../../core/envelope';
import { importUnwrappingKey } from '../transport/nodeCrypto';

function wholeNumber(least: number, most: number): z.ZodCoercedNumber {
  const expectation = `must be a whole number from ${least} to ${most}`;
  return z.coerce
    .number(expectation)
    .int(expectation)
    .min(least, expectation)
    .max(most, expectation);
}

const keysSchema = z
  .string('must name the folder that holds the private keys')
  .transform((folder, context) => {
    try {
      return readKeys(folder);
    } catch (error) {
      context.addIssue((error as Error).message);
      return z.NEVER;
    }
  });

const proxiesSchema = z
  .string()
  .transform(list => list.split(/[\s,;]+/).filter(Boolean))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must list the proxies’ addresses or ranges',
      ),
    ),
  );

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string('must be PostgreSQL’s address, like postgres://USER:PASSWORD@HOST/DATABASE')
    .regex(/^postgres(ql)?:\/\//),
});

export const serverSettings = databaseSettings.extend({
  KEYS_DIR: keysSchema,
  ROOT_SECRET: z.string('must be at least 32 random characters, the same on every process').min(32),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be the mail server’s address, like smtps://USER:PASSWORD@HOST',
  }),
  MAIL_FROM: z.string('must be the address that mail is sent from').includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(4000),
  TRUSTED_PROXIES: proxiesSchema.optional(),
  DATABASE_CONNECTIONS: wholeNumber(4, 200).default(10),
  FACE_WORKERS: wholeNumber(1, 64).default(1),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug'))
    .default('info'),
});

/** Throws one error that names every wrong setting, and none of their values. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
    );
  }
  return parsed.data;
}

function readKeys(folder: string): UnwrappingKey[] {
  const names = readdirSync(folder).filter(name => name.endsWith('.pem'));
  if (names.length === 0) {
    throw new Error('the folder holds no .pem file');
  }
  return names.map(name => {
    const key = readKey(folder, name);
    if (key.id === PUBLISHED_KEY_ID) {
      throw new Error(
        `${name} is the development key, which anyone can read; make your own with "npm run keys"`,
      );
    }
    return key;
  });
}

function readKey(folder: string, name: string): UnwrappingKey {
  const pem = readFileSync(join(folder, name), 'utf8');
  try {
    return importUnwrappingKey(pem);
  } catch (cause) {
    throw new Error(`${name} is not an RSA-2048 private key`, { cause });
  }
}
