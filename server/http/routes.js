import { boolean, object } from './schemas.js';

export function serviceRoutes(app, { db }) {
  const config = { access: 'public' };

  app.get('/health', {
    config,
    schema: { summary: 'Whether the database answers', response: { 200: object({ ok: boolean }) } },
    async handler() {
      await db.selectFrom('users').select('uid').limit(1).execute();
      return { ok: true };
    },
  });

  app.get('/openapi.json', { config, schema: { hide: true } }, () => app.swagger());
}
