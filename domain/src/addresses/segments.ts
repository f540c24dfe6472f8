import {foldText} from '../common/text.ts';
import {US_STATE_CODES} from './usStates.ts';
import {
  createNameKey,
  LEADING_STREET_TYPES,
  TRAILING_STREET_TYPES,
} from './vocabulary.ts';

/** The words of one part of an address, such as its street line, its urbanization or its city. */
export type Segment = string[];

type RewriteRule = [pattern: RegExp, replacement: string];

/** The readings of an address multiply with these counts. A real address has about half as many. */
const ADDRESS_LIMITS = {segmentCount: 16, wordCount: 64, numberCount: 12};

const LANDMARK_MARKERS =
  'urb|urbanizacion|cond|condominio|res|residencial|edif|edificio|bo|barrio|sector|esq|esquina';
const STREET_MARKERS =
  'calle|callejon|camino|paseo|ave|avenida|carr|carretera|route|rte';
const UNIT_MARKERS =
  'apt|apto|apartment|apartamento|departamento|depto|dpto|unit|unidad|suite|ste|floor|fl|piso|planta|ph|puerta|pta|local|interior|int|oficina|ofic|office|room|rm|bldg|building|lot|pmb|(?:po )?box';
const UNIT_IDENTIFIER =
  '(?:[a-z]{0,2}\\d[\\w-]*(?: [a-z](?= *(?:,|$)))?|[a-z])';

const NUMBERED_ROUTE = '(?:route|rte|rt|highway|hwy) \\d+';
const ROUTE_SYSTEMS = [
  'us',
  'states?',
  ...new Set(US_STATE_CODES.values()),
].join('|');
const TRAILING_TYPES = [...TRAILING_STREET_TYPES.keys()].join('|');

const LANDMARK_PATTERN = new RegExp(`^(${LANDMARK_MARKERS})$`);

