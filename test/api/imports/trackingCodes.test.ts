import {clientEndpoints, importEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildManifest,
  createClient,
  createSavedImport,
  createShipment,
  uploadFile,
} from '../../support/builders.ts';

const USPS_NUMBER = '9400100000000000000011';
const USPS_SPELLINGS = [
  '9400 1000 0000 0000 0000 11',
  `42000901${USPS_NUMBER}`,
];

function setCodePrefix(actor, batch, codePrefix) {
  return actor.request(importEndpoints.setCodePrefix, {
    params: batch,
    body: {codePrefix},
  });
}

function updateClient({admin, client}, body) {
  return admin.request(clientEndpoints.update, {params: client, body});
}

describe('code prefix', () => {
  async function uploadCollidingFile(company) {
    const {id: clientId} = await createClient(company);
    await createShipment(company, {clientId, trackingCode: '#1001'});
    return uploadFile(company, buildManifest('#1001'));
  }

  test("is offered for another client's code", async ({company}) => {
    const {errors} = await uploadCollidingFile(company);

    expect(errors).toMatchObject([
      {code: 'code_in_use', needsCodePrefix: true},
    ]);
  });

  test('a dispatcher sets it from the review, which makes the row valid', async ({
    company,
  }) => {
    const batch = await uploadCollidingFile(company);

    const {previewRows} = await setCodePrefix(company.dispatcher, batch, 'AC-');

    expect(previewRows).toMatchObject([
      {trackingCode: 'AC-#1001', originalCode: '#1001'},
    ]);
  });

  test('a dispatcher cannot replace it', async ({company}) => {
    await updateClient(company, {codePrefix: 'AC-'});
    const batch = await uploadFile(company, buildManifest('#1001'));

    await expect(
      setCodePrefix(company.dispatcher, batch, 'X-'),
    ).rejects.toThrow('forbidden');
  });

  test('two clients cannot share it', async ({company}) => {
    await createClient(company, {codePrefix: 'AC-'});

    await expect(updateClient(company, {codePrefix: 'ac-'})).rejects.toThrow(
      'code_prefix_in_use',
    );
  });

  test('a blank one is removed', async ({company}) => {
    await updateClient(company, {codePrefix: 'AC-'});

    const {codePrefix} = await updateClient(company, {codePrefix: ' '});

    expect(codePrefix).toBeNull();
  });

  test.for([
    ['#1001', 'AC-#1001'],
    ['ac-#1001', 'ac-#1001'],
    [USPS_NUMBER, USPS_NUMBER],
  ])(
    'a shipment entered as %s is saved as %s',
    async ([trackingCode, expected], {company}) => {
      await updateClient(company, {codePrefix: 'AC-'});

      const shipment = await createShipment(company, {trackingCode});

      expect(shipment.trackingCode).toBe(expected);
    },
  );

  test.for([
    [null, 'AC-'],
    ['AC-', 'AC-'],
    ['AC-', 'NEW-'],
    ['AC-', null],
  ])(
    'a row saved with %s is known when it is sent again with %s',
    async ([oldPrefix, newPrefix], {company}) => {
      await updateClient(company, {codePrefix: oldPrefix});
      await createSavedImport(company, buildManifest('#1001'));
      await updateClient(company, {codePrefix: newPrefix});

      const {errors} = await uploadFile(company, buildManifest('#1001'));

      expect(errors).toMatchObject([{code: 'already_imported'}]);
    },
  );
});

describe.for(USPS_SPELLINGS)(
  'the spelling %s of a carrier number',
  spelling => {
    test('is a duplicate within a file', async ({company}) => {
      const {errors} = await uploadFile(
        company,
        buildManifest(USPS_NUMBER, spelling),
      );

      expect(errors).toMatchObject([{code: 'duplicate_in_file', row: 2}]);
    });

    test('is known in a later file', async ({company}) => {
      await createSavedImport(company, buildManifest(spelling));

      const {errors} = await uploadFile(company, buildManifest(USPS_NUMBER));

      expect(errors).toMatchObject([{code: 'already_imported'}]);
    });

    test('is refused for a new shipment', async ({company}) => {
      await createShipment(company, {trackingCode: USPS_NUMBER});

      await expect(
        createShipment(company, {trackingCode: spelling}),
      ).rejects.toThrow('code_in_use');
    });
  },
);
