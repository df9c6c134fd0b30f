import { LISTING_TEXTS } from '#domain/rules/listing-texts.js';
import CleaningFields from '@/components/tasks/CleaningFields';
import { defineText } from '@/locales';
import { AddressFields, ArrivalFields, CodeFields, TimeFields } from './ArrivalFields';
import { IdentityFields, NoteFields, RoomFields } from './ListingFields';

/** The parts in which an apartment is edited. Each has its `Fields`, or the `texts` that it has per language. */
export const PARTS = {
  texts: {
    title: defineText('Texts and languages'),
    icon: 'language',
    tone: 'emerald',
    texts: LISTING_TEXTS,
  },
  description: { title: defineText('Title and description'), texts: ['title', 'description'] },
  rules: { title: defineText('House rules'), texts: ['houseRules'] },
  instructions: { title: defineText('Getting in'), texts: ['accessInstructions'] },
  rooms: {
    title: defineText('Rooms and amenities'),
    icon: 'bed-outline',
    tone: 'violet',
    Fields: RoomFields,
    suggested: { bedrooms: 1, beds: 1, baths: 1 },
  },
  codes: {
    title: defineText('Door code and wifi'),
    icon: 'keypad-outline',
    tone: 'amber',
    Fields: CodeFields,
  },
  address: { title: defineText('Address'), icon: 'location-outline', tone: 'pink', Fields: AddressFields },
  times: { title: defineText('Times'), icon: 'time-outline', tone: 'cyan', Fields: TimeFields },
  notes: { title: defineText('Team notes'), icon: 'people-outline', tone: 'blue', Fields: NoteFields },
  cleaning: {
    title: defineText('Cleaner and checklist'),
    icon: 'sparkles-outline',
    tone: 'cyan',
    Fields: CleaningFields,
  },
  identity: {
    title: defineText('Name, colour, licence'),
    icon: 'pricetag-outline',
    tone: 'emerald',
    Fields: IdentityFields,
  },
  // All that messages draw on, for whoever comes from a warning about an empty placeholder.
  arrival: { title: defineText('Edit apartment'), Fields: ArrivalFields },
};
