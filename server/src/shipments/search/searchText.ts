import {foldText, type Shipment} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {getShipment} from '../shipmentQueries.ts';
import {upsertSearchEntries, type SearchEntry} from './searchQueries.ts';

const MAX_SEARCH_TERM_COUNT = 8;
const PHONE_NUMBER = /^\+?[\d\s().-]{10,}$/;
const NATIONAL_NUMBER_LENGTH = 10;
/** People type it differently in codes, phones and names. */
const IGNORED_PUNCTUATION = /[().'’-]/g;

type SearchedShipment = Pick<
  Shipment,
  | 'id'
  | 'trackingCode'
  | 'recipientName'
  | 'phone'
  | 'addressText'
  | 'postalCode'
>;

/** Returns the LIKE patterns that a shipment's search text must all match. */
export function buildSearchPatterns(search: string): string[] {
  const digits = search.replace(/\D/g, '');
  // A whole phone number matches however it is punctuated, with or without its country code.
  const isPhoneNumber =
    PHONE_NUMBER.test(search) &&
    digits.length >= NATIONAL_NUMBER_LENGTH &&
    /^[+(]|^\d{1,3}\D/.test(search);
  const terms = isPhoneNumber
    ? [digits.slice(-NATIONAL_NUMBER_LENGTH)]
    : foldText(search)
        .split(/[\s,]+/)
        .filter(Boolean);
  return terms
    .slice(0, MAX_SEARCH_TERM_COUNT)
    .map(
      term =>
        `%${term.replace(IGNORED_PUNCTUATION, '').replace(/[\\%_]/g, '\\$&')}%`,
    );
}

export function buildSearchEntry(
  shipment: SearchedShipment,
  boxCodes: string[],
): SearchEntry {
  const {id, trackingCode, recipientName, phone, addressText, postalCode} =
    shipment;
  const values = [
    trackingCode.replaceAll(' ', ''),
    recipientName,
    phone.replaceAll(' ', ''),
    addressText,
    postalCode,
    ...boxCodes.filter(code => code !== trackingCode),
  ];
  return {
    id,
    text: foldText(values.join(' ')).replace(IGNORED_PUNCTUATION, ''),
  };
}

/** Call it after changing a shipment's codes, name, phone or address. */
export async function refreshSearchText(
  scope: CompanyScope,
  shipmentId: string,
): Promise<void> {
  const shipment = await getShipment(scope, shipmentId);
  const boxCodes = shipment.boxes.flatMap(({barcode, boundCode}) =>
    boundCode ? [barcode, boundCode] : barcode,
  );
  await upsertSearchEntries(scope, [buildSearchEntry(shipment, boxCodes)]);
}
