import {rename, rm, utimes, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {getMediaId, mediaEndpoints, proofEndpoints} from '@tramo/domain';
import {prepareMediaDirectory} from '@tramo/server/app/prepareMediaDirectory.ts';
import {removeAbandonedMediaJob} from '@tramo/server/operations/media/removeAbandonedMedia.ts';
import {createLogger} from '@tramo/server/platform/createLogger.ts';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {
  listTemporaryFiles,
  startStalledUpload,
} from '../../../bench/support/startStalledUpload.ts';
import {
  createDispatchedStop,
  recordProof,
  uploadImage,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';
import {startIsolatedServer} from '../../support/startIsolatedServer.ts';
import {DAY_MS} from '../../support/testClock.ts';
import {createTestCompany} from '../../support/testCompany.ts';

// These tests damage the media directory and delete media of every company, so they have a server of their own.
let server;
let company;

beforeAll(async () => {
  server = await startIsolatedServer({logger: createLogger('silent')});
});

beforeEach(async () => {
  company = await createTestCompany(server);
});

afterAll(() => server.stopServer());

async function recordProofWithPhoto() {
  return recordProof(company.driver, await createDispatchedStop(company), {
    photoUrl: await uploadImage(company.driver),
  });
}

async function getMediaStatus(url) {
  const {status} = await company.admin.send(mediaEndpoints.get, {
    params: {id: getMediaId(url)},
  });
  return status;
}

describe('with the media directory absent', () => {
  beforeEach(async () => {
    const movedDirectory = `${server.mediaDirectory}-moved`;
    await rename(server.mediaDirectory, movedDirectory);
    return () => rename(movedDirectory, server.mediaDirectory);
  });

  test('an upload gets 503', async () => {
    await expect(uploadImage(company.driver)).rejects.toThrow('status=503');
  });

  test('/health returns 503', async () => {
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
  });
});

test.each(['ENOSPC', 'EROFS', 'EACCES'])(
  'an upload that fails with %s gets 503 and leaves no file',
  async code => {
    const saveMedia = vi
      .spyOn(server.dependencies.mediaStore, 'saveMedia')
      .mockRejectedValue(Object.assign(new Error(code), {code}));
    onTestFinished(() => saveMedia.mockRestore());

    await expect(uploadImage(company.driver)).rejects.toThrow('status=503');
    expect(await listTemporaryFiles(server)).toEqual([]);
  },
);

test('a stalled upload waits on disk, and is removed when its client disconnects', async () => {
  const closeUpload = startStalledUpload(
    server.url,
    company.driver.session.accessToken,
    Buffer.alloc(100_000),
  );
  await expect.poll(() => listTemporaryFiles(server)).toHaveLength(1);

  closeUpload();

  await expect.poll(() => listTemporaryFiles(server)).toEqual([]);
});

test('start-up names a media directory that cannot be written', async () => {
  const directory = path.join(import.meta.filename, 'media');

  await expect(prepareMediaDirectory(directory)).rejects.toThrow(
    `MEDIA_DIRECTORY: cannot write to ${directory}`,
  );
});

describe("with a proof's photo missing", () => {
  let proof;

  beforeEach(async () => {
    proof = await recordProofWithPhoto();
    await rm(path.join(server.mediaDirectory, company.id), {recursive: true});
  });

  test('its PDF has a notice in its place', async () => {
    const bytes = await company.admin.request(proofEndpoints.getPdf, {
      params: proof,
    });

    expect(await extractPdfText(bytes)).toContain(
      'The image could not be read.',
    );
  });

  test('the photo gets 404', async () => {
    expect(await getMediaStatus(proof.photoUrl)).toBe(404);
  });
});

describe('the cleanup', () => {
  function runCleanup(dayCount) {
    const {dependencies} = server;
    const now = new Date(
      dependencies.clock.now().getTime() + dayCount * DAY_MS,
    );
    return removeAbandonedMediaJob.run({
      ...dependencies,
      clock: {now: () => now},
    });
  }

  test.each([
    [29, 200],
    [31, 404],
  ])(
    'after %i days leaves an uncited upload with status %i',
    async (dayCount, expectedStatus) => {
      const url = await uploadImage(company.driver);

      await runCleanup(dayCount);

      expect(await getMediaStatus(url)).toBe(expectedStatus);
    },
  );

  test("keeps a proof's photo", async () => {
    const {photoUrl} = await recordProofWithPhoto();

    await runCleanup(31);

    expect(await getMediaStatus(photoUrl)).toBe(200);
  });

  test('removes an old temporary file, and not one in use', async () => {
    const {mediaStore} = server.dependencies;
    const oldPath = mediaStore.createTemporaryPath();
    const newPath = mediaStore.createTemporaryPath();
    await Promise.all([writeFile(oldPath, ''), writeFile(newPath, '')]);
    onTestFinished(() => rm(newPath));
    await utimes(oldPath, 0, 0);

    await runCleanup(0);

    expect(await listTemporaryFiles(server)).toEqual([path.basename(newPath)]);
  });
});
