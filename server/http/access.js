import { callerWith } from '../accounts/sessions.js';
import { forbidden, unauthorized } from './errors.js';

/** Who sent this Authorization header, or null. */
export async function identify(context, authorization = '') {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  return token ? callerWith(context, token) : null;
}

export const identifyCaller = (context) => async (request) => {
  request.caller = await identify(context, request.headers.authorization);
};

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
