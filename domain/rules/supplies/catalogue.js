import { SUPPLY_ICONS, SUPPLY_PHRASES } from '../../phrases/supplies/index.js';
import { foldText } from '../text.js';

export const CATEGORIES = [...Object.keys(SUPPLY_ICONS), 'other'];

const MAX_REMEMBERED = 20_000;

const LANGUAGES = Object.values(SUPPLY_PHRASES);
const phrasesIn = (language) => SUPPLY_PHRASES[language] ?? SUPPLY_PHRASES.en;

/** A name without its case, accents, spaces, hyphens and plural s. */
const spellingOf = (name) =>
  foldText(name)
    .replace(/([a-z]{3})s\b/g, '$1')
    .replace(/[ -]/g, '');

export const CATALOGUE = Object.entries(SUPPLY_ICONS).flatMap(([category, icons]) =>
  Object.entries(icons).map(([id, icon]) => ({
    id,
    category,
    icon,
    names: LANGUAGES.flatMap(({ names }) => names[id]),
  })),
);

const SUPPLIES = new Map(
  CATALOGUE.flatMap((supply) => supply.names.map((name) => [spellingOf(name), supply])),
);

const UNITS = new Map(
  LANGUAGES.flatMap(({ units }) =>
    Object.entries(units).flatMap(([id, words]) => words.map((word) => [foldText(word), id])),
  ),
);

// Every tick regroups the whole list, and folding its names would be most of that work.
const readings = new Map();

function read(name) {
  if (!readings.has(name)) {
    if (readings.size >= MAX_REMEMBERED) readings.clear();
    const spelling = spellingOf(name);
    const supply = SUPPLIES.get(spelling);
    readings.set(name, {
      supply,
      folded: foldText(name),
      key: supply ? spellingOf(supply.names[0]) : spelling,
    });
  }
  return readings.get(name);
}

/** The catalogue's supply of that name, in any of its languages. */
export const supplyNamed = (name) => read(name).supply;

/** The same for all names of one thing. */
export const nameKey = (name) => read(name).key;

export const sortKey = (name) => read(name).folded;

const catalogueName = (id, language) => [phrasesIn(language).names[id]].flat()[0];

/** A catalogue supply's name in the reader's language. Any other stays as it was typed. */
export function nameIn(language, name) {
  const supply = supplyNamed(name);
  return supply ? catalogueName(supply.id, language) : name;
}

export const categoryOf = ({ name, category }) => category ?? supplyNamed(name)?.category ?? 'other';

export const knownUnit = (word) => UNITS.get(foldText(word).replace(/\.$/, ''));

export const unitKey = (unit) => unit && (knownUnit(unit) ?? spellingOf(unit));

export const unitIn = (language, unit, quantity) =>
  phrasesIn(language).units[knownUnit(unit)]?.[quantity === 1 ? 0 : 1] ?? unit;

/** Whether two items' quantities can be added up: boxes and rolls of one thing can't. */
export const isSameSupply = (a, b) =>
  nameKey(a.name) === nameKey(b.name) && (!a.unit || !b.unit || unitKey(a.unit) === unitKey(b.unit));

const STANDARD_KIT = [
  ['toiletPaper', 4, 'roll'],
  ['handSoap', 2, 'bottle'],
  ['shampoo', 1, 'bottle'],
  ['showerGel', 1, 'bottle'],
  ['washingUpLiquid', 1, 'bottle'],
  ['dishwasherTablets', 10],
  ['sponges', 2],
  ['kitchenRoll', 2, 'roll'],
  ['binBags', 1, 'roll'],
  ['coffeeCapsules', 10],
  ['teaBags', 10],
  ['allPurposeCleaner', 1, 'bottle'],
  ['laundryPods', 5],
  ['bathTowels', 4],
  ['lightBulbs', 2],
];

/** What most apartments keep, as a start for a new one's stock. */
export const standardKit = (language) =>
  STANDARD_KIT.map(([id, minimum, unit = '']) => ({
    name: catalogueName(id, language),
    unit: unitIn(language, unit),
    minimum,
  }));
