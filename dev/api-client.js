import { FormData, request } from 'undici';

/** The body of `POST /media`. */
export function formWith(fields, bytes, fileName = 'photo.jpg') {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes]), fileName);
  return form;
}

/**
 * A client for the server's API. `get`, `post`, `put`, `patch` and `delete` give the answer's body and throw at
 * a refusal; `call` gives `{ status, body, headers }` whatever happens. `upload(fields, bytes, fileName)` posts a file.
 */
export function apiClient(url, accessToken) {
  async function call(method, path, body, headers) {
    const isJson = body && !(body instanceof FormData);
    const response = await request(url + path, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${await accessToken()}` }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.statusCode, body: await response.body.json(), headers: response.headers };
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
  const upload = (...parts) => expectingSuccess('POST')('/media', formWith(...parts));
  return { call, upload, ...Object.fromEntries(verbs) };
}
