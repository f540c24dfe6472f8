import {expect, test} from 'vitest';
import {parseCoordinates} from './parseCoordinates.ts';

test.each([
  '18.4505, -66.0703',
  '18.4505,-66.0703',
  ' 18.4505\t-66.0703\n',
  '(+18.4505, −66.0703)',
  '18,4505; -66,0703',
  '18,4505, -66,0703',
  '18,4505 -66,0703',
  '18.4505°, -66.0703°',
  '18.4505° N, 66.0703° W',
  '18,4505º N 66,0703º O',
  'N 18.4505 W 66.0703',
  `18°27'01.8"N 66°04'13.1"W`,
  '18° 27′ 1.8″ N, 66° 4′ 13.1″ W',
  'N18 27.030 W066 04.218',
  'geo:18.4505,-66.0703?z=17',
  'geo:0,0?q=18.4505,-66.0703(Casa)',
  'https://maps.google.com/?q=18.4505,-66.0703',
  'Mi ubicación: https://maps.google.com/maps?q=18.4505%2C-66.0703&z=17',
  'https://www.google.com/maps/@18.4505,-66.0703,17z',
  'https://www.google.com/maps/search/18.4505,+-66.0703',
  'https://www.google.com/maps/dir/?api=1&destination=18.4505%2C%20-66.0703',
  'https://maps.apple.com/?ll=18.4505,-66.0703&q=Pin',
  'https://maps.apple.com/place?coordinate=18.4505,-66.0703',
  'https://waze.com/ul?ll=18.4505%2C-66.0703&navigate=yes',
  'https://www.openstreetmap.org/#map=17/18.4505/-66.0703',
])('reads %j', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(18.4505, 4),
    lng: expect.closeTo(-66.0703, 4),
  });
});

test.each([
  'https://www.google.com/maps/place/Plaza/@18.1,-66.9,15z/data=!4m6!3m5!8m2!3d18.4505!4d-66.0703',
  'https://www.google.com/maps/place/Plaza/data=!8m2!3d18.1!4d-66.9!3m5!8m2!3d18.4505!4d-66.0703',
  'https://www.openstreetmap.org/?mlat=18.4505&mlon=-66.0703#map=9/18.1/-66.9',
])("prefers the link's pin to its other points in %s", text => {
  expect(parseCoordinates(text)).toEqual({lat: 18.4505, lng: -66.0703});
});

test('reads the southern and eastern hemispheres', () => {
  expect(parseCoordinates('33.5 S 151.25 E')).toEqual({
    lat: -33.5,
    lng: 151.25,
  });
});

test.each([
  '',
  '18.4505',
  '18,45',
  '91, 10',
  '18.4, -181',
  '18.4, -66.0, 12',
  `18°61'00"N 66°04'13"W`,
  '254 Calle Luna',
  'https://maps.app.goo.gl/AbC123',
])('finds no point in %j', text => {
  expect(parseCoordinates(text)).toBeNull();
});
