import {describe, expect, test} from 'vitest';
import {getBoxBarcodes} from '../shipments/barcodes.ts';
import {matchScan} from './scanMatching.ts';

function buildShipment(trackingCode, {boxCount = 1, ...boxFields} = {}) {
  return {
    trackingCode,
    boxes: getBoxBarcodes({trackingCode, boxCount}).map(barcode => ({
      barcode,
      boundCode: null,
      state: 'expected',
      ...boxFields,
    })),
  };
}

describe.each([
  ['USPS', '42078745\u001d9400111206206406260787', '9400111206206406260787'],
  [
    'USPS without a separator',
    '420201219505510041018320003872',
    '9505510041018320003872',
  ],
  [
    'USPS with ZIP+4',
    '4201002334249200190132607600833457',
    '9200190132607600833457',
  ],
  [
    'FedEx with 34 digits',
    '1001921334250001000300779017972697',
    '779017972697',
  ],
  ['FedEx Ground 96', '9611020987654312345672', '987654312345672'],
  ['FedEx with 32 digits', '32971514560102447849175802862014', '784917580286'],
  ['UPS', '1Z5R89390357567127', '1z 5R8 939 03 5756 7127'],
  ['SSCC with an AIM prefix', ']C100009999991306917902', '009999991306917902'],
  [
    'SSCC with a postal code',
    ']C10000099999000000001142000901',
    '000999990000000011',
  ],
  ['DHL', 'JJD0002000000000011', 'JD0002000000000011'],
  ['DPD', '%008182709980000000011350276', '09980000000011'],
  [
    'USPS with 91',
    '42000901\u001d9171000000000000000011',
    '71000000000000000011',
  ],
  [
    'USPS with 92',
    '42000901\u001d9271000000000000000011',
    '71000000000000000011',
  ],
  ['Mercado Libre', '{"id":"44000000031","sender_id":1}', '44000000031'],
  ['UPC-A read as EAN-13', '0050000463916', '050000463916'],
  ['URL with a query', 'https://example.com/track?order=AB12345', 'AB12345'],
  ['URL with a path', 'https://example.com/t/AB12345#top', 'AB12345'],
  ['Spanish keyboard', "AB'123'2", 'AB-123-2'],
])('a %s label', (_name, labelCode, trackingNumber) => {
  test('matches the tracking number in the file', () => {
    const shipment = buildShipment(trackingNumber);

    const match = matchScan(labelCode, [buildShipment('OTHER'), shipment]);

    expect(match).toEqual({shipment, box: shipment.boxes[0]});
  });

  test('is matched by its tracking number when the file has the long form', () => {
    const shipment = buildShipment(labelCode);

    expect(matchScan(trackingNumber, [shipment]).shipment).toBe(shipment);
  });
});

test('prefers the exact code to a number inside it', () => {
  const exactShipment = buildShipment('0050000463916');

  const match = matchScan('0050000463916', [
    buildShipment('050000463916'),
    exactShipment,
  ]);

  expect(match.shipment).toBe(exactShipment);
});

test.each(['XAB12345', 'AB123456', 'B1234'])(
  'does not match AB12345 by the overlapping code %s',
  code => {
    expect(matchScan(code, [buildShipment('AB12345')])).toBeNull();
  },
);

test('matches nothing when a label fits two boxes', () => {
  const shipments = [buildShipment('A1'), buildShipment('B2')];

  expect(matchScan('https://example.com/A1?next=B2', shipments)).toBeNull();
});

test('does not match two URLs by a common path segment', () => {
  const shipment = buildShipment('https://example.com/track/A1');

  expect(matchScan('https://example.com/track/B2', [shipment])).toBeNull();
});

test('identifies no box by the tracking code of a shipment with several', () => {
  const shipment = buildShipment('AB1', {boxCount: 2});

  expect(matchScan(' ab1 ', [shipment])).toEqual({shipment, box: null});
});

test('prefers a collected box to the delivery whose old label is bound to it', () => {
  const pickup = buildShipment('P1', {boundCode: 'D1', state: 'on_vehicle'});

  expect(matchScan('D1', [buildShipment('D1'), pickup]).shipment).toBe(pickup);
});

test('prefers a barcode to the bound code of a box that is already received', () => {
  const pickup = buildShipment('P1', {boundCode: 'D1', state: 'in_warehouse'});
  const delivery = buildShipment('D1');

  expect(matchScan('D1', [pickup, delivery]).shipment).toBe(delivery);
});
