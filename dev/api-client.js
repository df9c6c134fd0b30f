/**
 * A client for the server's API. `get`, `post`, `put`, `patch` and `delete` give the answer's body and throw at
 * a refusal; `call` gives `{ status, body, headers }` whatever happens.
 */
export function apiClient(url, accessToken) {
  async function call(method, path, body, headers) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${await accessToken()}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json(), headers: response.headers };
  }

  const expectingSuccess = (method) => async (path, data, headers) => {
    const { status, body } = await call(method, path, data, headers);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };
  const verbs = ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [
    verb,
    expectingSuccess(verb.toUpperCase()),
  ]);
  return { call, ...Object.fromEntries(verbs) };
}
