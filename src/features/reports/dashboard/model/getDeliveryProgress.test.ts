import {getDeliveryProgress} from './getDeliveryProgress';

const ROUTE = {
  type: 'delivery',
  state: 'dispatched',
  stopCount: 4,
  doneStopCount: 0,
  failedStopCount: 0,
};

test('a failure still counts after its route closes', () => {
  const progress = getDeliveryProgress({
    shipmentCounts: {delivered: 3, failed: 0, returned: 1},
    routes: [{...ROUTE, state: 'closed', doneStopCount: 3, failedStopCount: 1}],
  });

  expect(progress).toEqual({delivered: 3, out: 0, failed: 1});
});

test('only the stops of dispatched delivery routes are out', () => {
  const progress = getDeliveryProgress({
    shipmentCounts: {delivered: 0, out: 8},
    routes: [ROUTE, {...ROUTE, type: 'pickup'}, {...ROUTE, state: 'loading'}],
  });

  expect(progress.out).toBe(4);
});
