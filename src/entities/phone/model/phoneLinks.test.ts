import {listPhoneNumbers} from '@tramo/domain';
import {buildCallUrl} from './phoneLinks';

const TWO_URLS = ['tel:+17875550100', 'tel:+19395550101'];

test.each([
  ['787-555-0100 ext. 22', 'US', ['tel:+17875550100,22']],
  ['787-555-0100, ext. 22', 'US', ['tel:+17875550100,22']],
  ['787-555-0100 / 939-555-0101', 'US', TWO_URLS],
  ['7875550100/9395550101', 'US', TWO_URLS],
  ['787-555-0100, 939-555-0101', 'US', TWO_URLS],
  ['787-555-0100 939-555-0101', 'US', TWO_URLS],
  ['casa 787-555-0100 o cel (939) 555-0101', 'PR', TWO_URLS],
  ['787-555-0100; 7875550100', 'US', ['tel:+17875550100']],
  ['55 1234 5678', 'MX', ['tel:+525512345678']],
  ['+52 1 55 1234 5678', 'MX', ['tel:+525512345678']],
  ['612 34 56 78', 'ES', ['tel:+34612345678']],
  ['N/A', 'US', []],
  ['0', 'US', []],
])('%j in %s dials %j', (text, country, expectedUrls) => {
  expect(listPhoneNumbers(text, country).map(buildCallUrl)).toEqual(
    expectedUrls,
  );
});
