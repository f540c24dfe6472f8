import {randomUUID} from 'node:crypto';
import {getMediaId, mediaEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  readSampleImage,
  sendProof,
  uploadImage,
} from '../../support/builders.ts';

const PHOTO = readSampleImage('doorstep.jpg');

function sendMedia(actor, bytes, id = randomUUID()) {
  return actor.send(mediaEndpoints.upload, {
    body: {id},
    file: {name: 'photo.jpg', bytes},
  });
}

function fetchMedia(actor, url) {
  return actor.send(mediaEndpoints.get, {params: {id: getMediaId(url)}});
}

test.for(['dispatcher', 'driver'])(
  'the %s reads the bytes that the driver uploaded',
  async (role, {company}) => {
    const url = await uploadImage(company.driver);

    const response = await fetchMedia(company[role], url);

    expect(PHOTO.equals(response.body)).toBe(true);
  },
);

test('another driver cannot read an upload', async ({company}) => {
  const url = await uploadImage(company.driver);

  const response = await fetchMedia(await company.createActor('driver'), url);

  expect(response.status).toBe(404);
});

test('a retried upload returns the same URL', async ({company}) => {
  const {body} = await sendMedia(company.driver, PHOTO);

  const response = await sendMedia(company.driver, PHOTO, body.id);

  expect(response).toMatchObject({status: 201, body});
});

test('refuses other bytes under a used id', async ({company}) => {
  const {body} = await sendMedia(company.driver, PHOTO);

  const response = await sendMedia(
    company.driver,
    readSampleImage('signature.png'),
    body.id,
  );

  expect(response.body.error.code).toBe('idempotency_conflict');
});

test('refuses content that is not an image, whatever its name', async ({
  company,
}) => {
  const response = await sendMedia(company.driver, Buffer.from('<svg/>'));

  expect(response.body.error.code).toBe('unsupported_media_type');
});

test("a proof cannot cite another user's upload", async ({company}) => {
  const stop = await createDispatchedStop(company);
  const photoUrl = await uploadImage(company.admin);

  const response = await sendProof(company.driver, stop, {photoUrl});

  expect(response.body.error).toMatchObject({
    code: 'not_found',
    details: {resource: 'media'},
  });
});
