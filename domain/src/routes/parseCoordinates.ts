import {latLngSchema, type LatLng} from '../common/geography.ts';
import {parseDecimal} from '../common/text.ts';

const MAX_TEXT_LENGTH = 4000;

const LINK_NUMBER = String.raw`(-?\d{1,3}\.\d+)`;
const LINK_PAIR = `${LINK_NUMBER},[+ ]?${LINK_NUMBER}`;

/** A link can hold both a pin and the center of the view, so the patterns of a pin come first. */
const LINK_PATTERNS = [
  `!8m2!3d${LINK_NUMBER}!4d${LINK_NUMBER}(?!.*!8m2!3d)`,
  `!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${LINK_PAIR}`,
  `[?&]mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  `(?:^geo:|/place/|/search/|[?&]ll=|[?&]to=ll\\.)${LINK_PAIR}`,
  `/@${LINK_PAIR}`,
  `#map=\\d+/${LINK_NUMBER}/${LINK_NUMBER}`,
].map(pattern => new RegExp(pattern, 'i'));

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SEPARATOR = '(?: ?[,;] ?| )';
const SIGNED_PAIR = new RegExp(
  `^([-+]?${NUMBER})°?${SEPARATOR}([-+]?${NUMBER})°?$`,
);

/** Degrees, with optional minutes and seconds. */
const ANGLE = `${NUMBER}(?:(?:° ?| )${NUMBER}(?:(?:' ?| )${NUMBER})?)?[°'"]?`;
const TRAILING_HEMISPHERES = new RegExp(
  `^(${ANGLE} ?[NS])${SEPARATOR}?(${ANGLE} ?[EWO])$`,
  'i',
);
const LEADING_HEMISPHERES = new RegExp(
  `^([NS] ?${ANGLE})${SEPARATOR}?([EWO] ?${ANGLE})$`,
  'i',
);
/** `O` is the Spanish "oeste". */
const NEGATIVE_MARK = /[-SWO]/i;

/** Each pattern captures the latitude, then the longitude. */
const PATTERNS = [
  SIGNED_PAIR,
  TRAILING_HEMISPHERES,
  LEADING_HEMISPHERES,
  ...LINK_PATTERNS,
];

function normalizeSymbols(text: string): string {
  return text
    .replace(/%2C/gi, ',')
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/(?:%20|[\s()])+/g, ' ')
    .trim();
}

function parseAngle(text: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = (
    text.match(new RegExp(NUMBER, 'g')) ?? []
  ).map(parseDecimal);
  if (minutes >= 60 || seconds >= 60) {
    return NaN;
  }
  const angle = degrees + minutes / 60 + seconds / 3600;
  return NEGATIVE_MARK.test(text) ? -angle : angle;
}

/**
 * Reads decimal degrees, degrees with minutes and seconds, or a map link that holds coordinates.
 * Returns null for other text and for a point out of range.
 */
export function parseCoordinates(text: string): LatLng | null {
  // "18,45" is one number with a decimal comma, not a pair.
  if (text.length > MAX_TEXT_LENGTH || !Number.isNaN(parseDecimal(text))) {
    return null;
  }
  const normalizedText = normalizeSymbols(text);
  for (const pattern of PATTERNS) {
    const [, latText, lngText] = pattern.exec(normalizedText) ?? [];
    if (latText && lngText) {
      const point = {lat: parseAngle(latText), lng: parseAngle(lngText)};
      return latLngSchema.safeParse(point).data ?? null;
    }
  }
  return null;
}
