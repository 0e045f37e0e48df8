import { answerClaimOf } from '../idempotency/answers.js';

/** The Proof in a request whose body has a `code` that was sent to `to`. */
export function proofIn(request, to) {
  const claim = answerClaimOf(request);
  const requestId = claim ? [claim.uid, claim.key, claim.fingerprint].join(' ') : undefined;
  return { to, code: request.body.code, requestId };
}
