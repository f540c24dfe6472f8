import {foldText, type Shipment} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {executeStatement, extractColumns} from '../../platform/db/query.ts';
import {getShipments} from '../shipmentQueries.ts';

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

interface SearchEntry {
  id: string;
  text: string;
}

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

export function saveSearchEntries(
  {db, companyId}: CompanyScope,
  entries: SearchEntry[],
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO shipment_search (company_id, creation_order, text)
     SELECT $1::uuid, (SELECT creation_order FROM shipments WHERE company_id = $1 AND id = entry.id), text
     FROM unnest($2::uuid[], $3::text[]) AS entry (id, text)
     ON CONFLICT (company_id, creation_order) DO UPDATE SET text = excluded.text`,
    [companyId, ...extractColumns(entries, ['id', 'text'])],
  );
}

/** Call it after changing a shipment's codes, name, phone or address. */
export async function updateSearchText(
  scope: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  const shipments = await getShipments(scope, [...new Set(shipmentIds)]);
  await saveSearchEntries(
    scope,
    shipments.map(shipment =>
      buildSearchEntry(
        shipment,
        shipment.boxes.flatMap(({barcode, boundCode}) =>
          boundCode ? [barcode, boundCode] : barcode,
        ),
      ),
    ),
  );
}
