import {randomUUID} from 'node:crypto';
import {mediaEndpoints, proofEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  readSampleImage,
  recordDelivery,
  recordPickup,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';

const SIGNATURE = readSampleImage('signature.png');
const UNREADABLE_NOTICE = 'The image could not be read.';

function fetchPdf(company, proof, query = {}) {
  return company.dispatcher.request(proofEndpoints.getPdf, {
    params: proof,
    query,
  });
}

test("states the receiver, the position and the time in the company's zone", async ({
  company,
}) => {
  const proof = await recordDelivery(company, {
    receiverName: 'Begoña Núñez',
    at: '2027-01-07T15:51:00Z',
  });

  const text = await extractPdfText(await fetchPdf(company, proof));

  expect(text).toContain('Received by Begoña Núñez');
  expect(text).toContain('18.450000, -66.070000');
  expect(text).toContain('11:51:00 AM');
});

test('is in Spanish on request', async ({company}) => {
  const proof = await recordDelivery(company);

  const text = await extractPdfText(
    await fetchPdf(company, proof, {locale: 'es'}),
  );

  expect(text).toContain('Prueba de entrega');
});

test('holds the photo and the signature', async ({company}) => {
  const stop = await createDispatchedStop(company, {type: 'pickup'});

  const bytes = await fetchPdf(
    company,
    await recordPickup(company.driver, stop),
  );

  expect(Buffer.from(bytes).includes(readSampleImage('doorstep.jpg'))).toBe(
    true,
  );
  expect(await extractPdfText(bytes)).toMatch(/Photo Signature [0-9a-f]{8}-/);
});

test("names a pickup's extra and missing boxes", async ({company}) => {
  const stop = await createDispatchedStop(company, {
    type: 'pickup',
    barcodes: ['B1', 'B2'],
  });
  const proof = await recordPickup(company.driver, stop, [
    {boxId: stop.shipment.boxes[0].id},
    {code: 'SENDER9'},
  ]);

  const text = await extractPdfText(await fetchPdf(company, proof));

  expect(text).toContain('Extra boxes SENDER9 Not collected B2');
});

test('says that a proof is not applied', async ({company}) => {
  const proof = await recordDelivery(company, {requestReview: true});

  expect(await extractPdfText(await fetchPdf(company, proof))).toContain(
    'pending review',
  );
});

test.for([
  ['a truncated JPEG', readSampleImage('doorstep.jpg').subarray(0, 60)],
  ['a truncated PNG', SIGNATURE.subarray(0, 2000)],
  ['a PNG with damaged pixels', Buffer.from(SIGNATURE).fill(0xff, 1000, 2000)],
  ['a PNG with huge dimensions', Buffer.from(SIGNATURE).fill(0x7f, 16, 24)],
])('shows a notice in place of %s', async ([, bytes], {company}) => {
  const {url} = await company.driver.request(mediaEndpoints.upload, {
    body: {id: randomUUID()},
    file: {name: 'image', bytes},
  });
  const proof = await recordDelivery(company, {photoUrl: url});

  expect(await extractPdfText(await fetchPdf(company, proof))).toContain(
    UNREADABLE_NOTICE,
  );
});
