import { LIMITS } from '../../rules/limits.js';
import { connectionStatus, placeFields } from '../connections/schemas.js';
import {
  arrayOf,
  id,
  integer,
  noContent,
  nullable,
  object,
  pageOf,
  pageQuery,
  string,
  text,
} from '../http/schemas.js';
import { readStops } from './queries.js';
import { setRounds } from './rounds.js';

const config = { access: 'distributor' };

const stopSchema = object({ id: string, retailerUid: string, status: connectionStatus, ...placeFields });

const changeSchema = object(
  { id },
  { round: nullable(text('round')), stop: nullable({ ...integer, minimum: 0, maximum: LIMITS.stop }) },
);

export function roundRoutes(app, { db }) {
  app.get('/rounds', {
    config,
    schema: {
      summary: 'List your connections that are on a round',
      querystring: pageQuery(),
      response: { 200: pageOf(stopSchema) },
    },
    handler: ({ caller, query }) => readStops(db, caller.uid, query),
  });

  app.put('/rounds', {
    config,
    schema: {
      summary: 'Give shops a round and a stop, which they never see',
      body: object({ connections: arrayOf(changeSchema, { maxItems: LIMITS.stopsAtOnce }) }),
      response: { 204: noContent },
    },
    async handler({ caller, body, write }, reply) {
      await write((tx) => setRounds(tx, caller.uid, body.connections));
      return reply.code(204).send();
    },
  });
}
