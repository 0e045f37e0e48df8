import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { object, string } from './schemas.js';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

const refusal = {
  description: 'A refusal, with a message fit to show',
  ...object({ error: { ...object({ code: string, message: string }), additionalProperties: true } }),
};

const AUDIENCES = {
  public: 'Needs no sign-in.',
  'signed-in': 'For anyone signed in, with or without a profile.',
  retailer: 'For retailers.',
  distributor: 'For distributors.',
};

function describeRoute({ schema = {}, url, route: { config } }) {
  const described = {
    description: AUDIENCES[config?.access] ?? 'For retailers and distributors.',
    tags: [url.split('/')[1]],
    ...schema,
    response: { ...schema.response, default: refusal },
    security: config?.access === 'public' ? [] : [{ bearer: [] }],
  };
  return { url, schema: described };
}

/** Must come before the routes, whose schemas it collects. */
export const collectDocs = (app, { settings }) =>
  app.register(swagger, {
    transform: describeRoute,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Milk Orders', version },
      servers: [{ url: settings.PUBLIC_URL || '/' }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
