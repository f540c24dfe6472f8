import {normalizeCode} from '../shipments/barcodes.ts';
import {shipmentFields} from '../shipments/shipment.ts';

const WHITESPACE_AND_CONTROL_CHARACTERS = /[\s\p{Cc}]/gu;
/** The symbology identifier that some scanners prepend, such as `]C1`. */
const AIM_PREFIX = /^\][A-Z]\d/;
const URL_PATH_AND_QUERY = /^HTTPS?:\/\/[^/?#]*([^?#]*)\??([^#]*)/;

/** The QR code is a JSON object whose `id` is the shipment's number. */
const MERCADO_LIBRE_PATTERN = /^\{(?:.*,)?"ID":"?(\d{8,})"?[,}]/;
/** Too long or too mixed to be a year, a date or a word in an unrelated link. */
const DISTINCTIVE_CODE = /^(?=.*\d)(?:.{10,}|(?=.*[A-Z]).{7,})$/;

/** Each pattern matches a whole barcode and captures the number that the carrier tracks it by. */
const CARRIER_PATTERNS = [
  // USPS: 420, then a ZIP or a ZIP+4
  /^420\d{5}(\d{20}|\d{22}|\d{26})$/,
  /^420\d{9}(\d{20}|\d{22}|\d{26})$/,
  // USPS: 20 digits after the application identifier 91 or 92
  /^(?:420\d{5}|420\d{9})?9[12](\d{20})$/,
  // DHL, after the data identifier J
  /^(?:J|\(J\))(JD\d{9,})$/,
  // DPD: %, a postal code, the parcel number, a service and a country
  /^%[\dA-Z]{7}([\dA-Z]{14})\d{6}$/,
  MERCADO_LIBRE_PATTERN,
  // FedEx, 34 digits
  /^(?!420)\d{22}(\d{12})$/,
  /^(?!420)\d{20}(\d{14})$/,
  // FedEx, 32 digits
  /^(?!420)\d{16}(\d{12})\d{4}$/,
  // FedEx Ground 96
  /^96\d{5}(\d{15})$/,
  // GS1 SSCC, after its application identifier; the contents (02) or routing data (400 to 429) can follow
  /^(?:00|\(00\))(\d{18})(?:\(?(?:02\)?\d{14}|4[0-2]\d).+)?$/,
  // UPC-A, which iOS reads as EAN-13
  /^0(\d{12})$/,
];

/** Removes what scanners and spreadsheets add to a code: spaces, separators and the AIM prefix. */
function compactCode(code: string): string {
  return normalizeCode(code)
    .replace(WHITESPACE_AND_CONTROL_CHARACTERS, '')
    .replace(AIM_PREFIX, '');
}

function isUrl(code: string): boolean {
  return URL_PATH_AND_QUERY.test(compactCode(code));
}

function extractUrlValues(code: string): string[] {
  const [, path = '', query = ''] = URL_PATH_AND_QUERY.exec(code) ?? [];
  return [
    ...path.split('/'),
    ...query.split('&').map(parameter => parameter.replace(/^[^=]*=/, '')),
  ];
}

/** Returns the forms in which the number on a label can appear in a scan or in a client's file. */
export function getCodeCandidates(code: string): string[] {
  const compactedCode = compactCode(code);
  const candidates = [
    compactedCode,
    // A US-layout scanner's hyphen key is the apostrophe of a Spanish keyboard.
    compactedCode.replaceAll("'", '-'),
    ...CARRIER_PATTERNS.map(pattern => pattern.exec(compactedCode)?.[1] ?? ''),
    ...extractUrlValues(compactedCode),
  ];
  return [...new Set(candidates)].filter(candidate => candidate !== '');
}

/** Returns the parts of a link that can equal a tracking code by chance; none for a code that is no link. */
export function listWeakLinkValues(scannedCode: string): string[] {
  return extractUrlValues(compactCode(scannedCode)).filter(
    value => value !== '' && !DISTINCTIVE_CODE.test(value),
  );
}

/** Two codes that share a key are spellings of one number, so only one shipment can have them. */
export function getCodeKeys(code: string): string[] {
  const candidates = isUrl(code) ? [] : getCodeCandidates(code);
  return [...new Set([normalizeCode(code), ...candidates])];
}

/** Returns the tracking code to propose for a box that is on no manifest, or '' when its label has none. */
export function suggestTrackingCode(scannedCode: string): string {
  const code = compactCode(scannedCode);
  return shipmentFields.trackingCode
    .catch('')
    .parse(isUrl(code) ? '' : (MERCADO_LIBRE_PATTERN.exec(code)?.[1] ?? code));
}

/** Returns a predicate for the codes that share a candidate with `scannedCode`. */
export function createCandidateMatcher(
  scannedCode: string,
): (code: string) => boolean {
  const candidates = new Set(getCodeCandidates(scannedCode));
  const isUrlScan = isUrl(scannedCode);
  return code =>
    // The URLs of two different boxes share segments such as `track`.
    !(isUrlScan && isUrl(code)) &&
    getCodeCandidates(code).some(candidate => candidates.has(candidate));
}
