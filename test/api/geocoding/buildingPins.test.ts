import {upgradeLocationCorrections} from '@tramo/server/shipments/upgradeLocationCorrections.ts';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  correctLocation,
  createShipment,
  createZone,
  DESTINATION,
  editShipment,
  getShipment,
  PONCE,
} from '../../support/builders.ts';
import {
  APARTMENT,
  CALLE_LUNA,
  CORRECTED_PIN,
  deliverToLasLomas,
  LAS_LOMAS,
  LAS_LOMAS_DOOR,
} from '../../support/builders/pins.ts';

async function createCorrectedShipment(company, fields = LAS_LOMAS) {
  return correctLocation(
    company,
    await createShipment(company, fields),
    LAS_LOMAS_DOOR,
  );
}

describe('a correction', () => {
  test.for([
    ['Urb. Las Lomas, Calle 31 A17, San Juan', '00921'],
    ['Urb. Las Lomas, Calle 31 A 17, San Juan', '00921'],
    ['Urb. Las Lomas, C/ 31 A-17, San Juan', '00921'],
    ['Urb. Las Lomas, Calle 31 A-17, San Juan, PR', '00921'],
    ['Urb. Las Lomas, Calle 31 A-17, San Juan, PR 00921', ''],
    ['Urb. Las Lomas, Calle 31 A-17, San Juan', ''],
    ['Urb. Las Lomas, Calle 31 A-17', '00921'],
    [APARTMENT.addressText, '00921'],
  ])(
    'applies to "%s" with the postal code "%s"',
    async ([addressText, postalCode], {company}) => {
      await createCorrectedShipment(company);

      expect(
        await createShipment(company, {...LAS_LOMAS, addressText, postalCode}),
      ).toMatchObject(CORRECTED_PIN);
    },
  );

  test('moves the open shipments of the building only', async ({company}) => {
    const apartment = await createShipment(company, APARTMENT);
    const neighbor = await createShipment(company, {
      ...LAS_LOMAS,
      addressText: 'Urb. Las Lomas, Calle 31 B-17, San Juan',
    });

    await createCorrectedShipment(company);

    expect(await getShipment(company, apartment)).toMatchObject(CORRECTED_PIN);
    expect((await getShipment(company, neighbor)).precision).toBe('area');
  });

  test('without a house number applies to its recipient', async ({company}) => {
    await createCorrectedShipment(company, CALLE_LUNA);

    expect(
      await createShipment(company, {
        ...CALLE_LUNA,
        recipientName: 'RITA RECIPIENT',
      }),
    ).toMatchObject(CORRECTED_PIN);
  });

  test.for([
    ['another recipient', 'Rita Recipient', 'Nora Neighbor'],
    ['another unnamed recipient', '', ''],
  ])(
    'without a house number does not apply to %s',
    async ([, correctedName, recipientName], {company}) => {
      await createCorrectedShipment(company, {
        ...CALLE_LUNA,
        recipientName: correctedName,
      });

      expect(
        await createShipment(company, {
          ...CALLE_LUNA,
          ...DESTINATION,
          recipientName,
        }),
      ).toMatchObject({...DESTINATION, precision: 'exact'});
    },
  );
});

describe('an edit of the address', () => {
  test('keeps the pin when it adds an apartment', async ({company}) => {
    const shipment = await createShipment(company, {
      ...LAS_LOMAS,
      ...DESTINATION,
    });

    expect(
      await editShipment(company, shipment, {
        addressText: APARTMENT.addressText,
      }),
    ).toMatchObject({...DESTINATION, precision: 'exact'});
  });

  test.for([{}, {postalCode: '00909'}])(
    'takes the postal code, zone and pin of the new text, when sent with %j',
    async (fields, {company}) => {
      const zone = await createZone(company, {
        name: 'Ponce',
        postalCodes: ['00730'],
      });
      const shipment = await createShipment(company, {
        addressText: '80 Calle Reina, San Juan, PR 00909',
      });

      expect(
        await editShipment(company, shipment, {
          ...fields,
          addressText: '80 Calle Reina, Ponce, PR 00730',
        }),
      ).toMatchObject({
        postalCode: '00730',
        zoneId: zone.id,
        precision: 'area',
        lng: expect.closeTo(PONCE.pin.lng, 1),
      });
    },
  );

  test('drops the postal code of the former city', async ({company}) => {
    const shipment = await createShipment(company, LAS_LOMAS);

    expect(
      (await editShipment(company, shipment, {addressText: PONCE.addressText}))
        .postalCode,
    ).toBe('');
  });

  test('drops the learned pin of the former building', async ({company}) => {
    await deliverToLasLomas(company);
    const shipment = await createShipment(company, LAS_LOMAS);

    expect(
      await editShipment(company, shipment, {
        addressText: '7 Calle Amapola, San Juan',
      }),
    ).toMatchObject({precision: 'area', pinVisit: null});
  });
});

describe('a correction of version 1.0.0', () => {
  const LAS_LOMAS_KEY = 'urbanizacion las lomas street 31 a-17 san juan 00921';

  async function upgradeCorrection(
    {dependencies: {pool}},
    company,
    addressKey,
  ) {
    await pool.query('DELETE FROM location_corrections WHERE company_id = $1', [
      company.id,
    ]);
    await pool.query(
      'INSERT INTO location_corrections (company_id, address_key, lat, lng) VALUES ($1, $2, $3, $4)',
      [company.id, addressKey, LAS_LOMAS_DOOR.lat, LAS_LOMAS_DOOR.lng],
    );
    await upgradeLocationCorrections(pool);
  }

  test('applies to the whole building after the upgrade', async ({
    server,
    company,
  }) => {
    await createCorrectedShipment(company);

    await upgradeCorrection(server, company, LAS_LOMAS_KEY);

    expect(await createShipment(company, APARTMENT)).toMatchObject(
      CORRECTED_PIN,
    );
  });

  test('still applies when no shipment has its address', async ({
    server,
    company,
  }) => {
    await upgradeCorrection(server, company, LAS_LOMAS_KEY);

    expect(await createShipment(company, LAS_LOMAS)).toMatchObject(
      CORRECTED_PIN,
    );
  });

  test('without a house number stays with its recipient', async ({
    server,
    company,
  }) => {
    await createCorrectedShipment(company, CALLE_LUNA);

    await upgradeCorrection(server, company, 'street luna san juan 00901');

    expect(await createShipment(company, CALLE_LUNA)).toMatchObject(
      CORRECTED_PIN,
    );
    expect(
      await createShipment(company, {
        ...CALLE_LUNA,
        ...DESTINATION,
        recipientName: 'Nora Neighbor',
      }),
    ).toMatchObject(DESTINATION);
  });
});
