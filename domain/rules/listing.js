import { defineText } from '../locales/texts.js';
import { LISTING_TEXTS, getListingTexts } from './listing-texts.js';

/** New apartments take these colours in turn. */
export const APARTMENT_COLOURS = [
  { hex: '#10B981', label: defineText('Green') },
  { hex: '#06B6D4', label: defineText('Turquoise') },
  { hex: '#3B82F6', label: defineText('Blue') },
  { hex: '#8B5CF6', label: defineText('Violet') },
  { hex: '#EC4899', label: defineText('Pink') },
  { hex: '#F59E0B', label: defineText('Amber') },
  { hex: '#84CC16', label: defineText('Lime') },
];

export const RECOMMENDED_PHOTO_COUNT = 5;

// Excludes the address and access details: a copy must never send a guest to the wrong apartment.
const COPIED_FIELDS = [
  ...['title', 'description', 'houseRules', 'amenities', 'capacity', 'bedrooms', 'beds', 'baths'],
  ...['timeZone', 'checkInTime', 'checkOutTime', 'accessLanguage', 'codeLeadHours', 'cleaningChecklist'],
];

/** The fields that a new apartment copies from `apartment`. */
export const copyListingFields = (apartment) =>
  Object.fromEntries(COPIED_FIELDS.map((field) => [field, apartment[field]]));

/**
 * What a listing still lacks: the `missing` essentials, and the `languages` that guests of
 * `stays` speak and some written `fields` are not in.
 */
export function findListingGaps(apartment, { photoCount, stays }) {
  const filledFields = LISTING_TEXTS.filter(
    (field) => Object.keys(getListingTexts(apartment, field)).length > 0,
  );
  const essentials = Object.entries({
    address: apartment.address,
    accessInstructions: filledFields.includes('accessInstructions'),
    wifi: apartment.wifiName || (apartment.amenities.length > 0 && !apartment.amenities.includes('wifi')),
    photos: photoCount >= RECOMMENDED_PHOTO_COUNT,
    description: filledFields.includes('description'),
    rooms: apartment.bedrooms !== null && apartment.amenities.length > 0,
    houseRules: filledFields.includes('houseRules'),
  });
  const languages = [...new Set(stays.map((stay) => stay.guestLanguage).filter(Boolean))]
    .map((language) => ({
      language,
      firstStay: stays.find((stay) => stay.guestLanguage === language),
      fields: filledFields.filter((field) => !getListingTexts(apartment, field)[language]),
    }))
    .filter(({ fields }) => fields.length > 0);
  return {
    missing: essentials.filter(([, isPresent]) => !isPresent).map(([key]) => key),
    languages,
  };
}
