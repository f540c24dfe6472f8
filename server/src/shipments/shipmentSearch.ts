import {foldText} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {executeStatement} from '../db/query.ts';

const MAX_SEARCH_TERM_COUNT = 8;
const PHONE_NUMBER = /^\+?[\d\s().-]{10,}$/;
const NATIONAL_NUMBER_LENGTH = 10;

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
      term => `%${term.replace(/[().'’-]/g, '').replace(/[\\%_]/g, '\\$&')}%`,
    );
}

/** Call it after changing a shipment's codes, name, phone or address. */
export function updateSearchText(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO shipment_search (company_id, creation_order, text)
     SELECT company_id, creation_order, fold_search_text(concat_ws(' ',
              replace(tracking_code, ' ', ''), recipient_name, replace(phone, ' ', ''), address_text, postal_code,
              (SELECT string_agg(concat_ws(' ', nullif(barcode, tracking_code), bound_code), ' ')
               FROM boxes WHERE boxes.company_id = $1 AND shipment_id = shipments.id)))
     FROM shipments
     WHERE company_id = $1 AND id = ANY($2)
     ON CONFLICT (company_id, creation_order) DO UPDATE SET text = excluded.text`,
    [companyId, shipmentIds],
  );
}
