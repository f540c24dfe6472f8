import {expect, test} from 'vitest';
import {serverEnvironmentSchema} from './environment.ts';

const schema = serverEnvironmentSchema.shape.PUBLIC_URL;

test('PUBLIC_URL loses its trailing slash', () => {
  expect(schema.parse('https://Tramo.example.com/')).toBe(
    'https://tramo.example.com',
  );
});

test.for([
  'tramo.example.com',
  'ftp://example.com',
  'https://example.com/tramo',
])('PUBLIC_URL=%s is refused', url => {
  expect(() => schema.parse(url)).toThrow('must be an address without a path');
});
