import axios from 'axios';
import { currentLanguage, defineText } from '@/locales';

const TIMEOUT_MS = 20_000;

/** A call that failed. `status` is 0 when our server gave no answer; `fields` says what is wrong with each. */
export class ApiError extends Error {
  constructor({
    status = 0,
    code = 'unreachable',
    message = defineText('Can’t reach Innlet. Check your connection.'),
    fields,
  } = {}) {
    super(message);
    Object.assign(this, { status, code, fields });
  }

  /** Whether the same call would be turned down again. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && ![408, 429].includes(this.status);
  }
}

/** Gives `send(axiosConfig)`, which resolves to the answer's body. It never retries. */
export function createHttp({ apiUrl, httpAdapter }) {
  const client = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS, adapter: httpAdapter });
  return async (request) => {
    const headers = { ...request.headers, 'Accept-Language': currentLanguage() };
    try {
      const { data } = await client.request({ ...request, headers });
      if (typeof data === 'object') return data;
    } catch ({ response }) {
      if (response?.data?.code) throw new ApiError({ ...response.data, status: response.status });
    }
    // No answer, or one from a proxy or a hotel's wifi page.
    throw new ApiError();
  };
}
