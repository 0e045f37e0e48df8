import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { LIMITS } from '../rules/limits.js';
import { accountRoutes } from './accounts/routes.js';
import { connectionRoutes } from './connections/routes.js';
import { enforceAccess, identifyCaller } from './http/access.js';
import { answerError, notFound, rateLimited } from './http/errors.js';
import { compileValidator, describeInvalid, screenInput } from './http/validation.js';
import { pushRoutes } from './push/routes.js';
import { standingOrderRoutes } from './standing-orders/routes.js';

const SUBJECTS = [accountRoutes, connectionRoutes, pushRoutes, standingOrderRoutes];

/** Builds the HTTP app over an open context, without listening. */
export async function buildApp(context) {
  const { settings, clock, log } = context;
  const app = Fastify({
    loggerInstance: log,
    disableRequestLogging: true,
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: settings.TRUST_PROXY || false,
    schemaErrorFormatter: describeInvalid,
    forceCloseConnections: true,
  });
  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound('This address')));
  app.decorateRequest('caller', null);

  await app.register(cors, { methods: '*', exposedHeaders: ['x-server-time', 'retry-after'] });
  app.addHook('onRequest', async (request, reply) => void reply.header('x-server-time', clock.now()));
  app.addHook('onRequest', identifyCaller(context));
  await app.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    keyGenerator: (request) => request.caller?.uid ?? request.ip,
    errorResponseBuilder: (request, { ttl }) => rateLimited('Too many requests. Please wait a minute', ttl),
  });
  app.addHook('preParsing', enforceAccess);
  app.addHook('preValidation', screenInput);

  app.get('/health', { config: { access: 'public' } }, () => ({ ok: true }));
  for (const routes of SUBJECTS) await app.register(async (scope) => routes(scope, context));
  return app;
}
