// How Google's answer comes back. It passes an address that any app on the phone can claim, so each attempt has
// a secret verifier, whose digest Google signs into the token as its nonce. The server wants both.

/** The server's page, to which Google sends a phone. */
export const RETURN_PATH = '/auth/google/return';

/** Where that page passes the answer on. */
export const APP_RETURN_URL = 'milkorders://google';

/** A nonce that starts so goes on with the hex SHA-256 of a verifier. */
export const BOUND_NONCE = 'sha256.';
