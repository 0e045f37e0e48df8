import { forbidden, unauthorized } from '../base/refusals.js';

/**
 * Who sent a request. It has no role before Role setup.
 * @typedef {{ uid: string, role: ?string, sessionId: string }} Caller
 */

/**
 * Sets `request.caller` from the bearer token, to what `findCaller(token)` gives or to null.
 * `app.identify(request)` asks again, for a request that stays open.
 */
export function identifyCallers(app, findCaller) {
  async function identify({ headers }) {
    const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
    return token ? findCaller(token) : null;
  }
  app.decorate('identify', identify);
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    request.caller = await identify(request);
  });
}

/**
 * Holds a route to its `config.access`: "public", "signed-in" (a profile is not needed yet),
 * "retailer" or "distributor". A route that names none is for anyone with a profile.
 */
export async function enforceAccess({ caller, routeOptions, is404 }) {
  const { access } = routeOptions.config;
  if (is404 || access === 'public') return;
  if (!caller) throw unauthorized();
  if (access === 'signed-in') return;
  if (!caller.role) throw forbidden('Set up your business first');
  if (access && access !== caller.role) throw forbidden(`Only a ${access} can do this`);
}
