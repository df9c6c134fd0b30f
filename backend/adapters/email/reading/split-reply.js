import { attributionStart, isCertainAttribution, opensOriginal } from './quote-headers.js';

const MAX_TEXT_LENGTH = 500_000;

const DEVICE = '(?:iPhone|iPad|Android|Galaxy|Samsung|Outlook|Yahoo Mail|Proton Mail|Mail)';
const DEVICE_FOOTER = new RegExp(
  `^(?:${[
    `(?:Sent (?:from|with)(?: my)?|Enviado d\\p{L}+(?: mi| meu)?|Envoyé (?:de|depuis)(?: mon)?|Inviato da(?:l mio)?|Verstuurd vanaf mijn|Wysłane z|Отправлено с) ${DEVICE}(?:['’]a| \\p{L}+ (?:iOS|iPhone|Android|Windows))?`,
    `Von meinem ${DEVICE} gesendet`,
    `${DEVICE}から送信|发自我的 ?${DEVICE}`,
    '(?:Get|Obtener|Obter|Obtenir|Envoyé à partir de|Gesendet von) Outlook \\p{L}+ (?:iOS|Android)',
  ].join('|')})(?: ?[<(]https:\\S+)?$`,
  'u',
);

const isQuoted = (line) => /^>(?![_.]?<)/.test(line);

/** A wrapped header can leave the ">" that closes its address at the start of a line. */
const mendWrappedAddresses = (text) =>
  text.replace(/(<\n?[^\s<>@]{1,64}@[^\s<>]{1,255})\n(>.{0,20}:)$/gm, '$1$2');

/** The stretches of lines marked with ">", as `{ start, end }`, both included. */
function quotedRuns(lines) {
  const runs = [];
  let run = null;
  lines.forEach((line, index) => {
    if (isQuoted(line)) {
      if (!run) runs.push((run = { start: index }));
      run.end = index;
    } else if (line) {
      run = null;
    }
  });
  return runs;
}

function filledLineBefore(lines, index) {
  let before = index - 1;
  while (before >= 0 && !lines[before]) before -= 1;
  return before;
}

/** Apple Mail and others put the header inside the quote. */
function holdsItsHeader(runLines) {
  const inner = runLines.map((line) => line.replace(/^[>\s]+/, '')).filter(Boolean);
  return opensOriginal(inner, 0) || [0, 1, 2].some((end) => attributionStart(inner, end) === 0);
}

/** The ">" stretches that are history, each with its header. What a guest quotes by hand stays in their text. */
function markedHistory(lines) {
  const [first, last] = [lines.findIndex(Boolean), lines.findLastIndex(Boolean)];
  const history = [];
  for (const { start, end } of quotedRuns(lines)) {
    const header = attributionStart(lines, filledLineBefore(lines, start));
    const isAtAnEdge = end > start && (start === first || end === last);
    if (header >= 0) history.push({ start: header, end });
    else if (history.length || isAtAnEdge || holdsItsHeader(lines.slice(start, end + 1))) {
      history.push({ start, end });
    }
  }
  return history;
}

/** Where a history with no ">" marks starts. Nothing says where it ends, so it runs to the last line. */
function unmarkedHistoryStart(lines) {
  for (let index = 0; index < lines.length; index += 1) {
    if (!lines[index] || isQuoted(lines[index])) continue;
    const before = filledLineBefore(lines, index);
    const header = isQuoted(lines[before]) ? -1 : attributionStart(lines, before);
    if (header >= 0 && isCertainAttribution(lines.slice(header, before + 1).join(' '))) return header;
    if (opensOriginal(lines, index)) return index;
  }
  return lines.length;
}

/** A header block can also stand above a ">" quote, and then the marks say where the history ends. */
function markHeaderBlock(lines) {
  const start = unmarkedHistoryStart(lines);
  const end = lines.findIndex((line, index) => index > start && !/^(?!>)(?:.{1,20}[:：].*)?$/.test(line));
  if (!isQuoted(lines[end])) return lines;
  return lines.map((line, index) => (index >= start && index < end ? `> ${line}` : line));
}

const joinLines = (lines) =>
  lines
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/**
 * Splits a mail's text into what is new and the history. In doubt a line stays in `body`. Answers written
 * between quoted lines are in both, so that the history shows what they answer.
 */
export function splitReply(text) {
  const written = mendWrappedAddresses(text.slice(0, MAX_TEXT_LENGTH).replace(/\r\n?/g, '\n')).split('\n');
  const lines = markHeaderBlock(
    written.map((line) =>
      line
        .replace(/\p{Cf}/gu, '')
        .replace(/\s+/g, ' ')
        .trim(),
    ),
  );

  const unmarkedStart = unmarkedHistoryStart(lines);
  const isNew = lines.map((_, index) => index < unmarkedStart);
  for (const { start, end } of markedHistory(lines.slice(0, unmarkedStart)))
    isNew.fill(false, start, end + 1);
  const history = isNew.includes(false)
    ? written.slice(isNew.indexOf(false), isNew.lastIndexOf(false) + 1)
    : [];

  const lastNew = lines.findLastIndex((line, index) => line && isNew[index]);
  if (DEVICE_FOOTER.test(lines[lastNew])) isNew[lastNew] = false;
  const body = joinLines(written.filter((_, index) => isNew[index]));

  // With nothing above an unmarked history, the guest's words are somewhere in it.
  if (!body && unmarkedStart < lines.length) return { body: joinLines(written), quoted: '' };
  return { body, quoted: joinLines(history) };
}
