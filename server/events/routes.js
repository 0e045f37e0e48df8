import { unavailable } from '../base/refusals.js';
import { string } from '../http/schemas.js';
import { limitStreams } from './open-streams.js';
import { openStream } from './stream.js';

export function eventRoutes(app, context) {
  const admit = limitStreams();

  app.get('/events', {
    exposeHeadRoute: false,
    schema: {
      summary: 'Follow what happens to your orders, connections, items and standing orders',
      response: {
        200: { description: 'Server-sent events', content: { 'text/event-stream': { schema: string } } },
      },
    },
    async handler(request, reply) {
      const { caller } = request;
      if (!context.events.complete) throw unavailable();
      reply.hijack();
      // A caller who has already left would never be seen to close.
      if (reply.raw.destroyed) return;
      admit(caller.uid, reply.raw);
      openStream(context, {
        uid: caller.uid,
        isSignedIn: async () => (await app.identify(request)) !== null,
        response: reply.raw,
        headers: reply.getHeaders(),
      });
    },
  });
}
