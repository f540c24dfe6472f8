import {
  getMediaId,
  handoverEndpoints,
  mediaEndpoints,
  proofEndpoints,
} from '@tramo/domain';
import {removeMediaFilesJob} from '@tramo/server/operations/media/removeUncitedMedia.ts';
import {computeSha256} from '@tramo/server/platform/computeSha256.ts';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createReceivedShipment,
  deliverWithPhoto,
  eraseRecipients,
  handOverShipments,
  readSampleImage,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';
import {runQueuedJobs} from '../../support/runQueuedJobs.ts';

async function getMediaStatus(company, url) {
  return (
    await company.admin.send(mediaEndpoints.get, {
      params: {id: getMediaId(url)},
    })
  ).status;
}

test('the photo is deleted from the disk', async ({server, company}) => {
  const {shipment, proof} = await deliverWithPhoto(company);

  await eraseRecipients(company, shipment);
  await runQueuedJobs(server, company, removeMediaFilesJob);

  expect(await getMediaStatus(company, proof.photoUrl)).toBe(404);
  await expect(
    server.dependencies.mediaStore.readMedia(
      company.id,
      computeSha256(readSampleImage('doorstep.jpg')),
    ),
  ).resolves.toBeNull();
});

test("another shipment's photo with the same bytes stays readable", async ({
  server,
  company,
}) => {
  const {shipment} = await deliverWithPhoto(company);
  const other = await deliverWithPhoto(company);

  await eraseRecipients(company, shipment);
  await runQueuedJobs(server, company, removeMediaFilesJob);

  expect(await getMediaStatus(company, other.proof.photoUrl)).toBe(200);
});

test("a handover's signature is erased with the last of its shipments", async ({
  company,
}) => {
  const shipments = [
    await createReceivedShipment(company),
    await createReceivedShipment(company),
  ];
  const {signatureUrl} = await handOverShipments(
    company,
    'customer',
    ...shipments,
  );

  const statuses = [];
  for (const shipment of shipments) {
    await eraseRecipients(company, shipment);
    statuses.push(await getMediaStatus(company, signatureUrl));
  }

  expect(statuses).toEqual([200, 404]);
});

test('the receipt of an erased handover has the code and no name', async ({
  company,
}) => {
  const shipment = await createReceivedShipment(company);
  const handover = await handOverShipments(company, 'customer', shipment);
  await eraseRecipients(company, shipment);

  const text = await extractPdfText(
    await company.admin.request(handoverEndpoints.getPdf, {params: handover}),
  );

  expect(text).toContain(shipment.trackingCode);
  expect(text).not.toMatch(/Hugo|Rita/);
});

test('the PDF of an erased proof says so', async ({company}) => {
  const {shipment, proof} = await deliverWithPhoto(company);
  await eraseRecipients(company, shipment);

  const text = await extractPdfText(
    await company.admin.request(proofEndpoints.getPdf, {params: proof}),
  );

  expect(text).toContain("The recipient's details");
  expect(text).not.toMatch(/Rita|Luna/);
});
