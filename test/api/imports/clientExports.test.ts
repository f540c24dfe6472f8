import {readFileSync} from 'node:fs';
import {importEndpoints, shipmentEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {saveBatch, updateCompany, uploadFile} from '../../support/builders.ts';

function readExport(name) {
  return {name, bytes: readFileSync(`test/fixtures/client-exports/${name}`)};
}

const EXPECTED = JSON.parse(readExport('expected.json').bytes);

test.for(Object.keys(EXPECTED))(
  '%s saves the expected shipments',
  async (name, {company}) => {
    const {country, options = {}, shipments} = EXPECTED[name];
    await updateCompany(company, {country});
    const batch = await uploadFile(company, readExport(name));
    await company.dispatcher.request(importEndpoints.update, {
      params: batch,
      body: options,
    });

    await saveBatch(company, batch);

    const {items} = await company.dispatcher.request(shipmentEndpoints.list);
    expect(items.reverse()).toMatchObject(shipments);
  },
);
