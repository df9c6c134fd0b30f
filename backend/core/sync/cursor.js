import { defineText } from '#domain/locales/texts.js';
import { invalid } from '../refusals.js';

const FORM = /^(\w+\.\w+)\.(\d{1,15})(?:\.(\d{1,15})\.(\d{1,5}))?$/;
const DAY_MS = 86_400_000;

/**
 * A cursor is `{ view, version, firstLoad }`. `view` names the database's generation and the member's epoch;
 * `firstLoad` holds the version and cut-off date at which a load that is still paging began.
 */
export function readCursor(text) {
  if (!text) return null;
  const [, view, version, startVersion, cutoffDay] = FORM.exec(text) ?? [];
  if (!view) throw invalid({ since: defineText('Use a cursor that this server gave, or none.') });
  const firstLoad = startVersion && {
    version: Number(startVersion),
    cutoff: new Date(cutoffDay * DAY_MS).toISOString().slice(0, 10),
  };
  return { view, version: Number(version), firstLoad };
}

export const writeCursor = ({ view, version, firstLoad }) =>
  [view, version, ...(firstLoad ? [firstLoad.version, Date.parse(firstLoad.cutoff) / DAY_MS] : [])].join('.');
