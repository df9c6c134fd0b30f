import { defineText } from '../locales/texts.js';
import { AMENITIES } from '../rules/amenities.js';
import { defineRecord } from './define.js';
import {
  flag,
  id,
  language,
  languageMap,
  oneOf,
  orBlank,
  requiredText,
  setOf,
  text,
  timeOfDay,
  timeZone,
  wholeNumber,
} from './fields.js';
import { checklistItems } from './tasks.js';

export const apartments = defineRecord({
  name: 'apartments',
  fields: {
    name: requiredText(120, defineText('Give the apartment a name.')),
    timeZone,
    checkInTime: timeOfDay,
    checkOutTime: timeOfDay,
    address: text(500),
    addressNotes: text(2000),
    doorCode: text(100),
    codeLeadHours: wholeNumber(0, 168),
    wifiName: text(100),
    wifiPassword: text(100),
    accessInstructions: text(5000),
    accessLanguage: language,
    accessTranslations: languageMap(5000),
    title: languageMap(120),
    description: languageMap(5000),
    houseRules: languageMap(5000),
    capacity: wholeNumber(1, 100),
    bedrooms: orBlank(wholeNumber(0, 50)),
    beds: orBlank(wholeNumber(1, 100)),
    baths: orBlank(wholeNumber(0, 50)),
    amenities: setOf(oneOf(Object.keys(AMENITIES)), 100),
    licenceNumber: text(100),
    teamNotes: text(5000),
    color: text(7).regex(/^#[0-9a-f]{6}$/i, defineText('Enter a colour, like #10B981.')),
    archived: flag,
    defaultCleanerId: orBlank(id),
    cleaningChecklist: checklistItems,
  },
  required: ['name'],
  maps: ['title', 'description', 'houseRules', 'accessTranslations'],
});
