// Under the app's own 10 s, so that it hears why a code was not sent.
export const ANSWER_TIMEOUT_MS = 8000;

export const KEEP_ALIVE = { keepAlive: true, timeout: 4000 };

/**
 * POSTs with the `request` of node:http or node:https, and resolves to the response, whose body is thrown away.
 * It follows no redirect, and takes a fraction of the CPU time that fetch does: a busy morning sends thousands.
 */
export const post = (request, url, { body, timeoutMs = ANSWER_TIMEOUT_MS, ...options }) =>
  new Promise((resolve, reject) => {
    const call = request(url, { method: 'POST', ...options }, (response) => resolve(response.resume()));
    const timer = setTimeout(() => call.destroy(new Error(`${url.host} did not answer`)), timeoutMs);
    call.on('error', reject).on('close', () => clearTimeout(timer));
    call.end(body);
  });
