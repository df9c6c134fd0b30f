import { request as sendRequest } from 'undici';

async function sendHttpRequest(server, { method, url, sender, params, query, body, headers }) {
  const path = url.replace(/:(\w+)/g, (_, name) => params[name]);
  const token = await sender.token();
  const isJson = body?.constructor === Object;
  const response = await sendRequest(`${server.url}${path}${query ? `?${new URLSearchParams(query)}` : ''}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  return {
    status: response.statusCode,
    headers: Object.entries(response.headers),
    text: await response.body.text(),
  };
}

/**
 * Defines a request that succeeds for the actors in `audience`, and is refused for all others.
 *
 * - `name` is the route's method and URL, and may continue with a variant: `POST /media (document)`.
 * - `build(fixture, actor)` returns `{ params, query, body, headers }`, and creates any record that the request
 *   consumes. It may add a `sender`, whose token replaces the actor's.
 * - `isPerActor` marks a request that differs between refused actors. Otherwise they all send the owner's.
 * - `restore(fixture, actor)` undoes a successful request that would break later samples.
 * - `transport(server, request)` replaces HTTP.
 */
export function defineSample(name, audience, build = () => ({}), options = {}) {
  const { isPerActor = false, restore, transport = sendHttpRequest } = options;
  const [method, url] = name.split(' ');
  const send = (fixture, actor, request) =>
    transport(fixture.server, { method, url, sender: actor, ...request });
  return { name, key: `${method} ${url}`, method, audience, isPerActor, build, send, restore };
}

/** A request whose `:id` is that of `record`. */
export const toRecord = ({ id }, body) => ({ params: { id }, body });

/** Builds a request with `body` to a record that `create(fixture)` makes for it. */
export const toNewRecord = (create, body) => async (fixture) => toRecord(await create(fixture), body);
