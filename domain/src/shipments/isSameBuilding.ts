import {foldText} from '../common/text.ts';
import type {Address} from './getAddressKey.ts';

const UNIT_WORDS =
  'apartamento|apartment|apto|apt|departamento|depto|dpto|unidad|unit|suite|ste|oficina|ofic|office|local|interior|int|piso|floor|room|ph';
const UNIT_NUMBER = String.raw`(?:[a-z]{0,2}-?\d[\da-z-]*|[a-z])\b`;

/** Each pattern matches a way to name a door within a building. A tower or a block is a building of its own. */
const UNIT_PATTERNS = [
  // Apt. 2B, Suite #300, Piso 4
  new RegExp(
    String.raw`\b(?:${UNIT_WORDS})(?![a-z])[\s.#-]*${UNIT_NUMBER}`,
    'g',
  ),
  // 3rd floor, 2do piso
  /\b\d+[a-z]{2,3}\.? (?:floor|piso)\b/g,
  // 3º B
  /\b\d+\.?[º°ª][^,]*/g,
];

/** After a leading house number, "#2B" and ", 2B" are units. Without one, they are the house number. */
const BARE_UNIT_PATTERN = new RegExp(
  String.raw`#\s*${UNIT_NUMBER}|,\s*${UNIT_NUMBER}(?=\s*(?:,|$))`,
  'g',
);
const BUILDING_PART_PATTERN =
  /\d|\b(?:torre|tower|edificio|edif|building|bldg|bloque|block|casa)\b/;
const TRAILING_ZIP_PATTERN = /\s\d{5}(?:-\d{4})?\s*$/;

const ABBREVIATIONS = new Map([
  ['av', 'ave'],
  ['avda', 'ave'],
  ['avenida', 'ave'],
  ['avenue', 'ave'],
  ['boulevard', 'blvd'],
  ['carretera', 'carr'],
  ['condominio', 'cond'],
  ['drive', 'dr'],
  ['edificio', 'edif'],
  ['road', 'rd'],
  ['street', 'st'],
]);

function removeUnit(text: string): string {
  const patterns = /^\s*\d+[a-z]? (?!de )/.test(text)
    ? [...UNIT_PATTERNS, BARE_UNIT_PATTERN]
    : UNIT_PATTERNS;
  return patterns.reduce((rest, pattern) => rest.replace(pattern, ' '), text);
}

/** The parts after the last number or tower name the town, which one client writes and another omits. */
function removeLocality(text: string): string {
  const [firstPart = '', ...otherParts] = text.split(',');
  const parts = [
    firstPart,
    ...otherParts.map(part => part.replace(TRAILING_ZIP_PATTERN, '')),
  ];
  const lastIndex = parts
    .map(part => BUILDING_PART_PATTERN.test(part))
    .lastIndexOf(true);
  return (lastIndex === -1 ? parts : parts.slice(0, lastIndex + 1)).join(' ');
}

function getBuildingKey(addressText: string): string {
  return removeLocality(removeUnit(foldText(addressText)))
    .split(/[\s.,;:#]+/)
    .filter(Boolean)
    .map(word => ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}

/** Returns true for two addresses that differ at most in their apartment, office or floor. */
export function isSameBuilding(first: Address, second: Address): boolean {
  // A postal code can be absent, or lack its extension.
  const isSameArea =
    first.postalCode.startsWith(second.postalCode) ||
    second.postalCode.startsWith(first.postalCode);
  return (
    isSameArea &&
    getBuildingKey(first.addressText) === getBuildingKey(second.addressText)
  );
}
