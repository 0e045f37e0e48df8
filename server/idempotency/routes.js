import { noContent, object, string, uuid } from '../http/schemas.js';
import { settleKey } from './once.js';

export function idempotencyRoutes(app, { write }) {
  app.delete('/idempotency-keys/:key', {
    schema: {
      summary: 'Settle a doubtful write: 200 if it happened, else 204 and it never will',
      params: object({ key: uuid }),
      response: { 200: object({ id: string }), 204: noContent },
    },
    async handler({ caller, params }, reply) {
      const id = await write((tx) => settleKey(tx, caller.uid, params.key));
      return id ? { id } : reply.code(204).send();
    },
  });
}
