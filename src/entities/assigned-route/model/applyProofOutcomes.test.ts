import {listHeldBoxes} from '@tramo/domain';
import {applyProofOutcomes} from './applyProofOutcomes';

function buildRoute(type) {
  const location =
    type === 'delivery'
      ? {state: 'on_vehicle', holder: {routeId: 'route'}}
      : {state: 'expected', holder: null, receivedAt: null};
  const boxes = ['first', 'second'].map(id => ({id, ...location}));
  const stop = {
    id: 'stop',
    routeId: 'route',
    state: 'pending',
    shipment: {type, state: 'out', boxes},
  };
  return {id: 'route', stops: [stop], boxesToReturn: []};
}

test.each([
  ['delivery', {kind: 'delivered'}, []],
  ['delivery', {kind: 'failed'}, ['first', 'second']],
  ['pickup', {kind: 'picked', pickedBoxes: [{boxId: 'second'}]}, ['second']],
])(
  'a %s with the queued proof %j leaves the driver holding %j',
  (type, outcome, boxIds) => {
    const [route] = applyProofOutcomes(
      [buildRoute(type)],
      [{stopId: 'stop', isInReview: false, ...outcome}],
    );

    expect(listHeldBoxes(route).map(box => box.id)).toEqual(boxIds);
  },
);
