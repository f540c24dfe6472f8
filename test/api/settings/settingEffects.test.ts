import {
  addDays,
  clientEndpoints,
  failureReasonEndpoints,
  importEndpoints,
  settingPreviewEndpoints,
  shipmentEndpoints,
  zoneEndpoints,
} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildCsv,
  buildManifest,
  createClient,
  createFailedRoute,
  createReturnedStop,
  createShipment,
  createZone,
  editShipment,
  getShipment,
  listItems,
  saveBatch,
  updateCompany,
  uploadFile,
} from '../../support/builders.ts';

async function listEffects(company, endpoint, body) {
  return (await company.admin.request(endpoint, {body})).effects;
}

async function getLastEvent(company, shipment) {
  return (await getShipment(company, shipment)).events.at(-1);
}

function updateZone(company, zone, body) {
  return company.admin.request(zoneEndpoints.update, {params: zone, body});
}

/** The zone has no area, so only the file puts the shipment there. */
async function importIntoNamedZone(company) {
  const zone = await createZone(company, {name: 'North', postalCodes: []});
  const batch = await uploadFile(
    company,
    buildCsv('Tracking,Address,Zone', 'A1,254 Calle Luna,North'),
  );
  await saveBatch(company, batch);
  const [shipment] = await listItems(company, shipmentEndpoints.list);
  return {zone, shipment};
}

describe('zones', () => {
  const {previewZone} = settingPreviewEndpoints;
  const NEW_ADDRESS = {addressText: '1 Calle Sol', postalCode: '00901'};

  test('the preview of a deactivation counts where the shipments would go', async ({
    company,
  }) => {
    const {id} = await createZone(company, {postalCodes: ['00901', '00907']});
    await createZone(company, {name: 'Condado', postalCodes: ['00907']});
    for (const postalCode of ['00901', '00901', '00907', '00911']) {
      await createShipment(company, {postalCode});
    }

    const effects = await listEffects(company, previewZone, {
      id,
      active: false,
    });

    expect(new Set(effects)).toEqual(
      new Set([
        {type: 'zone_removed', shipmentCount: 2},
        {type: 'zone_changed', shipmentCount: 1},
      ]),
    );
  });

  test('the preview of a new zone saves nothing', async ({company}) => {
    const shipment = await createShipment(company, {postalCode: '00901'});

    const effects = await listEffects(company, previewZone, {
      postalCodes: ['00901'],
    });

    expect(effects).toEqual([{type: 'zone_changed', shipmentCount: 1}]);
    expect((await getShipment(company, shipment)).zoneId).toBeNull();
  });

  test("a reactivated zone gets a file's shipments back", async ({company}) => {
    const {zone, shipment} = await importIntoNamedZone(company);

    await updateZone(company, zone, {active: false});
    await updateZone(company, zone, {active: true});

    expect(await getShipment(company, shipment)).toMatchObject({
      zoneId: zone.id,
      events: [
        {type: 'manifested'},
        {type: 'zone_changed'},
        {type: 'zone_changed', details: {zoneName: 'North'}},
      ],
    });
  });

  test('a reactivated zone takes precedence over a newer one again', async ({
    company,
  }) => {
    const olderZone = await createZone(company, {active: false});
    await createZone(company, {name: 'Metro'});
    const shipment = await createShipment(company, {postalCode: '00901'});

    await updateZone(company, olderZone, {active: true});

    expect((await getShipment(company, shipment)).zoneId).toBe(olderZone.id);
  });

  test('a zone from a file follows a new address', async ({company}) => {
    const {shipment} = await importIntoNamedZone(company);
    const {id} = await createZone(company);

    expect((await editShipment(company, shipment, NEW_ADDRESS)).zoneId).toBe(
      id,
    );
  });
});

describe('the company', () => {
  const {previewCompany} = settingPreviewEndpoints;

  /** 18 hours ahead of the test company's morning. */
  const NEXT_DAY_ZONE = {timeZone: 'Pacific/Kiritimati'};

  function createShipmentForTomorrow(company) {
    return createShipment(company, {serviceDate: addDays(company.today, 1)});
  }

  test('the preview of a time zone gives the new date and what becomes due', async ({
    company,
  }) => {
    const {serviceDate} = await createShipmentForTomorrow(company);
    await createShipment(company);

    expect(await listEffects(company, previewCompany, NEXT_DAY_ZONE)).toEqual([
      {type: 'today_moved_forward', shipmentCount: 1, today: serviceDate},
    ]);
  });

  test('the timeline records a time zone that made a shipment due', async ({
    company,
  }) => {
    const shipment = await createShipmentForTomorrow(company);

    await updateCompany(company, NEXT_DAY_ZONE);

    expect((await getLastEvent(company, shipment)).type).toBe(
      'today_moved_forward',
    );
  });

  test.for([
    [1, [{type: 'attempt_limit_lowered', shipmentCount: 1}]],
    [2, []],
  ])(
    'after one failure, the preview of maxAttempts=%i is %j',
    async ([maxAttempts, expectedEffects], {company}) => {
      await createReturnedStop(company);

      expect(
        await listEffects(company, previewCompany, {maxAttempts}),
      ).toMatchObject(expectedEffects);
    },
  );

  test('the timeline records a limit that left a shipment no attempt', async ({
    company,
  }) => {
    const {shipment} = await createReturnedStop(company);

    await updateCompany(company, {maxAttempts: 1});

    expect((await getLastEvent(company, shipment)).type).toBe(
      'attempt_limit_lowered',
    );
  });
});

describe('an inactive client', () => {
  function deactivateClient(company) {
    return company.admin.request(clientEndpoints.update, {
      params: company.client,
      body: {active: false},
    });
  }

  test.for([
    ['shipment', company => createShipment(company)],
    ['file', company => uploadFile(company, buildManifest('A1'))],
  ])('takes no new %s', async ([, sendRequest], {company}) => {
    await deactivateClient(company);

    await expect(sendRequest(company)).rejects.toThrow('client_inactive');
  });

  test('takes no rows of an import that was already open', async ({
    company,
  }) => {
    const batch = await uploadFile(company, buildManifest('A1'));
    await deactivateClient(company);

    const {body} = await company.admin.send(importEndpoints.save, {
      params: batch,
      body: {},
    });

    expect(body.error.code).toBe('client_inactive');
  });

  test("takes no other client's shipment", async ({company}) => {
    const {id} = await createClient(company, {name: 'Former', active: false});
    const shipment = await createShipment(company);

    await expect(
      editShipment(company, shipment, {clientId: id}),
    ).rejects.toThrow('client_inactive');
  });

  test('keeps its shipments editable', async ({company}) => {
    const shipment = await createShipment(company);
    await deactivateClient(company);
    const changes = {clientId: company.client.id, notes: 'Blue gate'};

    expect(await editShipment(company, shipment, changes)).toMatchObject(
      changes,
    );
  });
});

test('a used failure reason is deactivated, also after a change of its label', async ({
  company,
}) => {
  await createFailedRoute(company);
  const [reason] = await listItems(company, failureReasonEndpoints.list);
  await company.admin.request(failureReasonEndpoints.update, {
    params: reason,
    body: {label: 'No answer'},
  });

  const result = await company.admin.request(failureReasonEndpoints.delete, {
    params: reason,
  });

  expect(result).toMatchObject({deleted: false, active: false});
});
