import { defineText } from '../locales/texts.js';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_PIXELS = 120_000_000;

/** The long side of each size that an image is stored in. */
export const IMAGE_SIZES = { thumb: 480, medium: 1200, full: 2000 };

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];
export const PDF = 'application/pdf';

export const TOO_LARGE = defineText('This file is larger than 20 MB. Choose a smaller one.');

/** The size that an image is downscaled to for storing, or null when it is small enough. */
export function getDownscaledSize({ width, height }) {
  const scale = IMAGE_SIZES.full / Math.max(width, height);
  const scaleSide = (side) => Math.max(1, Math.round(side * scale));
  return scale < 1 ? { width: scaleSide(width), height: scaleSide(height) } : null;
}

const MAX_NAME_LENGTH = 120;

/** `name` without directories or unprintable characters, cut to a bounded length. */
export function sanitizeFileName(name) {
  const baseName = name
    .normalize()
    .replace(/^.*[/\\]/s, '')
    .replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, '')
    .trim();
  return [...baseName].slice(0, MAX_NAME_LENGTH).join('');
}

/** The name that a file is stored under: its sanitized name, with the extension of its stored type. */
export function getStoredFileName(name, mimeType) {
  const stem = sanitizeFileName(name).replace(/\.(jpe?g|png|hei[cf]|pdf)$/i, '');
  return `${stem || 'file'}.${mimeType === PDF ? 'pdf' : 'jpg'}`;
}
