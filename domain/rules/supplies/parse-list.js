import { defineText } from '../../locales/texts.js';
import { SUPPLY_PHRASES } from '../../phrases/supplies/index.js';
import { shoppingItems } from '../../records/shopping-items.js';
import { foldText } from '../text.js';
import { findUnitId, findSupply } from './catalogue.js';

const MAX_ITEM_COUNT = 100;
const MAX_LINE_LENGTH = 1000;

const NUMBER = String.raw`[-−]?(?:\d+(?:[.,/⁄']\d+| \d{3}\b)*|[.,]\d+)(?:e[-+]\d+)?`;
const createAmountPattern = (source) => new RegExp(`^${source.replace('#', `(${NUMBER})`)}$`, 'i');

const WIDE_FORMS_AND_FRACTIONS = /[\uff01-\uff5e¼-¾⅐-⅞]/g;
const HEADING = /^(?:#+ |```)|:$/;
const TICKED = /^(?:[-*] )?(?:\[x\]|[☑☒])/i;
const RULE = /^[-–—_=*|:,;\s]+$/;
// What a chat app puts before each copied message: "[09/01, 10:12] Inês: ".
const CHAT_PREFIX = /^\[[^\]]*\d:\d\d[^\]]*\] [^:]+: /;
const EMPHASIS = /(^|\s)(\*\*?|__?)(\p{L}[^*_]*)\2/gu;
// A spreadsheet's column headings, sum row and usual titles, in the interface's languages.
const QUANTITY_HEADING = /^(?:qty|quantity|amount|cantidad|quantit[eéaà]|quantidade|menge|anzahl)$/i;
const TOTAL_LABEL = /^(?:totale?|summe)$/i;
const LIST_TITLE =
  /^(?:shopping list|lista de(?: la)? compras?|lista della spesa|liste de courses|einkaufsliste)\b[^:,]*,*$/i;
const BULLET = /^(?:[-–—](?!\d)|[*•·◦▪☐□]|\[ ?\]|\d+[.)](?=\s))\s*/;
const SEPARATOR = /[;|\t、،]|,(?!\d)|(?<!\d),/;
const AMOUNT_ONLY = createAmountPattern(String.raw`[x×]? ?#(?: ?[x×]| (\S+))?`);
const AMOUNT_FIRST = createAmountPattern(String.raw`[x×]?#(?: ?[x×])? (.+)`);
const AMOUNT_LAST = createAmountPattern(
  String.raw`(.+?)( x ?| ?[×*] ?|: ?| [-–] | \(| )#(?: ?[x×]| ([^\s)]+))?\)?`,
);
// A number before one of these says which kind, not how many: 60 W bulbs, 3 in 1 tablets, 40 x 60 towels.
const MEASURE_FIRST =
  /^[\d.,]+ (?:w|watts?|v|volts?|mm|cm|m|ml|cl|g|%|ply|up|(?:in|en|em) 1|[x×] \d+)(?: |$)/i;
