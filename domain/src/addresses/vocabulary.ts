/** Builds a map from each space-separated variant, and from the term itself, to its term. */
function indexVariants(variants: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(variants).flatMap(([term, list]) =>
      [term, ...list.split(' ')].map(variant => [variant, term] as const),
    ),
  );
}

/** English street types, which follow the name. */
export const TRAILING_STREET_TYPES = indexVariants({
  alley: 'aly',
  avenue: 'ave av',
  boulevard: 'blvd',
  circle: 'cir',
  court: 'ct',
  drive: 'dr',
  expressway: 'expy',
  freeway: 'fwy',
  highway: 'hwy',
  lane: 'ln',
  loop: 'lp',
  parkway: 'pkwy pky',
  place: 'pl',
  plaza: 'plz',
  road: 'rd',
  square: 'sq',
  street: 'st str',
  terrace: 'ter terr',
  trail: 'trl',
  turnpike: 'tpke',
  way: 'wy',
});

/** Spanish street types, which precede the name. */
export const LEADING_STREET_TYPES = indexVariants({
  avenida: 'ave av avd avda avenue',
  barrio: 'bo',
  bulevar: 'blvd boulevard',
  calle: 'c cl cll',
  callejon: 'cjon cj',
  camino: 'cam cmno cno',
  carretera: 'carr ctra crta',
  diseminado: 'ds',
  glorieta: 'gta',
  lugar: 'lg',
  pasaje: 'psje pje',
  paseo: 'pso',
  plaza: 'pl plz pza',
  poligono: 'pol',
  ronda: 'rda',
  travesia: 'trav trva',
  urbanizacion: 'urb',
});

/** Puerto Rico addresses name one street in either language: Calle Luna, Luna Street. */
export const STREET_TYPE_TRANSLATIONS = indexVariants({
  avenue: 'avenida',
  boulevard: 'bulevar',
  road: 'carretera',
  street: 'calle',
});

/** Words that distinguish the parts of a street, each of which has its own house numbers. */
export const DIRECTIONALS = indexVariants({
  north: 'n no norte',
  south: 's so sur',
  east: 'e este',
  west: 'w oeste',
  northeast: 'ne',
  northwest: 'nw',
  southeast: 'se',
  southwest: 'sw',
  extension: 'ext',
});

export const ORDINALS = indexVariants({
  1: 'first primera',
  2: 'second segunda ii',
  3: 'third tercera iii',
  4: 'fourth cuarta iv',
  5: 'fifth quinta',
  6: 'sixth sexta',
  7: 'seventh septima',
  8: 'eighth octava',
  9: 'ninth novena',
  10: 'tenth decima',
});

/** At the start of a name, these abbreviations are titles and not street types. */
const TITLES = indexVariants({saint: 'st', doctor: 'dr'});

const NAME_WORDS = indexVariants({
  brook: 'brk',
  center: 'ctr centre',
  common: 'cmn',
  commons: 'cmns',
  corner: 'cor',
  cove: 'cv',
  creek: 'crk',
  crossing: 'xing',
  estates: 'ests',
  fort: 'ft',
  francisco: 'fco',
  gardens: 'gdns',
  general: 'gen gral',
  grove: 'grv',
  harbor: 'hbr',
  heights: 'hts',
  hill: 'hl',
  hollow: 'holw',
  jardines: 'jard jards',
  junction: 'jct',
  lake: 'lk',
  landing: 'lndg',
  manor: 'mnr',
  meadows: 'mdws',
  mount: 'mt',
  mountain: 'mtn',
  park: 'pk',
  point: 'pt',
  ridge: 'rdg',
  route: 'rt rte',
  santa: 'sta',
  santo: 'sto',
  shopping: 'shpg',
  springs: 'spgs',
  valley: 'vly',
  village: 'vlg',
});

const STOP_WORDS = new Set('de del el la las los y and of the'.split(' '));

/** Returns the spellings of an address word, itself included: avenida, ave, avda. Other words have none. */
export function listSpellings(word: string): string[] {
  return [
    TRAILING_STREET_TYPES,
    LEADING_STREET_TYPES,
    DIRECTIONALS,
    TITLES,
    NAME_WORDS,
  ].flatMap(terms =>
    [...terms.keys()].filter(other => terms.get(other) === terms.get(word)),
  );
}

export function expandAbbreviations(words: string[]): string[] {
  return words.map(
    (word, index) =>
      (index === 0 ? TITLES.get(word) : undefined) ??
      NAME_WORDS.get(word) ??
      TRAILING_STREET_TYPES.get(word) ??
      LEADING_STREET_TYPES.get(word) ??
      DIRECTIONALS.get(word) ??
      word,
  );
}

/** Returns a key that is the same with or without abbreviations, articles and spaces. */
export function createNameKey(words: string[]): string {
  const significantWords = words.filter(word => !STOP_WORDS.has(word));
  return expandAbbreviations(
    significantWords.length > 0 ? significantWords : words,
  )
    .join(' ')
    .replace(/(?<!\d) | (?!\d)/g, '');
}
