import { notFound } from '../http/errors.js';
import { date, id, idParams, object, pageOf, pageQuery, string } from '../http/schemas.js';
import { idempotencyHeaders, writeOnce } from '../idempotency/once.js';
import { activityOf } from './activity.js';
import { lookUp, lookUpInvite } from './lookup.js';
import { moveConnection, requestConnection } from './moves.js';
import { findConnection, ownedBy, readConnections } from './queries.js';
import { connectionDetailSchema, connectionSchema, connectionStatus, matchSchema } from './schemas.js';

const forRetailers = (schema) => ({ config: { access: 'retailer' }, schema });

export function connectionRoutes(app, context) {
  const { db, write } = context;

  app.get(
    '/lookup',
    forRetailers({
      summary: 'Find a distributor by email or phone',
      querystring: object({ key: string }),
      response: { 200: matchSchema },
    }),
    ({ caller, query }) => lookUp(context, caller, query.key),
  );

  app.get(
    '/distributors/:uid',
    forRetailers({
      summary: 'Find the distributor of an invite link',
      params: object({ uid: id }),
      response: { 200: matchSchema },
    }),
    ({ caller, params }) => lookUpInvite(context, caller, params.uid),
  );

  app.get(
    '/connections',
    {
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
    },
    ({ caller, query }) => readConnections(db, caller, query),
  );

  app.get(
    '/connections/:id',
    {
      schema: {
        summary: 'Read a connection, with its order activity',
        params: idParams,
        response: { 200: connectionDetailSchema },
      },
    },
    async ({ caller, params }) => {
      const connection = await findConnection(db, { id: params.id, ...ownedBy(caller) });
      if (!connection) throw notFound('This connection');
      return { ...connection, ...(await activityOf(db, connection)) };
    },
  );

  app.post(
    '/connections',
    forRetailers({
      summary: 'Ask a distributor for a connection',
      headers: idempotencyHeaders,
      body: object({ distributorUid: id }),
      response: { 201: connectionSchema },
    }),
    (request, reply) => {
      reply.code(201);
      return writeOnce(context, request, {
        perform: (tx) => requestConnection(tx, request.caller, request.body.distributorUid),
        replay: (tx, id) => findConnection(tx.db, { id }),
      });
    },
  );

  app.patch(
    '/connections/:id',
    {
      schema: {
        summary: 'Accept, reject, withdraw or end a connection',
        params: idParams,
        body: object({ status: connectionStatus }),
        response: { 200: connectionSchema },
      },
    },
    ({ caller, params, body }) => write((tx) => moveConnection(tx, caller, params.id, body.status)),
  );
}
