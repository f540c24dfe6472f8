import {readFileSync} from 'node:fs';
import {
  companyEndpoints,
  importEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {uploadFile} from '../../support/builders.ts';

function readExport(name) {
  return {name, bytes: readFileSync(`test/fixtures/client-exports/${name}`)};
}

const EXPECTED = JSON.parse(readExport('expected.json').bytes);

test.for(Object.keys(EXPECTED))(
  '%s saves the expected shipments',
  async (name, {company}) => {
    const {country, options = {}, shipments} = EXPECTED[name];
    await company.admin.request(companyEndpoints.update, {body: {country}});
    const batch = await uploadFile(company, readExport(name));
    await company.dispatcher.request(importEndpoints.update, {
      params: batch,
      body: options,
    });

    await company.dispatcher.request(importEndpoints.save, {
      params: batch,
      body: {},
    });

    const {items} = await company.dispatcher.request(shipmentEndpoints.list);
    expect(items.reverse()).toMatchObject(shipments);
  },
);
