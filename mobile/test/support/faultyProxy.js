import { once } from 'node:events';
import { createServer, request } from 'node:http';

const FAULTS = {
  none: (forward, response) =>
    forward((answer) => answer.pipe(response.writeHead(answer.statusCode, answer.headers))),
  requestLost: (_forward, response) => response.destroy(),
  replyLost: (forward, response) => forward(() => response.destroy()),
  replyNeverComes: (forward) => forward((answer) => answer.resume()),
  badGateway: (_forward, response) => response.writeHead(502).end('<h1>Bad gateway</h1>'),
  badGatewayAfterSaving: (forward, response) =>
    forward(() => response.writeHead(502).end('<h1>Bad gateway</h1>')),
  wifiSignInPage: (_forward, response) => response.writeHead(200).end('{"id":"not ours"}'),
};

/** Stands between the app and a server. Set `faultFor(request)` to name what befalls each request. */
export async function startFaultyProxy(serverUrl) {
  const proxy = { faultFor: () => 'none' };
  const server = createServer(async (incoming, response) => {
    function forward(onAnswer) {
      const { method, headers } = incoming;
      const outgoing = request(serverUrl + incoming.url, { method, headers, agent: false }, (answer) => {
        answer.on('error', () => response.destroy());
        onAnswer(answer);
      });
      outgoing.on('error', () => response.destroy());
      response.on('close', () => outgoing.destroy());
      incoming.pipe(outgoing);
    }
    FAULTS[await proxy.faultFor(incoming)](forward, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}
