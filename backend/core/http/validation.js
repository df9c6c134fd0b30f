import { invalid } from '../refusals.js';

/** The clean form of `input`, or a refusal that names each field at fault. */
export function parse(schema, input) {
  const { data, error } = schema.safeParse(input ?? {});
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues) {
    const field = path.filter((part) => typeof part === 'string').join('.') || 'body';
    fields[field] ??= message;
  }
  throw invalid(fields);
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
