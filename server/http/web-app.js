import { existsSync, statSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { Refusal, notFound } from '../base/refusals.js';

export const PACKAGED_WEB_DIR = fileURLToPath(new URL('../../web', import.meta.url));

// Files here have their content's hash in their names.
const HASHED = /^(assets|_expo)\//;

const NOT_BUILT = 'The web app is not built here. In a checkout, "npm start" builds it';

function holdsFile(root, path) {
  const file = join(root, path);
  return file.startsWith(root + sep) && existsSync(file) && statSync(file).isFile();
}

export const isWebAppBuilt = (webDir) => holdsFile(webDir, 'index.html');

const protections = (https) => ({
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      // These two would break plain HTTP on a local network.
      upgradeInsecureRequests: https ? [] : null,
    },
  },
  strictTransportSecurity: https,
  // Google's pop-up comes back to this same page, and under any such policy it would lose its opener on the way.
  // Excepting that one address would guard nothing, since the whole app runs there too.
  crossOriginOpenerPolicy: false,
});

/** Serves the exported web app under /app/. Any address there that is not a file is one of its screens. */
export async function webAppRoutes(app, { settings, webDir }) {
  const root = resolve(webDir);
  const route = { config: { access: 'public', rateLimit: false }, schema: { hide: true } };
  await app.register(helmet, protections(settings.PUBLIC_URL.startsWith('https:')));
  // These validators come from a file's size and time, which two releases' pages and workers can share.
  const validators = { etag: false, lastModified: false };
  await app.register(fastifyStatic, {
    serve: false,
    cacheControl: false,
    preCompressed: true,
    ...validators,
  });

  for (const path of ['/', '/app']) app.get(path, route, (request, reply) => reply.redirect('/app/'));

  app.get('/app/*', route, (request, reply) => {
    if (!isWebAppBuilt(root)) throw new Refusal(404, 'not_found', NOT_BUILT);
    const path = request.params['*'];
    const found = holdsFile(root, path);
    const hashed = HASHED.test(path);
    if (hashed && !found) throw notFound('This file');
    reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    reply.header('vary', 'accept-encoding');
    return reply.sendFile(found ? path : 'index.html', root);
  });
}
