import {read} from '@e965/xlsx';
import {importEndpoints} from '@tramo/domain';
import {findHeaderField} from '@tramo/server/imports/mapping/matchHeader.ts';
import {readWorkbook} from '@tramo/server/imports/reading/readWorkbook.ts';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {createTestCompany} from '../../support/testCompany.ts';

async function downloadTemplate({dispatcher}) {
  return Buffer.from(await dispatcher.request(importEndpoints.getTemplate));
}

test.for(['en', 'es'])(
  'recognizes every header of the %s template',
  async (locale, {server}) => {
    const company = await createTestCompany(server, {locale});

    const [sheet] = readWorkbook(await downloadTemplate(company));

    expect(sheet.rows[0].map(findHeaderField)).not.toContain(undefined);
  },
);

test("formats the template's tracking codes as text", async ({company}) => {
  const {Sheets} = read(await downloadTemplate(company), {
    cellNF: true,
    sheetStubs: true,
  });

  expect(Sheets.Tramo.A5001.z).toBe('@');
});

test("reads no rows from the template's blank cells", async ({company}) => {
  const [sheet] = readWorkbook(await downloadTemplate(company));

  expect(sheet.rows).toHaveLength(1);
});
