import { reasonByCode, refused, retry, unknown } from '../outcomes.js';

export const reasonOf = reasonByCode({
  bad_credentials: [20003],
  account_problem: [20404, 21212, 21408, 21606, 21608, 30002, 30034],
  bad_address: [21211, 30005],
  unreachable: [21612, 21614, 21635, 30003, 30004, 30006, 30008],
  opted_out: [21610],
  too_long: [21617, 30019],
  content_refused: [21602, 30007],
  service_down: [30001],
});

const REASON_BY_STATUS = { 400: 'content_refused', 401: 'bad_credentials', 422: 'content_refused' };

export function failureOf({ failure, ok, status, json, text }) {
  if (failure) return failure;
  const detail = json?.message ? `${json.code ?? status}: ${json.message}` : `HTTP ${status}: ${text}`;
  if (status === 429) return retry(detail);
  if (ok || status >= 500) return unknown(detail);
  return refused(reasonOf(json?.code) ?? REASON_BY_STATUS[status] ?? 'account_problem', detail);
}
