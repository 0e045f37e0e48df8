import { notFound } from '../base/refusals.js';
import { findConnection, ownedBy } from '../connections/queries.js';
import {
  connectionFields,
  connectionSchema,
  connectionStatus,
  placeFields,
  seenBy,
} from '../connections/schemas.js';
import { id, idParams, integer, nullable, object } from '../http/schemas.js';
import { orderSchema } from '../orders/fields.js';
import { activityOf, changeConnection } from './change-connection.js';
import { joinShop } from './join-shop.js';

const connectionDetailSchema = object(
  {
    ...connectionFields,
    orderCount: integer,
    lastOrder: nullable(orderSchema),
    pendingOrders: integer,
    runningStandingOrders: integer,
  },
  placeFields,
);

export function connectionWorkflowRoutes(app, { db }) {
  app.get('/connections/:id', {
    schema: {
      summary: 'Read a connection, with its order activity',
      params: idParams,
      response: { 200: connectionDetailSchema },
    },
    async handler({ caller, params }) {
      const connection = await findConnection(db, { id: params.id, ...ownedBy(caller) });
      if (!connection) throw notFound('This connection');
      return { ...seenBy(caller, connection), ...(await activityOf(db, connection)) };
    },
  });

  app.patch('/connections/:id', {
    schema: {
      summary: 'Accept, reject, withdraw or end a connection',
      params: idParams,
      body: object(
        { status: connectionStatus },
        {
          from: { ...connectionStatus, description: 'Move it only if it still has this status' },
          joins: { ...id, description: 'The listed connection that this shop is' },
        },
      ),
      response: { 200: connectionSchema },
    },
    handler: ({ caller, params, body, write }) =>
      write(async (tx) => {
        const connection = body.joins
          ? await joinShop(tx, caller, params.id, body)
          : await changeConnection(tx, caller, params.id, body);
        return seenBy(caller, connection);
      }),
  });
}
