import { hash } from 'node:crypto';

const STYLE = `
  body { max-width: 40rem; margin: 0 auto; padding: 8px 16px 32px; font: 1rem/1.5 system-ui, sans-serif; color: #1A1A1A }
  h1 { font-size: 1.5rem }
  h2 { margin: 1.5rem 0 0; font-size: 1.125rem }
  .button { display: block; padding: 14px; border-radius: 12px; background: #1167F4; color: #FFF; font-weight: 600;
    text-align: center; text-decoration: none }`;

const sourceOf = (text) => `'sha256-${hash('sha256', text, 'base64')}'`;

/** Options for a route that anyone may open, which gives a fixed page. None of its parts may hold what users sent. */
export function pageRoute({ title, body, script }) {
  const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${body}</main>
${script ? `<script>${script}</script>` : ''}
</html>`;
  const policy = [
    "default-src 'none'",
    "frame-ancestors 'none'",
    `style-src ${sourceOf(STYLE)}`,
    `script-src ${script ? sourceOf(script) : "'none'"}`,
  ].join('; ');
  return {
    config: { access: 'public' },
    schema: { hide: true },
    handler: (request, reply) =>
      reply.type('text/html; charset=utf-8').header('content-security-policy', policy).send(html),
  };
}
