import rateLimit from '@fastify/rate-limit';

/** The address that limits count a request under. One IPv6 subscriber holds a whole /64, so that is one address. */
export const addressOf = (request) => rateLimit.normalizeIP(request.ip ?? '');
