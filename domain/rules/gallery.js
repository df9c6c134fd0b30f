import { defineText } from '../locales/texts.js';
import { rightsOf } from '../records/members.js';

export const GALLERY_LIMIT = 50;

export const GALLERY_FULL = defineText('An apartment holds at most 50 photos. Delete one to add another.');

export const TEAM_PHOTO_LIMIT = 500;

export const TEAM_PHOTOS_FULL = defineText(
  'An apartment holds at most 500 team photos. Delete one to add another.',
);

export const TASK_PHOTO_LIMIT = 20;

export const TASK_PHOTOS_FULL = defineText('A task holds at most 20 photos. Delete one to add another.');

/** `photos` in the order of `ids`. Unlisted ones, such as another device's uploads, follow in their own order. */
export function sortByIds(photos, ids) {
  const getIndex = ({ id }) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return [...photos].sort((a, b) => getIndex(a) - getIndex(b));
}

export function moveItem(items, fromIndex, toIndex) {
  const others = items.filter((_, index) => index !== fromIndex);
  return [...others.slice(0, toIndex), items[fromIndex], ...others.slice(toIndex)];
}

/** A provider changes only their own photos, outside the gallery. A database policy enforces the same. */
export const canChangePhoto = (member, photo) =>
  rightsOf(member).host || (photo.album !== 'gallery' && photo.uploadedBy === member?.id);
