import { pick } from 'es-toolkit';
import { z } from 'zod';

const required = z.string({ error: 'is missing' });
const secret = required.min(32, 'needs at least 32 characters');
const address = (protocol, example) =>
  required.pipe(z.url({ protocol, error: `is not an address such as ${example}` }));
const webAddress = address(/^https?$/, 'https://host/path');
const count = (fallback) =>
  z.coerce.number({ error: 'is not a number' }).int().min(0).default(fallback);

/** What the server itself needs. `.env.example` explains each. */
const SERVER_SETTINGS = {
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: count(10).refine((size) => size >= 2, 'must be at least 2'),
  HOST: z.string().default('127.0.0.1'),
  PORT: count(4000),
  TOKEN_SECRET: secret,
  OPERATOR_KEY: secret,
  DUTY_EMAIL: required.pipe(z.email('is not an e-mail address')),
  TERMS_URL: webAddress,
  MEDIA_DIR: z.string().optional(),
  CORS_ORIGINS: z.string().optional(),
  TRUSTED_PROXIES: z.string().optional(),
  DEPOSIT_KRONER: count(2000),
  BALANCE_DUE_DAYS: count(35),
  REQUESTS_PER_MINUTE: count(6000),
  SIGN_INS_PER_HOUR: count(600),
  CHECKOUTS_PER_HOUR: count(120),
  CODES_PER_HOUR: count(10),
  SOCKET_FRAMES_PER_10_S: count(100),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
};

/** What the clients of outside services need. */
export const GATEWAY_SETTINGS = {
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: required,
  SMS_URL: webAddress,
  CARD_GATEWAY_URL: webAddress,
  CARD_GATEWAY_KEY: required,
  FORECAST_URL: webAddress.optional(),
  MARINE_URL: webAddress.optional(),
  PUSH_URL: webAddress.optional(),
  PUSH_IOS_TOPIC: z.string().default('no.solferd.app'),
};

export class SettingsError extends Error {}

function read(environment, shape) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data, error } = z.object(shape).safeParse(given);
  if (!error) return data;
  const problems = error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
  throw new SettingsError(`Check these settings (see .env.example):\n${problems.join('\n')}`);
}

export const readSettings = (environment, more = {}) =>
  read(environment, { ...SERVER_SETTINGS, ...more });

/** For a command that has no use for the rest. */
export const readSomeSettings = (environment, names) =>
  read(environment, pick({ ...SERVER_SETTINGS, ...GATEWAY_SETTINGS }, names));

/** The operator's payment terms, as `rules/pricing.js` takes them. */
export const termsOf = (settings) => ({
  deposit: settings.DEPOSIT_KRONER * 100,
  balance_days: settings.BALANCE_DUE_DAYS,
  url: settings.TERMS_URL,
});
