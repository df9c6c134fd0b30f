import { reasonByCode, refused, retry, unknown } from '../outcomes.js';

const listedReason = reasonByCode({
  service_down: [1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004],
  bad_credentials: [0, 190],
  account_problem: [3, 10, 368, 131005, 131030, 131031, 131042, 131048, 133010],
  unreachable: [130472, 130497, 131021, 131026, 131049],
  opted_out: [131050],
  window_shut: [131047],
  too_long: [132005],
  content_refused: [
    100, 131008, 131009, 131053, 131062, 132000, 132001, 132007, 132012, 132015, 132016, 132018,
  ],
});

const isMissingPermission = (code) => code >= 200 && code <= 299;

export const reasonOf = (code) => (isMissingPermission(code) ? 'account_problem' : listedReason(code));

export const describeError = (error) =>
  [error.code, error.message ?? error.title, error.error_data?.details]
    .filter((part) => part != null)
    .join(': ');

/** The code decides, not the HTTP status: rate limits come as 400. */
export function failureOf({ failure, status, json, text }) {
  if (failure) return failure;
  if (json?.error?.code == null) {
    const detail = `HTTP ${status}: ${text}`;
    if (status === 429) return retry(detail);
    if (status === 401) return refused('bad_credentials', detail);
    return status >= 300 && status < 500 ? refused('service_down', detail) : unknown(detail);
  }
  const reason = reasonOf(json.error.code);
  const detail = describeError(json.error);
  if (reason === 'service_down') return retry(detail);
  return !reason && status >= 500 ? unknown(detail) : refused(reason ?? 'content_refused', detail);
}
