import { notFound } from '../http/errors.js';
import { date, id, idParams, object, pageOf, pageQuery, string } from '../http/schemas.js';
import { idempotencyHeaders, writeOnce } from '../idempotency/once.js';
import { activityOf } from './activity.js';
import { lookUp, lookUpInvite } from './lookup.js';
import { moveConnection, requestConnection } from './moves.js';
import { findConnection, ownedBy, readConnections } from './queries.js';
import { connectionDetailSchema, connectionSchema, connectionStatus, matchSchema } from './schemas.js';

const forShops = { access: 'retailer' };

export function connectionRoutes(app, context) {
  const { db, write } = context;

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
        search: { ...string, maxLength: 200 },
        orderedFor: date,
        notOrderedFor: date,
      }),
      response: { 200: pageOf(connectionSchema) },
    },
    handler: ({ caller, query }) => readConnections(db, caller, query),
  });

  app.get('/connections/:id', {
    schema: {
      summary: 'Read a connection, with its order activity',
      params: idParams,
      response: { 200: connectionDetailSchema },
    },
    async handler({ caller, params }) {
      const connection = await findConnection(db, { id: params.id, ...ownedBy(caller) });
      if (!connection) throw notFound('This connection');
      return { ...connection, ...(await activityOf(db, connection)) };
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

  app.patch('/connections/:id', {
    schema: {
      summary: 'Accept, reject, withdraw or end a connection',
      params: idParams,
      body: object({ status: connectionStatus }),
      response: { 200: connectionSchema },
    },
    handler: ({ caller, params, body }) => write((tx) => moveConnection(tx, caller, params.id, body.status)),
  });
}
