import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { LIMITS } from '../rules/limits.js';
import { accountRoutes } from './accounts/routes.js';
import { callerWith } from './accounts/sessions.js';
import { notFound, rateLimited } from './base/refusals.js';
import { calendarRoutes } from './calendar/routes.js';
import { connectionRoutes } from './connections/routes.js';
import { shopRoutes } from './connections/shop-routes.js';
import { dashboardRoutes } from './dashboard/routes.js';
import { eventRoutes } from './events/routes.js';
import { holidayRoutes } from './holidays/routes.js';
import { enforceAccess, identifyCallers } from './http/access.js';
import { addressOf } from './http/address.js';
import { closeGracefully } from './http/closing.js';
import { collectDocs } from './http/docs.js';
import { answerBrokenHttp, answerError } from './http/errors.js';
import { serviceRoutes } from './http/routes.js';
import { acceptJson, compileValidator, describeInvalid, screenInput } from './http/validation.js';
import { PACKAGED_WEB_DIR, webAppRoutes } from './http/web-app.js';
import { honourKeys } from './idempotency/answers.js';
import { idempotencyRoutes } from './idempotency/routes.js';
import { itemRoutes } from './items/routes.js';
import { orderRoutes } from './orders/routes.js';
import { supplyRoutes } from './orders/supply-routes.js';
import { pushRoutes } from './push/routes.js';
import { reminderRoutes } from './reminders/routes.js';
import { roundRoutes } from './rounds/routes.js';
import { standingOrderRoutes } from './standing-orders/routes.js';
import { statementRoutes } from './statements/routes.js';
import { accountWorkflowRoutes } from './workflows/account-routes.js';
import { calendarWorkflowRoutes } from './workflows/calendar-routes.js';
import { connectionWorkflowRoutes } from './workflows/connection-routes.js';
import { itemWorkflowRoutes } from './workflows/item-routes.js';
import { orderWorkflowRoutes } from './workflows/order-routes.js';

const ROUTES = [
  serviceRoutes,
  accountRoutes,
  connectionRoutes,
  shopRoutes,
  roundRoutes,
  itemRoutes,
  calendarRoutes,
  orderRoutes,
  supplyRoutes,
  idempotencyRoutes,
  standingOrderRoutes,
  holidayRoutes,
  reminderRoutes,
  dashboardRoutes,
  statementRoutes,
  eventRoutes,
  pushRoutes,
  accountWorkflowRoutes,
  calendarWorkflowRoutes,
  connectionWorkflowRoutes,
  itemWorkflowRoutes,
  orderWorkflowRoutes,
];

const RATE_HEADERS_OFF = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/** Builds the HTTP app over an open context, without listening. */
export async function buildApp(context, { webDir = PACKAGED_WEB_DIR } = {}) {
  const { settings, clock, log } = context;
  const app = Fastify({
    loggerInstance: log,
    // An address can hold a looked-up email or phone number.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 60_000,
    trustProxy: settings.TRUST_PROXY || false,
    schemaErrorFormatter: describeInvalid,
    clientErrorHandler: answerBrokenHttp,
    frameworkErrors: answerError,
    forceCloseConnections: true,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound('This address')));
  acceptJson(app);
  closeGracefully(app, context);

  honourKeys(app, context);
  await collectDocs(app, context);
  await app.register(compress, { globalDecompression: false, threshold: 2048, encodings: ['br', 'gzip'] });
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      'x-server-time': clock.now(),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    done();
  });
  await app.register(cors, { methods: '*', exposedHeaders: 'x-server-time, retry-after', maxAge: 7200 });
  identifyCallers(app, (token) => callerWith(context, token));
  await app.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    cache: 50_000,
    addHeadersOnExceeding: RATE_HEADERS_OFF,
    keyGenerator: (request) => request.caller?.uid ?? addressOf(request),
    errorResponseBuilder: (request, { ttl }) => rateLimited('Too many requests. Please wait a minute', ttl),
  });
  app.addHook('preParsing', enforceAccess);
  app.addHook('preValidation', screenInput);

  for (const routes of ROUTES) await app.register(async (scope) => routes(scope, context));
  await app.register(webAppRoutes, { settings, webDir });
  return app;
}