const PUNCTUATION_RULES: RewriteRule[] = [
  // O'Neil
  [/['’`´]/g, ''],
  // U.S., P.R., K.M.
  [/\b([a-z])\.([a-z])\b(?:\.([a-z])\b)?/g, '$1$2$3'],
  [/\bc\//g, 'calle '],
  [/[;()\n]| - /g, ','],
  // A-17, 12-B
  [/\b([a-z]{1,2})-(?=\d)|(\d)-(?=[a-z]\b)/g, '$1$2'],
  // A hyphen or a slash is kept only between digits: 12-5, 1/2.
  [/(?<!\d)[-/]|[-/](?!\d)/g, ' '],
  [/\.?[ª°º]/g, 'º'],
  [/[^\p{L}\d,#/-]+/gu, ' '],
];

const NUMBER_RULES: RewriteRule[] = [
  // Route 12S is Route 12 South, whereas Route 12A is another road.
  [new RegExp(`\\b${NUMBERED_ROUTE}(?=[nsew]\\b)`, 'g'), '$& '],
  // No. 69, Nº 5, Casa A17
  [/ ?(?:#|\b(?:nº|no|num|numero|nro|casa)(?![a-z])) ?(?=[a-z]{0,2}\d)/g, ' #'],
  // Bloque 12 #5
  [/\b(?:bloque|blq) (\d+) #?(?=\d)/g, '$1-'],
  [/\b(?:bloque|blq) ([a-z]{1,2}) #?(?=\d)/g, '$1'],
  [/(?<=\d) 1\/2\b/g, '½'],
];

/** Each rule replaces a detail that address points do not have with a segment boundary. */
const DETAIL_RULES: RewriteRule[] = [
  // Km 14.4, Km 3 Hm 2
  [/\b(?:km|hm) ?\d+(?:[ ,]\d+\b)?/g, ','],
  // "Sin número" and "final" stand in for a house number.
  [/\b(?:s n|sin numero|final)(?= *(?:,|$))/g, ','],
  // 2nd floor, 4to piso
  [/\b\d+(?:st|nd|rd|th|er|do|ro|to|º) (?:floor|fl|piso|planta)\b/g, ','],
  // Apt 3B, Suite #200
  [
    new RegExp(
      `\\b(?:${UNIT_MARKERS})(?: #? ?|(?=\\d))${UNIT_IDENTIFIER}\\bº?`,
      'g',
    ),
    ',',
  ],
  // The floor and door after a house number: 16, 2º B
  [
    /(?<=\d[a-z]?[, ]+)(?:\d+º(?: ?(?:\d+º|(?:[a-z]|izq\w*|dcha|derecha)\b))?|(?:bajos?|altos)\b)/g,
    ',',
  ],
  // After a house number and a street, # marks a unit: 34 Oak St #3B. A date is no house number: 5 de Mayo #12
  [
    new RegExp(
      `(?<=(?:^|,)[ #]*[a-z]?\\d[^ ,]* (?!de )[^,#]+)(?<!\\b(?:${STREET_MARKERS}) )# ?[\\w-]+`,
      'g',
    ),
    ',',
  ],
  [
    /\b(?:usa?|united states|ee ?uu|espana|spain)(?<!(?:calle|avenida|plaza|de) espana)[ ,]*$/g,
    ',',
  ],
];

const LANDMARK_RULES: RewriteRule[] = [
  // A landmark starts a segment, unless it is part of a street's name: Calle Barrio Nuevo
  [
    new RegExp(
      ` (?=(?:${LANDMARK_MARKERS}) )(?<!\\b(?:${STREET_MARKERS}|del?|el|la) )`,
      'g',
    ),
    ',',
  ],
  // It ends where a street starts: Urb Las Flores 150 Calle A
  [
    new RegExp(
      `((?:^|,) ?(?:${LANDMARK_MARKERS}) [^,]+?) (?=(?:#?[a-z]{0,2}\\d\\S* )?(?:${STREET_MARKERS}) )`,
      'g',
    ),
    '$1,',
  ],
];

/** People give a road both of its names: Route 14 Main St, Main St Route 30 */
const ROUTE_ALIAS_RULES: RewriteRule[] = [
  [
    new RegExp(
      `(?<=(?:^|,) ?${NUMBERED_ROUTE}) (?=[a-z]+ (?:${TRAILING_TYPES})\\b)`,
      'g',
    ),
    ',',
  ],
  // US Highway Route 9 is one name.
  [
    new RegExp(
      ` (?=${NUMBERED_ROUTE})(?<=[a-z] (?:${TRAILING_TYPES}) )(?<!\\b(?:${ROUTE_SYSTEMS}) (?:highway|hwy|road|rd) )`,
      'g',
    ),
    ',',
  ],
];

const STREET_RULES = [...PUNCTUATION_RULES, ...NUMBER_RULES, ...LANDMARK_RULES];
const ADDRESS_RULES = [
  ...PUNCTUATION_RULES,
  ...NUMBER_RULES,
  ...DETAIL_RULES,
  ...ROUTE_ALIAS_RULES,
  ...LANDMARK_RULES,
];

function splitSegments(text: string, rules: RewriteRule[]): Segment[] {
  return rules
    .reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      foldText(text),
    )
    .split(',')
    .map(segment => segment.split(/[ #º]+/).filter(Boolean))
    .filter(segment => segment.length > 0);
}

export function splitWords(text: string): string[] {
  return splitSegments(text, PUNCTUATION_RULES).flat();
}

/** Splits the street of an address point, which can include an urbanization. */
export function splitStreetText(street: string): Segment[] {
  return splitSegments(street, STREET_RULES);
}

/** Splits an address as a person typed it, and drops its unit, kilometer and country. Text above `ADDRESS_LIMITS` has no segments. */
export function splitAddressText(addressText: string): Segment[] {
  const segments = splitSegments(addressText, ADDRESS_RULES);
  const addressWords = segments.flat();
  const exceedsLimits =
    segments.length > ADDRESS_LIMITS.segmentCount ||
    addressWords.length > ADDRESS_LIMITS.wordCount ||
    addressWords.filter(word => /\d/.test(word)).length >
      ADDRESS_LIMITS.numberCount;
  return exceedsLimits ? [] : segments;
}

/** A landmark is a named urbanization, building, ward or corner. */
export function isLandmark([firstWord = '']: Segment): boolean {
  return LANDMARK_PATTERN.test(firstWord);
}

export function isUrbanization([firstWord = '']: Segment): boolean {
  return LEADING_STREET_TYPES.get(firstWord) === 'urbanizacion';
}

export function createUrbanizationKey(segment: Segment): string {
  return createNameKey(isUrbanization(segment) ? segment.slice(1) : segment);
}
