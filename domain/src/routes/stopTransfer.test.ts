import {expect, test} from 'vitest';
import {assertTransferTarget} from './stopTransfer.ts';

/** The target has 140 pending stops. */
function buildTransfer(stopCount) {
  return {
    source: {driverId: 'first', type: 'delivery'},
    driver: {id: 'second', role: 'driver', active: true},
    target: {
      driverId: 'second',
      type: 'delivery',
      state: 'dispatched',
      stopCount: 150,
      doneStopCount: 8,
      failedStopCount: 2,
    },
    stopCount,
  };
}

test('a transfer can fill its target to 150 pending stops', () => {
  expect(() => assertTransferTarget(buildTransfer(10))).not.toThrow();
});

test('a transfer cannot take its target past 150 pending stops', () => {
  expect(() => assertTransferTarget(buildTransfer(11))).toThrow(
    'pendingStopCount=151',
  );
});
