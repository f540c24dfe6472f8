import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {buildManifest, saveBatch, uploadFile} from '../../support/builders.ts';

test('lists the first 200 errors, and counts all of them', async ({
  company,
}) => {
  const {errors, errorCount} = await uploadFile(
    company,
    buildManifest(...Array(301).fill('A1')),
  );

  expect([errors.length, errors.at(-1).row, errorCount]).toEqual([
    200, 201, 300,
  ]);
});

test('lists an error that follows 200 resent rows', async ({company}) => {
  const codes = Array.from({length: 200}, (_, index) => `A${index}`);
  await saveBatch(company, await uploadFile(company, buildManifest(...codes)));

  const {errors, resentRowCount} = await uploadFile(
    company,
    buildManifest(...codes, 'Ñ1'),
  );

  expect(errors.at(-1)).toMatchObject({row: 201, code: 'invalid_characters'});
  expect(resentRowCount).toBe(200);
});
