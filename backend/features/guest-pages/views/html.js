import { icons } from '@iconify-json/ion';
import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value == null || value === false ? '' : escapeHtml(value);
}

/** A template in which every value is escaped, unless it is itself made by `html`. */
export const html = (parts, ...values) =>
  new Markup(String.raw({ raw: parts }, ...values.map(serializeValue)));

/** For the server's own files only. */
export const markTrusted = (text) => new Markup(text);

/** The outline of an Ionicon, as in the app. */
export const renderIcon = (name) =>
  html`<svg class="icon" viewBox="0 0 512 512" aria-hidden="true">
    ${markTrusted(icons.icons[`${name}-outline`].body)}
  </svg>`;
