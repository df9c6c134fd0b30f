import { defineRecord } from './define.js';
import { currency, flag, requiredText, timeOfDay, timeZone } from './fields.js';

export const workspaces = defineRecord({
  name: 'workspaces',
  fields: {
    name: requiredText(120, 'Give the workspace a name.'),
    timeZone,
    checkInTime: timeOfDay,
    checkOutTime: timeOfDay,
    currency,
    automaticPaused: flag,
  },
});
