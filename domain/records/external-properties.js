import * as z from 'zod';
import { defineText } from '../locales/texts.js';
import { KEYWORD_TARGETS } from '../rules/channel-manager.js';
import { defineRecord } from './define.js';
import { id } from './fields.js';

/** A property in the channel manager's account, with the state of its import. Only the server writes it. */
export const externalProperties = defineRecord({ name: 'externalProperties' });

const target = z.union(
  [z.enum(KEYWORD_TARGETS), id],
  defineText('Choose an apartment, or one of: new, skip, ignore.'),
);

export const IMPORT_SCHEMA = z.strictObject({
  mapping: z
    .record(z.string(), target, defineText('Give each property’s apartment under its id.'))
    .optional(),
});
