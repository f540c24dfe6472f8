import {createI18n} from '../i18n/createI18n';
import {describeNotification} from './describeNotification';

const {t} = createI18n('en', () => ({country: 'US'}));

function buildStops(numbers, fields) {
  return numbers.map(seq => ({
    seq,
    trackingCode: 'CA-204840',
    addressText: '1 Calle Sol',
    carriedBoxCount: 0,
    depotBoxCount: 0,
    ...fields,
  }));
}

test.each([
  [
    'Stop 58 canceled',
    'CA-204840 · Bring its 2 boxes back.',
    {type: 'stop_canceled', stops: buildStops([58], {carriedBoxCount: 2})},
  ],
  [
    'Stop 3 rescheduled',
    'CA-204840 · Do not visit it.',
    {type: 'stop_rescheduled', stops: buildStops([3])},
  ],
  [
    '5 stops transferred',
    'Stops 4–6, 9, 10 · Hand 5 boxes to Marisol.',
    {
      type: 'stops_transferred_out',
      otherDriverName: 'Marisol',
      stops: buildStops([10, 4, 5, 6, 9], {carriedBoxCount: 1}),
    },
  ],
  [
    'Stop 7 transferred to you',
    'CA-204840 · Take 1 box from Luis.',
    {
      type: 'stops_transferred_in',
      otherDriverName: 'Luis',
      stops: buildStops([7], {carriedBoxCount: 1}),
    },
  ],
  [
    'Stop 9 added',
    '1 Calle Sol · Load 3 boxes at the warehouse.',
    {type: 'stops_added', stops: buildStops([9], {depotBoxCount: 3})},
  ],
  [
    'Stop 2 changed',
    'CA-204840 · Check the address, the phone.',
    {
      type: 'stop_changed',
      changes: ['address', 'phone'],
      stops: buildStops([2]),
    },
  ],
])('says "%s: %s"', (title, body, notification) => {
  expect(describeNotification(t, notification)).toEqual({title, body});
});
