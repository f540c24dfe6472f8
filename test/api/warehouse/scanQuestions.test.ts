import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createShipment,
  getShipment,
  scanAtReceiving,
} from '../../support/builders.ts';

const QUESTIONS = [
  ['uncollected_pickup', 'P1', {type: 'pickup', trackingCode: 'P1'}],
  [
    'link',
    'https://shop.example.com/promo/2027/winter',
    {trackingCode: '2027'},
  ],
];

test.for(QUESTIONS)(
  'the question %s about %s changes nothing',
  async ([question, code, fields], {company}) => {
    const shipment = await createShipment(company, fields);

    const result = await scanAtReceiving(company, code);

    expect(result).toMatchObject({outcome: 'confirmation_required', question});
    expect(await getShipment(company, shipment)).toEqual(shipment);
  },
);

test.for(QUESTIONS)(
  'confirming the question %s about %s receives the box',
  async ([, code, fields], {company}) => {
    await createShipment(company, fields);

    const {shipment} = await scanAtReceiving(company, code, {confirmed: true});

    expect(shipment.state).toBe('received');
  },
);

test.for([
  ['https://example.com/track?order=AB12345', 'AB12345'],
  ['https://example.com/t/7', 'https://example.com/t/7'],
])(
  'the link %s receives %s without a question',
  async ([code, trackingCode], {company}) => {
    await createShipment(company, {trackingCode});

    expect((await scanAtReceiving(company, code)).outcome).toBe('received');
  },
);
