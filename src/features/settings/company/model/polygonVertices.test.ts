import {insertVertex} from './polygonVertices';

test('a point is inserted into the edge beside it', () => {
  const triangle = [
    {lat: 0, lng: 0},
    {lat: 2, lng: 0},
    {lat: 1, lng: 2},
  ];
  const point = {lat: 1, lng: -0.5};

  expect(insertVertex(triangle, point).indexOf(point)).toBe(1);
});
