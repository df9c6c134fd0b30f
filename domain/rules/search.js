import { foldText } from './text.js';

export const MAX_SEARCH_LENGTH = 100;

// How much of a long message is shown ahead of the first word found.
const LEAD_IN = 14;
// A letter with its accents. Half-width katakana writes its voicing marks as letters of their own.
const CHARACTER = /.[\p{M}\uff9e\uff9f]*/gu;

export const searchWords = (search) => foldText(search).split(' ').filter(Boolean);

/** All of a message that a search looks through. A mail's quoted history is left out: it repeats other messages. */
export function searchableText({ body, hostBody, subject, content }) {
  const fileNames = content?.fileNames ?? [];
  return [body, hostBody, subject, content?.name, content?.address, ...fileNames].filter(Boolean).join('\n');
}

/** What a search knows a conversation's guest by. */
export const searchableGuest = (conversation, booking) =>
  booking?.guestName ?? [conversation.senderName, conversation.senderHandle].filter(Boolean).join(' ');

function foundPlaces(characters, words) {
  const folded = characters.map((character) => (character === ' ' ? ' ' : foldText(character)));
  const placeOf = folded.flatMap((piece, place) => Array(piece.length).fill(place));
  const line = folded.join('');
  return new Set(
    words.flatMap((word) => {
      const at = line.indexOf(word);
      return at < 0 ? [] : placeOf.slice(at, at + word.length);
    }),
  );
}

/** A text on one line, from just before the first of `words`, as pieces: `{ text, found }`. */
export function excerptOf(text, words) {
  const lines = text.split('\n');
  const firstLine = lines.findIndex((line) => words.some((word) => foldText(line).includes(word)));
  const rest = lines.slice(Math.max(0, firstLine)).join(' ');
  const characters = rest.normalize('NFC').replace(/\s+/g, ' ').match(CHARACTER) ?? [];
  const places = foundPlaces(characters, words);
  const first = places.size > 0 ? Math.min(...places) : 0;
  const earliest = Math.max(0, first - LEAD_IN);
  const space = characters.indexOf(' ', earliest);
  const start = earliest > 0 && space >= 0 && space < first ? space + 1 : earliest;

  const pieces = start > 0 ? [{ text: '…', found: false }] : [];
  for (let place = start; place < characters.length; place++) {
    const found = places.has(place);
    if (pieces.at(-1)?.found === found) pieces.at(-1).text += characters[place];
    else pieces.push({ text: characters[place], found });
  }
  return pieces;
}
