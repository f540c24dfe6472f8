import {once} from 'node:events';
import {
  companyEndpoints,
  getMediaId,
  importEndpoints,
  LIVE_CLOSE_CODES,
  LIVE_PATH,
  mediaEndpoints,
  USAGE_LIMITS,
  zoneEndpoints,
} from '@tramo/domain';
import {createRequestLimiter} from '@tramo/server/platform/http/createRequestLimiter.ts';
import {describe, expect, onTestFinished, vi} from 'vitest';
import {WebSocket} from 'ws';
import {
  listTemporaryFiles,
  startStalledUpload,
} from '../../../bench/support/startStalledUpload.ts';
import {test} from '../../support/apiTest.ts';
import {
  addCharge,
  buildManifest,
  createDispatchedStop,
  createRate,
  createShipment,
  createWebhook,
  readSampleImage,
  recordProof,
  uploadFile,
  uploadImage,
} from '../../support/builders.ts';

describe('requests', () => {
  async function getStatus(actor) {
    return (await actor.send(companyEndpoints.get)).status;
  }

  async function stallRequests(server, actor) {
    const closers = Array.from(
      {length: USAGE_LIMITS.concurrentRequests.limit},
      () =>
        startStalledUpload(
          server.url,
          actor.session.accessToken,
          Buffer.alloc(10),
        ),
    );
    const closeRequests = () => closers.forEach(closeUpload => closeUpload());
    onTestFinished(closeRequests);
    await expect
      .poll(() => listTemporaryFiles(server))
      .toHaveLength(closers.length);
    return closeRequests;
  }

  test('a user with 250 in flight gets 429 until they end, and another user does not', async ({
    server,
    company,
  }) => {
    const closeRequests = await stallRequests(server, company.driver);

    expect(await getStatus(company.driver)).toBe(429);
    expect(await getStatus(company.dispatcher)).toBe(200);
    closeRequests();
    await expect.poll(() => getStatus(company.driver)).toBe(200);
  });

  test('a caller with 30,000 in a minute is refused until the next minute', async () => {
    const getTime = vi.spyOn(performance, 'now').mockReturnValue(0);
    onTestFinished(() => getTime.mockRestore());
    const limiter = createRequestLimiter();
    const sendRequest = () => limiter.admitRequest('user', async () => {});
    for (let index = 0; index < 30_000; index++) {
      await sendRequest();
    }

    await expect(sendRequest()).rejects.toMatchObject({
      code: 'too_many_requests',
    });
    getTime.mockReturnValue(60_000);
    await expect(sendRequest()).resolves.toBeUndefined();
  });
});

test("a user's 51st socket is closed", async ({server, company}) => {
  function openSocket() {
    const socket = new WebSocket(server.url + LIVE_PATH);
    onTestFinished(() => socket.close());
    return socket.on('open', () =>
      socket.send(company.driver.session.accessToken),
    );
  }
  await Promise.all(
    Array.from({length: 50}, () => once(openSocket(), 'message')),
  );

  const [closeCode] = await once(openSocket(), 'close');

  expect(closeCode).toBe(LIVE_CLOSE_CODES.tooManySockets);
});

test('a 101st open import is refused until one is discarded', async ({
  company,
}) => {
  const file = buildManifest('A1');
  let batch;
  for (let index = 0; index < 100; index++) {
    batch = await uploadFile(company, file);
  }

  await expect(uploadFile(company, file)).rejects.toThrow(
    /status=429.*too_many_open_imports/,
  );
  await company.dispatcher.request(importEndpoints.discard, {params: batch});
  await expect(uploadFile(company, file)).resolves.toMatchObject({
    state: 'review',
  });
});

test("a shipment's 21st one-off charge is refused", async ({company}) => {
  const {id} = await createShipment(company);
  for (let index = 0; index < 20; index++) {
    await addCharge(company, id);
  }

  await expect(addCharge(company, id)).rejects.toThrow('too_many_charges');
});

test("a party's 2,001st rate is refused", async ({server, company}) => {
  await server.dependencies.pool.query(
    `INSERT INTO rates (company_id, party_type, party_id, unit, amount, currency, outcomes, effective_from, effective_to)
     SELECT $1, 'driver', $2, 'day', 1, 'USD', '{delivered}', date '2000-01-01' + number, date '2000-01-01' + number
     FROM generate_series(1, 2000) number`,
    [company.id, company.driver.user.id],
  );

  await expect(createRate(company)).rejects.toThrow('too_many_rates');
});

test('a 201st webhook is refused', async ({server, company}) => {
  const {id} = await createWebhook(company);
  await server.dependencies.pool.query(
    `INSERT INTO webhooks (company_id, id, client_id, url, signing_secret, created_at)
     SELECT company_id, gen_random_uuid(), client_id, url, signing_secret, created_at
     FROM webhooks, generate_series(2, 200) WHERE company_id = $1 AND id = $2`,
    [company.id, id],
  );

  await expect(createWebhook(company)).rejects.toThrow('too_many_webhooks');
});

test('a 501st zone is refused', async ({server, company}) => {
  await server.dependencies.pool.query(
    `INSERT INTO zones (company_id, id, name, postal_codes, active)
     SELECT $1, gen_random_uuid(), 'Zone ' || number, '{}', true FROM generate_series(1, 500) number`,
    [company.id],
  );

  const {status, body} = await company.admin.send(zoneEndpoints.create, {
    body: {name: 'One more'},
  });

  expect([status, body.error.code]).toEqual([413, 'too_many_zones']);
});

describe('a user with 2,500 uploads that no proof cites', () => {
  /** Returns the URL of the last upload. */
  async function reachMediaLimit({dependencies}, {id, driver}) {
    await dependencies.pool.query(
      `INSERT INTO media (company_id, id, uploader_id, media_type, sha256, created_at)
       SELECT $1, gen_random_uuid(), $2, 'image/png', '', $3 FROM generate_series(1, 2499)`,
      [id, driver.user.id, dependencies.clock.now()],
    );
    return uploadImage(driver);
  }

  test('cannot add another', async ({server, company}) => {
    await reachMediaLimit(server, company);

    await expect(uploadImage(company.driver)).rejects.toThrow(
      /status=429.*too_many_uncited_media/,
    );
  });

  test('can repeat one of them', async ({server, company}) => {
    const url = await reachMediaLimit(server, company);

    const {status} = await company.driver.send(mediaEndpoints.upload, {
      body: {id: getMediaId(url)},
      file: {name: 'photo.jpg', bytes: readSampleImage('doorstep.jpg')},
    });

    expect(status).toBe(201);
  });

  test('can add another once a proof cites one', async ({server, company}) => {
    const photoUrl = await reachMediaLimit(server, company);

    await recordProof(company.driver, await createDispatchedStop(company), {
      photoUrl,
    });

    await expect(uploadImage(company.driver)).resolves.toMatch('/media/');
  });
});
