import { defineRecord } from './define.js';
import { flag, languageMap, requiredText, text, timeOfDay, timeZone, wholeNumber } from './fields.js';

export const apartments = defineRecord({
  name: 'apartments',
  fields: {
    name: requiredText(120, 'Give the apartment a name.'),
    timeZone,
    checkInTime: timeOfDay,
    checkOutTime: timeOfDay,
    address: text(500),
    doorCode: text(100),
    wifiName: text(100),
    wifiPassword: text(100),
    accessInstructions: text(5000),
    description: languageMap(5000),
    capacity: wholeNumber(1, 100),
    color: text(7).regex(/^#[0-9a-f]{6}$/i, 'Enter a colour, like #10B981.'),
    archived: flag,
  },
  required: ['name'],
  maps: ['description'],
});
