import { LIMITS } from '../../rules/limits.js';
import { arrayOf, boolean, date, id, object, pageOf, pageQuery, string } from '../http/schemas.js';
import { idempotencyHeaders, writeOnce } from '../idempotency/once.js';
import { withJoins, withListedMatches } from './listed-shops.js';
import { lookUp, lookUpInvite } from './lookup.js';
import { acceptRequests, requestConnection } from './moves.js';
import { findConnection, readConnections } from './queries.js';
import { connectionSchema, connectionStatus, matchSchema, seenBy } from './schemas.js';

const forShops = { access: 'retailer' };

export function connectionRoutes(app, context) {
  const { db } = context;

  app.get('/lookup', {
    config: forShops,
    schema: {
      summary: 'Find a distributor by email or phone',
      querystring: object({ key: string }),
      response: { 200: matchSchema },
    },
    handler: ({ caller, query }) => lookUp(context, caller, query.key),
  });

  app.get('/distributors/:uid', {
    config: forShops,
    schema: {
      summary: 'Find the distributor of an invite link',
      params: object({ uid: id }),
      response: { 200: matchSchema },
    },
    handler: ({ caller, params }) => lookUpInvite(context, caller, params.uid),
  });

  app.get('/connections', {
    schema: {
      summary: 'List your connections',
      querystring: pageQuery({
        status: connectionStatus,
        listed: boolean,
        search: { ...string, maxLength: 200 },
        orderedFor: date,
        notOrderedFor: date,
      }),
      response: { 200: pageOf(connectionSchema) },
    },
    async handler({ caller, query }) {
      const { data, next } = await readConnections(db, caller, query);
      const rows =
        caller.role === 'distributor'
          ? await withJoins(db, caller.uid, await withListedMatches(db, caller.uid, data))
          : data;
      return { data: rows.map((row) => seenBy(caller, row)), next };
    },
  });

  app.post('/connections', {
    config: forShops,
    schema: {
      summary: 'Ask a distributor for a connection',
      headers: idempotencyHeaders,
      body: object({ distributorUid: id }),
      response: { 201: connectionSchema },
    },
    handler(request, reply) {
      reply.code(201);
      return writeOnce(context, request, {
        perform: (tx) => requestConnection(tx, request.caller, request.body.distributorUid),
        replay: (tx, id) => findConnection(tx.db, { id }),
      });
    },
  });

  app.post('/connections/accept', {
    config: { access: 'distributor' },
    schema: {
      summary: 'Accept many requests, except those that may be a listed shop',
      body: object({ ids: arrayOf(id, { minItems: 1, maxItems: LIMITS.requestsAtOnce }) }),
      response: {
        200: object({ accepted: arrayOf(string), skipped: arrayOf(object({ id: string, code: string })) }),
      },
    },
    handler: ({ caller, body, write }) => write((tx) => acceptRequests(tx, caller, body.ids)),
  });
}
