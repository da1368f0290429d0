// The server's settings, from the environment or a `.env` file.

import path from 'node:path';
import { config } from 'dotenv';
import { z } from 'zod';
import { OperatorError } from '../helpers/errors';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '../../../..');

type Environment = Record<string, string | undefined>;

const storageSchema = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'an address such as postgres://user:password@host:5432/softpedal',
    })
    .default('postgres://localhost:5432/softpedal'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform(folder => path.resolve(PROJECT_ROOT, folder)),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'debug, info, warn, error or silent'
    )
    .default('info'),
});

const fingerprints = z
  .string()
  .transform(list => list.replace(/[\s:]/g, '').split(','))
  .refine(
    list => list.every(hex => /^[\da-f]{64}$/i.test(hex)),
    "the SHA-256 fingerprints of the app's signing certificates, with commas between them"
  )
  .transform(list => list.map(hex => Buffer.from(hex, 'hex')));

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const proxies = z
  .string()
  .transform(list => list.trim().split(/\s*,\s*/))
  .refine(
    list => list.every(entry => proxy.safeParse(entry).success),
    'the addresses or subnets of your proxies, with commas between them'
  );

const storeAddress = z
  .url({
    protocol: /^https$/,
    error: "the https address of the app's page in that store",
  })
  .optional();

const serverSchema = storageSchema.extend({
  PORT: z.coerce.number('a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'the address that riders reach, such as https://rides.example.org',
    })
    .transform(url => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'an address such as smtps://user:password@mail.example.org',
  }),
  MAIL_FROM: z.string('the address that mail is sent from').includes('@'),
  TOKEN_SECRET: z.string('a random secret of 32 characters or more').min(32),
  SUPPORT_EMAIL: z.email('an e-mail address').optional(),
  SIGN_UP: z
    .enum(['open', 'invite-only'], 'open or invite-only')
    .default('open'),
  TRUSTED_PROXIES: proxies.default(['loopback']),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'the ten letters and digits of your Apple team')
    .optional(),
  ANDROID_CERT_SHA256: fingerprints.default([]),
  APP_STORE_URL: storeAddress,
  PLAY_STORE_URL: storeAddress,
});

export type StorageSettings = z.infer<typeof storageSchema>;
export type Settings = z.infer<typeof serverSchema>;

/** The environment over `.env`. An empty value counts as not set. */
export function readEnvironment(): Environment {
  config({ path: path.join(PROJECT_ROOT, '.env'), quiet: true });
  return Object.fromEntries(
    Object.entries(process.env).filter(([, value]) => value)
  );
}

function parse<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment
): z.infer<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const needs = result.error.issues.map(
    issue => `${issue.path.join('')} to ${issue.message}`
  );
  throw new OperatorError(`Set ${needs.join('; ')}.`);
}

export function readSettings(environment = readEnvironment()): Settings {
  return parse(serverSchema, environment);
}

/** The part that commands need when they serve nothing. */
export function readStorageSettings(): StorageSettings {
  return parse(storageSchema, readEnvironment());
}
