import { isolatedIn, isRightToLeft } from './text.js';

const HAS_LETTER = /\p{L}/u;
// Digits inside a link, an address or a password are not a number, and marks there would break it.
const WORD_OR_NUMBER = /([!-~]{0,200}[a-z][!-~]*)|[+#*]?\d+(?:[ :.,/-]\d+)*(?![a-z\d])[#*]?/gi;
const CAN_BE_REORDERED = /[ +#*-]/;

// Plain digits read rightly by themselves. Groups swap places, and a sign jumps to the other end.
const keepNumbersIntact = (passage) =>
  passage.replace(WORD_OR_NUMBER, (number, word, at) => {
    const isMarked = passage.lastIndexOf('\u2066', at) > passage.lastIndexOf('\u2069', at);
    return !word && !isMarked && CAN_BE_REORDERED.test(number) ? isolatedIn(passage, number) : number;
  });

/** A message as it is drawn: cut where its lines change direction, with numbers intact in right-to-left ones. */
export function passagesOf(text) {
  const passages = [];
  for (const line of text.split('\n')) {
    const last = passages.at(-1);
    const fromRight = HAS_LETTER.test(line) ? isRightToLeft(line) : last?.fromRight;
    if (last && (last.fromRight ?? fromRight) === fromRight)
      Object.assign(last, { fromRight }).lines.push(line);
    else passages.push({ fromRight, lines: [line] });
  }
  return passages.map(({ fromRight, lines }) =>
    fromRight ? keepNumbersIntact(lines.join('\n')) : lines.join('\n'),
  );
}

/** The same words, with the invisible marks that keep a typed code in order on the guest's phone too. */
export const withNumbersIntact = (text) => passagesOf(text).join('\n');
