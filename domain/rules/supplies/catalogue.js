import { SUPPLY_ICONS, SUPPLY_PHRASES } from '../../phrases/supplies/index.js';
import { foldText } from '../text.js';

export const CATEGORIES = [...Object.keys(SUPPLY_ICONS), 'other'];

const MAX_CACHE_SIZE = 20_000;

const LANGUAGES = Object.values(SUPPLY_PHRASES);
const getPhrases = (language) => SUPPLY_PHRASES[language] ?? SUPPLY_PHRASES.en;

/** A name without its case, accents, spaces, hyphens and plural s. */
const normalizeName = (name) =>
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

const SUPPLY_BY_NAME = new Map(
  CATALOGUE.flatMap((supply) => supply.names.map((name) => [normalizeName(name), supply])),
);

const UNIT_ID_BY_WORD = new Map(
  LANGUAGES.flatMap(({ units }) =>
    Object.entries(units).flatMap(([id, words]) => words.map((word) => [foldText(word), id])),
  ),
);

// Every tick regroups the whole list, and folding its names would be most of that work.
const parsedNames = new Map();

function parseName(name) {
  if (!parsedNames.has(name)) {
    if (parsedNames.size >= MAX_CACHE_SIZE) parsedNames.clear();
    const normalizedName = normalizeName(name);
    const supply = SUPPLY_BY_NAME.get(normalizedName);
    parsedNames.set(name, {
      supply,
      folded: foldText(name),
      key: supply ? normalizeName(supply.names[0]) : normalizedName,
    });
  }
  return parsedNames.get(name);
}

/** The catalogue's supply of that name, in any of its languages. */
export const findSupply = (name) => parseName(name).supply;

/** A key that all names of one supply share. */
export const getNameKey = (name) => parseName(name).key;

export const getSortKey = (name) => parseName(name).folded;

const getCatalogueName = (id, language) => [getPhrases(language).names[id]].flat()[0];

/** A catalogue supply's name in the reader's language. Any other stays as it was typed. */
export function translateSupplyName(language, name) {
  const supply = findSupply(name);
  return supply ? getCatalogueName(supply.id, language) : name;
}

export const getCategory = ({ name, category }) => category ?? findSupply(name)?.category ?? 'other';

export const findUnitId = (word) => UNIT_ID_BY_WORD.get(foldText(word).replace(/\.$/, ''));

export const getUnitKey = (unit) => unit && (findUnitId(unit) ?? normalizeName(unit));

export const translateUnit = (language, unit, quantity) =>
  getPhrases(language).units[findUnitId(unit)]?.[quantity === 1 ? 0 : 1] ?? unit;

/** Whether two items' quantities can be added up: boxes and rolls of one thing can't. */
export const isSameSupply = (a, b) =>
  getNameKey(a.name) === getNameKey(b.name) &&
  (!a.unit || !b.unit || getUnitKey(a.unit) === getUnitKey(b.unit));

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

/** The usual supplies, as the initial stock of an apartment. */
export const getStandardKit = (language) =>
  STANDARD_KIT.map(([id, minimum, unit = '']) => ({
    name: getCatalogueName(id, language),
    unit: translateUnit(language, unit),
    minimum,
  }));
