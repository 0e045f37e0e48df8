import envPaths from 'env-paths';
import envSchema from 'env-schema';

const optionalText = { type: 'string', default: '' };

const schema = {
  type: 'object',
  properties: {
    HOST: { type: 'string', default: '127.0.0.1' },
    PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 3000 },
    DATA_DIR: { type: 'string', minLength: 1, default: envPaths('milk-orders', { suffix: '' }).data },
    DATABASE_URL: optionalText,
    PUBLIC_URL: optionalText,
    TRUST_PROXY: optionalText,
    GOOGLE_CLIENT_IDS: optionalText,
    GOOGLE_JWKS_URL: { type: 'string', default: 'https://www.googleapis.com/oauth2/v3/certs' },
    PHONE_REGION: { type: 'string', default: 'IN' },
    REQUESTS_PER_MINUTE: { type: 'integer', minimum: 1, default: 1200 },
    PUSH_RELAY_URL: optionalText,
    SMS_RELAY_URL: optionalText,
    RELAY_SECRET: optionalText,
  },
};

export const readSettings = (environment = process.env) =>
  envSchema({ schema, data: { ...environment }, env: false });
