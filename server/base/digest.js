import { hash } from 'node:crypto';

/** What is stored in place of a token, or of an email, phone or address that only needs to be recognised. */
export const digestOf = (...parts) => hash('sha256', parts.join('\n'), 'base64url');
