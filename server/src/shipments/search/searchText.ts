import {foldText, type Shipment, type ShipmentWithBoxes} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {getShipment} from '../shipmentQueries.ts';
import {upsertSearchEntries, type SearchEntry} from './searchQueries.ts';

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

export function foldSearchText(text: string): string {
  return foldText(text).replace(IGNORED_PUNCTUATION, '');
}

export function buildSearchEntry(
  shipment: SearchedShipment,
  boxCodes: string[],
): SearchEntry {
  const {id, trackingCode, recipientName, phone, addressText, postalCode} =
    shipment;
  const codes = [...new Set([trackingCode, ...boxCodes])].map(code =>
    code.replaceAll(' ', ''),
  );
  const values = [
    ...codes,
    recipientName,
    phone.replaceAll(' ', ''),
    addressText,
    postalCode,
  ];
  // With the outer spaces, `% word %` also matches the first and the last word.
  return {
    id,
    codes: foldSearchText(` ${codes.join(' ')} `),
    name: foldSearchText(` ${recipientName} `),
    text: foldSearchText(values.join(' ')),
  };
}

export function listSearchedBoxCodes({boxes}: ShipmentWithBoxes): string[] {
  return boxes.flatMap(({barcode, boundCode}) =>
    boundCode ? [barcode, boundCode] : barcode,
  );
}

/** Call it after changing a shipment's codes, name, phone or address. */
export async function refreshSearchText(
  scope: CompanyScope,
  shipmentId: string,
): Promise<void> {
  const shipment = await getShipment(scope, shipmentId);
  await upsertSearchEntries(scope, [
    buildSearchEntry(shipment, listSearchedBoxCodes(shipment)),
  ]);
}
