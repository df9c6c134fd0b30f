import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { Agent, request as send } from 'undici';

export const withoutFragment = (url) => url.split('#')[0];

function respond(response, { status = 200, json, headers, bytes, fault }) {
  if (bytes) response.writeHead(status, headers).end(bytes);
  else if (fault === 'lose-answer') response.destroy();
  else if (fault === 'nonsense')
    response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Back soon</h1>');
  else if (fault !== 'hang') {
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(json));
  }
}

/**
 * A vendor's API and its calls back. `answer({ method, url, headers, body })` gives `{ status, json }`, with a
 * `fault` to break the answer, and `afterwards` for the webhooks that follow it. Binary content is `bytes`, in
 * both directions.
 */
export async function startHttpService(port, answer) {
  const dispatcher = new Agent({ pipelining: 0 });
  const server = createServer(async (request, response) => {
    try {
      const { method, headers } = request;
      const url = new URL(request.url, 'http://127.0.0.1');
      const bytes = await buffer(request);
      const reply = await answer({ method, url, headers, bytes, body: bytes.toString() });
      respond(response, reply);
      reply.afterwards?.();
    } catch (error) {
      respond(response, { status: 400, json: { message: error.message } });
    }
  });
  await once(server.listen(port ?? 0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    async callBack(url, options) {
      try {
        const { statusCode, body } = await send(withoutFragment(url), { dispatcher, ...options });
        return { status: statusCode, text: await body.text() };
      } catch {
        return { status: null };
      }
    },
    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await Promise.all([closed, dispatcher.destroy()]);
    },
  };
}
