import * as z from 'zod';

/**
 * Describes a synced record type once, for the server's routes and feed and the app's forms, cache and outbox.
 *
 * - `name`: its key in the feed. The path (`stock-items`) and table (`stock_items`) follow from it.
 * - `fields`: a schema for each field that people write. `required` ones are needed to create a record, and
 *   `fixed` ones can't be edited afterwards. Schemas carry no defaults, or every edit would write them.
 * - `defaults`: what a new record holds where nothing was given.
 * - `maps`: fields that merge per key.
 * - `derive(record, edit)`: fields that follow from the others.
 * - `check(record)`: rules across fields; gives `{ field: message }` for what is wrong.
 * - `queues`: whether writes wait in the device's outbox, and so work offline.
 * - `event`: its socket event; `eventBy` names another for some values of one field.
 */
export function defineRecord({ name, fields = {}, required = [], fixed = [], ...options }) {
  const words = name.split(/(?=[A-Z])/).map((word) => word.toLowerCase());
  const only = (names) => Object.fromEntries(names.map((field) => [field, true]));
  const optional = Object.keys(fields).filter((field) => !required.includes(field));
  return {
    name,
    path: words.join('-'),
    table: words.join('_'),
    createSchema: z.object(fields).partial(only(optional)),
    editSchema: z.object(fields).omit(only(fixed)).partial(),
    defaults: {},
    maps: [],
    derive: () => undefined,
    check: () => undefined,
    queues: false,
    event: 'record.changed',
    ...options,
  };
}
