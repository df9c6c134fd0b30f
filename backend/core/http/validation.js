import * as z from 'zod';
import { createLocalizedRefusal } from '../refusals.js';

/** The first message for each invalid field. Where the schema gives none, it is zod's own in `language`. */
function getFieldErrors(schema, input, language) {
  const { error } = schema.safeParse(input, { error: z.locales[language]().localeError });
  const fields = {};
  for (const { path, message } of error.issues) {
    const field = path.filter((part) => typeof part === 'string').join('.') || 'body';
    fields[field] ??= message;
  }
  return fields;
}

/** The clean form of `input`, or a refusal that names each field at fault. */
export function parse(schema, input) {
  const { data, success } = schema.safeParse(input ?? {});
  if (success) return data;
  throw createLocalizedRefusal((language) => getFieldErrors(schema, input ?? {}, language));
}

/** Lets routes declare zod schemas for their body, query and params. */
export const zodValidator =
  ({ schema }) =>
  (input) => {
    try {
      return { value: parse(schema, input) };
    } catch (error) {
      return { error };
    }
  };
