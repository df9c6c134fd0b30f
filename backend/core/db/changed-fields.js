import { isDeepStrictEqual } from 'node:util';

/** Whether a reaction's change is an edit, rather than a create or a delete, of at least one of `fields`. */
export const changesFields = ({ before, after }, ...fields) =>
  Boolean(before && after) && fields.some((field) => !isDeepStrictEqual(before[field], after[field]));
