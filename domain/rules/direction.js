import { isolatedIn, isRightToLeft } from './text.js';

const HAS_LETTER = /\p{L}/u;
const NUMBER = /[+#*]?\d+(?:[ -]\d+)*[#*]?/g;

// Plain digits read rightly by themselves. Groups swap places, and a sign jumps to the other end.
const keepNumbersIntact = (passage) =>
  passage.replace(NUMBER, (number, at) => {
    const neighbours = `${passage[at - 1] ?? ''}${passage[at + number.length] ?? ''}`;
    const standsAlone = !/[a-z\u2066-]/i.test(neighbours);
    return standsAlone && /\D/.test(number) ? isolatedIn(passage, number) : number;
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
