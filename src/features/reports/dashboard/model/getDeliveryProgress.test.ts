import {getDeliveryProgress} from './getDeliveryProgress';

test('a failure still counts after its route closes', () => {
  const progress = getDeliveryProgress({
    shipmentCounts: {delivered: 3, failed: 0, returned: 1},
    routes: [{state: 'closed', outDeliveryCount: 0, failedDeliveryCount: 1}],
  });

  expect(progress).toEqual({delivered: 3, out: 0, failed: 1});
});

test('only deliveries count as out', () => {
  const progress = getDeliveryProgress({
    shipmentCounts: {delivered: 0, out: 8},
    routes: [
      {stopCount: 6, outDeliveryCount: 4},
      {stopCount: 2, outDeliveryCount: 0},
    ],
  });

  expect(progress.out).toBe(4);
});
