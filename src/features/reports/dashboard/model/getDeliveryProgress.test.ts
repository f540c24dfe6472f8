import {getDeliveryProgress} from './getDeliveryProgress';

test('a failure still counts after its route closes', () => {
  const progress = getDeliveryProgress({
    shipmentCounts: {delivered: 3, failed: 0, returned: 1},
    routes: [{state: 'closed', undeliveredCount: 1, failedDeliveryCount: 1}],
  });

  expect(progress).toEqual({delivered: 3, failed: 1, total: 4});
});

test('the total counts no pickup', () => {
  const progress = getDeliveryProgress({
    shipmentCounts: {delivered: 0, out: 8},
    routes: [
      {stopCount: 6, undeliveredCount: 4},
      {stopCount: 2, undeliveredCount: 0},
    ],
  });

  expect(progress.total).toBe(4);
});