const OF = /^(?:(?:of|de|di) |d['’])/i;

const NUMBER_BY_WORD = new Map(
  Object.values(SUPPLY_PHRASES).flatMap(({ numbers }) =>
    numbers.flatMap((spellings, index) => [spellings].flat().map((word) => [foldText(word), index + 1])),
  ),
);

function splitUnit(quantity, rest) {
  const [word, ...others] = rest.split(' ');
  // "Bolsas de basura" starts with a unit, and is a name all the same.
  if (others.length === 0 || !findUnitId(word) || findSupply(rest)) return { name: rest, quantity };
  return { name: others.join(' ').replace(OF, ''), quantity, unit: word };
}

/** Dictation spells out small numbers. One counts only before a known supply or unit: "three bean salad" is a name. */
function splitNumberWord(words) {
  const [firstWord, ...otherWords] = words.split(' ');
  const quantity = NUMBER_BY_WORD.get(foldText(firstWord));
  if (!quantity) return null;
  const item = splitUnit(quantity, otherWords.join(' '));
  return item.unit || findSupply(item.name) ? item : null;
}

/** One item's words as `{ name, quantity, unit }`, still unchecked. */
function splitAmount(words) {
  const alone = words.match(AMOUNT_ONLY);
  if (alone && !alone[2]) return { name: '', quantity: alone[1] };

  const first = !MEASURE_FIRST.test(words) && words.match(AMOUNT_FIRST);
  if (first) return splitUnit(first[1], first[2]);

  const [, name, mark, quantity, unit] = words.match(AMOUNT_LAST) ?? [];
  if (!name) return splitNumberWord(words) ?? { name: words };
  if (unit) return findUnitId(unit) ? { name, quantity, unit } : { name: words };
  // A bare number may belong to the name, as in "WD 40" and "towels 40 x 60".
  const isQuantity = mark === ' ' ? findSupply(name) : !(mark === ' x ' && / \d+$/.test(name));
  return isQuantity ? { name, quantity } : { name: words };
}

function isAmount(cell) {
  const [matched, , unit] = cell.match(AMOUNT_ONLY) ?? [];
  return Boolean(matched) && (!unit || Boolean(findUnitId(unit)));
}

const splitCells = (line) =>
  line
    .replace(CHAT_PREFIX, '')
    .replace(EMPHASIS, '$1$3')
    .replace(BULLET, '')
    .replace(BULLET, '')
    .split(SEPARATOR)
    .map((cell) =>
      cell
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^"(.*)"$/, '$1'),
    )
    .filter(Boolean);

const isTableRowWith = (label, cells) => cells.length > 1 && cells.some((cell) => label.test(cell));

/** A line's items. Commas separate them, but a spreadsheet cell with only an amount or a unit joins its name. */
function parseLine(line) {
  const cells = splitCells(line);
  if (isTableRowWith(QUANTITY_HEADING, cells) || isTableRowWith(TOTAL_LABEL, cells)) return [];
  const hasEmptyCell = /([,;\t])\1/.test(line);
  const items = [];
  for (const cell of cells) {
    const last = items.at(-1);
    if (isAmount(cell)) {
      const [, quantity, unit] = cell.match(AMOUNT_ONLY);
      if (last && !last.quantity) Object.assign(last, { quantity }, unit && { unit });
      else items.push(cells.length > 1 ? { name: '', quantity, ...(unit && { unit }) } : splitAmount(cell));
    } else if (last && !last.unit && findUnitId(cell) && (last.quantity || hasEmptyCell)) last.unit = cell;
    else if (last?.name === '') last.name = cell;
    else items.push(splitAmount(cell));
  }
  return items;
}

const isRecognizedItem = ({ name, quantity }) => Boolean(quantity || findSupply(name));

/** Drops the title rows above a table's column headings: those with no quantity and no catalogue name. */
function dropTableTitle(lines) {
  const headingIndex = lines.findIndex((line) => isTableRowWith(QUANTITY_HEADING, splitCells(line)));
  return lines.filter((line, index) => index > headingIndex || parseLine(line).some(isRecognizedItem));
}

/** Parses typed or pasted `text`. Returns `{ items }`, or the first `{ fault }` with the `line` that has it. */
export function parseShoppingList(text) {
  const lines = text
    .normalize()
    .replace(WIDE_FORMS_AND_FRACTIONS, (sign) => sign.normalize('NFKC'))
    .replace(/[\u200b\ufeff]/g, '')
    .split(/[\r\n\u2028]+/)
    .map((line) => line.trim())
    .filter((line) => line && ![HEADING, LIST_TITLE, TICKED, RULE].some((skipped) => skipped.test(line)));
  if (lines.some((line) => line.length > MAX_LINE_LENGTH))
    return { fault: defineText('This is too long. Put each item on a line of its own.') };
  const items = [];
  for (const line of dropTableTitle(lines)) {
    for (const item of parseLine(line)) {
      const { data, error } = shoppingItems.createSchema.safeParse({ quantity: 1, ...item });
      if (error) return { fault: error.issues[0].message, line };
      if (items.push(data) > MAX_ITEM_COUNT)
        return { fault: defineText('Add at most {{max}} items at a time.', { max: MAX_ITEM_COUNT }) };
    }
  }
  return items.length > 0 ? { items } : { fault: defineText('Say what to buy, like “6 sponges”.') };
}
