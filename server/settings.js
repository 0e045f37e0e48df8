import { isIP } from 'node:net';
import envPaths from 'env-paths';
import envSchema from 'env-schema';
import { isSupportedCountry } from 'libphonenumber-js/min';

const text = (fallback = '') => ({ type: 'string', default: fallback });

const schema = {
  type: 'object',
  properties: {
    HOST: text('127.0.0.1'),
    PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 3000 },
    DATA_DIR: text(envPaths('milk-orders', { suffix: '' }).data),
    DATABASE_URL: text(),
    PUBLIC_URL: text(),
    PRIVACY_URL: text(),
    TRUST_PROXY: text(),
    GOOGLE_CLIENT_IDS: text(),
    GOOGLE_AUTH_URL: text('https://accounts.google.com/o/oauth2/v2/auth'),
    GOOGLE_JWKS_URL: text('https://www.googleapis.com/oauth2/v3/certs'),
    PHONE_REGION: text('IN'),
    REQUESTS_PER_MINUTE: { type: 'integer', minimum: 1, default: 1200 },
    PUSH_RELAY_URL: text(),
    SMS_RELAY_URL: text(),
    RELAY_SECRET: text(),
    SMS_REGIONS: text(),
    SMS_PER_HOUR: { type: 'integer', minimum: 1, maximum: 100_000, default: 1000 },
    SMTP_URL: text(),
    MAIL_FROM: text(),
  },
};

const isWebAddress = (value) => /^https?:\/\/[^/@]+([/?]|$)/.test(value) && URL.canParse(value);
const isProxy = (entry) =>
  isIP(entry.replace(/\/\d+$/, '')) || /^(loopback|linklocal|uniquelocal)$/.test(entry);

const regionsIn = (value) =>
  value
    .toUpperCase()
    .split(/[\s,]+/)
    .filter(Boolean);

const WEB_ADDRESS = [isWebAddress, 'an https:// or http:// address, with no password in it'];

const FORMS = {
  DATABASE_URL: [(value) => /^postgres(ql)?:\/\//.test(value), 'like postgres://user:password@host/database'],
  PUBLIC_URL: WEB_ADDRESS,
  PRIVACY_URL: WEB_ADDRESS,
  GOOGLE_AUTH_URL: WEB_ADDRESS,
  GOOGLE_JWKS_URL: WEB_ADDRESS,
  PUSH_RELAY_URL: WEB_ADDRESS,
  SMS_RELAY_URL: WEB_ADDRESS,
  TRUST_PROXY: [
    (value) => value.split(/\s*,\s*/).every(isProxy),
    'IP addresses or ranges, separated by commas',
  ],
  PHONE_REGION: [isSupportedCountry, 'a country code such as IN'],
  SMS_REGIONS: [
    (value) => regionsIn(value).length > 0 && regionsIn(value).every((region) => isSupportedCountry(region)),
    'country codes such as IN, separated by commas',
  ],
  SMTP_URL: [
    (value) => /^smtps?:\/\/[^/]/.test(value) && URL.canParse(value),
    'like smtps://user:password@host',
  ],
  MAIL_FROM: [(value) => /^[^@\r\n]+@[^@\s]+$/.test(value), 'like Milk Orders <codes@example.com>'],
};

/** The settings in `environment`, where an empty one counts as unset. An error never shows a value. */
export function readSettings(environment = process.env) {
  const given = Object.keys(schema.properties).filter(
    (name) => String(environment[name] ?? '').trim() !== '',
  );
  const data = Object.fromEntries(given.map((name) => [name, environment[name]]));
  let settings;
  try {
    settings = envSchema({ schema, data, env: false });
  } catch ({ errors: [{ instancePath, message }] }) {
    throw new Error(`The setting ${instancePath.slice(1)} ${message}`);
  }
  settings.PHONE_REGION = settings.PHONE_REGION.toUpperCase();

  for (const [name, [isValid, form]] of Object.entries(FORMS)) {
    if (settings[name] && !isValid(settings[name])) throw new Error(`The setting ${name} must be ${form}`);
  }
  if ((settings.PUSH_RELAY_URL || settings.SMS_RELAY_URL) && !settings.RELAY_SECRET) {
    throw new Error('The setting RELAY_SECRET is needed to sign what is sent to a relay');
  }
  if (settings.SMTP_URL && !settings.MAIL_FROM)
    throw new Error('The setting MAIL_FROM is needed to send mail');
  return { ...settings, SMS_REGIONS: regionsIn(settings.SMS_REGIONS || settings.PHONE_REGION) };
}
