import { checkDatabase } from '../db/health.js';
import { boolean, object } from './schemas.js';

export function serviceRoutes(app, { db }) {
  const config = { access: 'public' };

  app.get('/health', {
    config,
    schema: { summary: 'Whether the database answers', response: { 200: object({ ok: boolean }) } },
    async handler() {
      await checkDatabase(db);
      return { ok: true };
    },
  });

  app.get('/openapi.json', { config, schema: { hide: true } }, () => app.swagger());
}
