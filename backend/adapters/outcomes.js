const MAX_DETAIL_LENGTH = 1000;

export const shortDetail = (detail) =>
  String(detail)
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .slice(0, MAX_DETAIL_LENGTH)
    .toWellFormed();

const failure = (outcome) => (reason, detail) => ({ outcome, reason, detail: shortDetail(detail) });

/** Final: the same message would be refused again. */
export const refused = failure('refused');

/** Certainly not sent, so safe to repeat. */
export const retry = (detail) => failure('retry')('service_down', detail);

/** It may have gone, so a repeat could reach the guest twice. */
export const unknown = (detail) => failure('unknown')('no_answer', detail);

/** Plain JSON that any store takes: no undefined fields, NUL characters or halves of surrogate pairs. */
export const plain = (value) =>
  JSON.parse(JSON.stringify(value), (_, field) =>
    typeof field === 'string' ? field.replaceAll('\0', '').toWellFormed() : field,
  );

export const accepted = (fields) => plain({ outcome: 'accepted', ...fields });

export const failedCheck = (field, message) => ({ ok: false, field, message });

/** Turns `{ reason: [code, …] }` into a look-up. Some gateways write their codes as strings. */
export const reasonByCode = (table) => (code) =>
  Object.keys(table).find((reason) => table[reason].includes(Number.parseInt(code, 10)));

/** Another tool on the same account may label its messages too. Ours are UUIDs. */
export const ourReference = (label) =>
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(label) ? label : undefined;
