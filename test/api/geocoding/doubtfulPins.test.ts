import {pinEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildCsv,
  cancelShipment,
  createShipment,
  getShipment,
  saveBatch,
  uploadFile,
} from '../../support/builders.ts';
import {
  APARTMENT,
  CALLE_LUNA,
  CORRECTED_PIN,
  LAS_LOMAS,
  LAS_LOMAS_DOOR,
} from '../../support/builders/pins.ts';

describe('the queue of doubtful pins', () => {
  function uploadBuildingRows(company) {
    return uploadFile(
      company,
      buildCsv(
        'Tracking,Recipient,Address,ZIP',
        `A1,Rita,"${LAS_LOMAS.addressText}",00921`,
        `A2,Nora,"${APARTMENT.addressText}",00921`,
        'A3,Sara,7 Calle Amapola,00921',
      ),
    );
  }

  test('lists each building once', async ({company}) => {
    const {id} = await createShipment(company, LAS_LOMAS);
    await createShipment(company, APARTMENT);
    await createShipment(company);
    await cancelShipment(company, await createShipment(company, CALLE_LUNA));

    expect(
      await company.dispatcher.request(pinEndpoints.listDoubtful),
    ).toMatchObject({
      shipmentCount: 2,
      items: [{shipmentId: id, shipmentCount: 2}],
    });
  });

  test('can be limited to a saved import', async ({company}) => {
    await createShipment(company, CALLE_LUNA);
    const batch = await uploadBuildingRows(company);
    await saveBatch(company, batch);

    const {items} = await company.dispatcher.request(
      pinEndpoints.listDoubtful,
      {query: {importId: batch.id}},
    );

    expect(items.map(item => item.trackingCode)).toEqual(['A1', 'A3']);
  });

  test("lists an open import's rows", async ({company}) => {
    const {items} = await company.dispatcher.request(
      pinEndpoints.listDoubtfulRows,
      {params: await uploadBuildingRows(company)},
    );

    expect(items).toMatchObject([
      {row: 1, shipmentCount: 2},
      {row: 3, shipmentCount: 1},
    ]);
  });

  test("a row's correction reaches the rows and shipments of its building", async ({
    company,
  }) => {
    const shipment = await createShipment(company, LAS_LOMAS);
    const {id} = await uploadBuildingRows(company);

    const batch = await company.dispatcher.request(pinEndpoints.correctRow, {
      params: {id, row: 1},
      body: LAS_LOMAS_DOOR,
    });

    expect(batch.precisionCounts).toMatchObject({manual: 2, area: 1});
    expect(await getShipment(company, shipment)).toMatchObject(CORRECTED_PIN);
  });
});
