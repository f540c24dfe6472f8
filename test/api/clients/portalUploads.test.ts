import {
  dashboardEndpoints,
  importEndpoints,
  savedImportEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {updateExpiredUploads} from '@tramo/server/imports/uploadQueries.ts';
import {expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {
  ADDRESS,
  buildCsv,
  buildManifest,
  createClient,
  createShipment,
  editImportRow,
  listItems,
  uploadFile,
} from '../../support/builders.ts';
import {buildWorkbook} from '../../support/manifestParsing.ts';
import {openPortal} from '../../support/pages.ts';
import {DAY_MS} from '../../support/testClock.ts';

const test = apiTest.extend('portal', ({company}) => openPortal(company));

function saveUpload({dispatcher}, {id}) {
  return dispatcher.request(importEndpoints.save, {
    params: {id},
    body: {skipInvalid: true},
  });
}

async function listAnnouncedUploads({dispatcher}) {
  return (await dispatcher.request(dashboardEndpoints.get)).openUploads;
}

test("an upload becomes an import in review for the user's own client", async ({
  company,
  portal,
}) => {
  await portal.uploadFile(buildManifest('A1'), {
    clientId: (await createClient(company)).id,
    serviceDate: '2026-03-13',
  });

  expect(await listItems(company, importEndpoints.list)).toMatchObject([
    {state: 'review', clientName: 'Acme', serviceDate: '2026-03-13'},
  ]);
  expect(await listItems(company, shipmentEndpoints.list)).toEqual([]);
});

test("the Dashboard announces a client's upload, but not the office's own", async ({
  company,
  portal,
}) => {
  await uploadFile(company, buildManifest('B1'));
  const {id} = await portal.uploadFile(buildManifest('A1', 'A2'));

  expect(await listAnnouncedUploads(company)).toMatchObject([
    {
      id,
      clientName: 'Acme',
      fileName: 'orders.csv',
      rows: 2,
      needsColumnCheck: false,
    },
  ]);
});

test('a saved upload leaves the Dashboard', async ({company, portal}) => {
  await saveUpload(company, await portal.uploadFile(buildManifest('A1')));

  expect(await listAnnouncedUploads(company)).toEqual([]);
});

test('a file that is sent twice is one upload', async ({company, portal}) => {
  await Promise.all([
    portal.uploadFile(buildManifest('A1')),
    portal.uploadFile(buildManifest('A1')),
  ]);

  expect(await listAnnouncedUploads(company)).toHaveLength(1);
});

test("the client sees each unsaved row by its number in the file, without another client's name", async ({
  company,
  portal,
}) => {
  await createShipment(company, {
    trackingCode: 'TAKEN1',
    clientId: (await createClient(company)).id,
  });
  const upload = await portal.uploadFile(
    buildCsv(
      'Tracking,Address',
      `A1,${ADDRESS}`,
      'A2,',
      `TAKEN1,${ADDRESS}`,
      `A4,${ADDRESS}`,
    ),
  );
  await editImportRow(company, upload, 4, {excluded: true});
  await saveUpload(company, upload);

  const {text} = await portal.getPage(`/uploads/${upload.id}`);

  expect(text).toContain('4 Rows 1 Saved 3 Not saved');
  expect(text).toContain(
    'Row 3 A2 Address: missing Row 4 TAKEN1 This code is not available Row 5 A4 Your courier left it out',
  );
  expect(text).not.toContain('Globex');
});

test('a file that cannot be read is refused with the reason', async ({
  portal,
}) => {
  expect(await portal.uploadFile(buildCsv(''))).toMatchObject({
    status: 422,
    text: expect.stringContaining('The file has no rows'),
  });
});

test('a workbook with several sheets asks for one, and then takes it', async ({
  company,
  portal,
}) => {
  const rows = [
    ['Tracking', 'Address'],
    ['A1', ADDRESS],
  ];
  const workbook = buildWorkbook({Monday: rows, Tuesday: rows});

  const {text} = await portal.uploadFile(workbook);
  await portal.uploadFile(workbook, {sheetName: 'Tuesday'});

  expect(text).toContain('Sheet Monday Tuesday');
  expect(await listItems(company, importEndpoints.list)).toMatchObject([
    {sheetName: 'Tuesday'},
  ]);
});

test('a client has at most 10 uploads in review', async ({portal}) => {
  for (let index = 0; index < 10; index++) {
    await portal.uploadFile(buildManifest(`A${index}`));
  }

  expect((await portal.uploadFile(buildManifest('B1'))).text).toContain(
    'Too many files are waiting',
  );
});

test('an upload that nobody reviews for a week is shown as not saved', async ({
  server,
  portal,
}) => {
  const {pool, clock} = server.dependencies;
  server.advanceTime(-8 * DAY_MS);
  const {id} = await portal.uploadFile(buildManifest('A1'));
  server.resetTime();

  await updateExpiredUploads(pool, clock.now());

  expect((await portal.getPage(`/uploads/${id}`)).text).toContain(
    'did not review it within a week',
  );
});

test('an upload that the office moves to another client stays hidden from that client', async ({
  company,
  portal,
}) => {
  const otherClient = await createClient(company);
  const {id} = await saveUpload(
    company,
    await portal.uploadFile(buildManifest('A1')),
  );

  await company.dispatcher.request(savedImportEndpoints.move, {
    params: {id},
    body: {clientId: otherClient.id},
  });

  expect(
    (await (await openPortal(company, otherClient)).getPage(`/uploads/${id}`))
      .status,
  ).toBe(404);
});
