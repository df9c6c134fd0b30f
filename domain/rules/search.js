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

function findMatchIndexes(characters, words) {
  const folded = characters.map((character) => (character === ' ' ? ' ' : foldText(character)));
  const characterIndexes = folded.flatMap((piece, index) => Array(piece.length).fill(index));
  const line = folded.join('');
  return new Set(
    words.flatMap((word) => {
      const at = line.indexOf(word);
      return at < 0 ? [] : characterIndexes.slice(at, at + word.length);
    }),
  );
}

/** A text on one line, from just before the first of `words`, as pieces: `{ text, found }`. */
export function excerptOf(text, words) {
  const lines = text.split('\n');
  const firstLine = lines.findIndex((line) => words.some((word) => foldText(line).includes(word)));
  const rest = lines.slice(Math.max(0, firstLine)).join(' ');
  const characters = rest.normalize('NFC').replace(/\s+/g, ' ').match(CHARACTER) ?? [];
  const matchIndexes = findMatchIndexes(characters, words);
  const first = matchIndexes.size > 0 ? Math.min(...matchIndexes) : 0;
  const earliest = Math.max(0, first - LEAD_IN);
  const space = characters.indexOf(' ', earliest);
  const start = earliest > 0 && space >= 0 && space < first ? space + 1 : earliest;

  const pieces = start > 0 ? [{ text: '…', found: false }] : [];
  for (let index = start; index < characters.length; index++) {
    const found = matchIndexes.has(index);
    if (pieces.at(-1)?.found === found) pieces.at(-1).text += characters[index];
    else pieces.push({ text: characters[index], found });
  }
  return pieces;
}
