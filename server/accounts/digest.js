import { createHash } from 'node:crypto';

/** What is stored in place of a token, or of an email, phone or address that only needs to be recognised. */
export const digestOf = (...parts) => createHash('sha256').update(parts.join('\n')).digest('base64url');
