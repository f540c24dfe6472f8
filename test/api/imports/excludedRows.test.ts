import {importEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  ADDRESS,
  buildCsv,
  buildManifest,
  saveBatch,
  uploadFile,
} from '../../support/builders.ts';

function setExcluded({dispatcher}, {id}, row, excluded) {
  return dispatcher.request(importEndpoints.updateRow, {
    params: {id, row},
    body: {excluded},
  });
}

test('saves a file whose only invalid row was dropped', async ({company}) => {
  const batch = await uploadFile(
    company,
    buildCsv('Tracking,Address', `A1,${ADDRESS}`, 'A2,'),
  );
  await setExcluded(company, batch, 2, true);

  expect(await saveBatch(company, batch)).toMatchObject({
    savedCount: 1,
    excludedCounts: {dropped: 1},
  });
});

test('frees the code of a dropped row for a later row', async ({company}) => {
  const batch = await uploadFile(company, buildManifest('A1', 'A1'));

  expect(await setExcluded(company, batch, 1, true)).toMatchObject({
    errors: [],
    previewRows: [{row: 2}],
  });
});

test('includes a dropped row again', async ({company}) => {
  const batch = await uploadFile(company, buildManifest('A1'));
  await setExcluded(company, batch, 1, true);

  expect(await setExcluded(company, batch, 1, false)).toMatchObject({
    validRowCount: 1,
  });
});
