import {locationEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  createShipment,
  createZone,
  DESTINATION,
  getShipment,
  offsetNorth,
  recordFailure,
  recordProof,
} from '../../support/builders.ts';
import {createTestCompany} from '../../support/testCompany.ts';

const POINT = {lat: 18.2, lng: -66.5};
const UNLOCATED_FIELDS = {
  addressText: 'Sector La Loma, casa verde',
  lat: null,
  lng: null,
};

function sendCorrection({dispatcher}, shipment, body = POINT) {
  return dispatcher.send(locationEndpoints.correct, {params: shipment, body});
}

describe('a correction', () => {
  test('sets the point with precision manual, and enters the history', async ({
    company,
  }) => {
    const shipment = await createShipment(company, UNLOCATED_FIELDS);

    await sendCorrection(company, shipment);

    expect(await getShipment(company, shipment)).toMatchObject({
      ...POINT,
      precision: 'manual',
      events: [{type: 'manifested'}, {type: 'location_corrected'}],
    });
  });

  test('locates a later shipment to the same address', async ({company}) => {
    await sendCorrection(
      company,
      await createShipment(company, UNLOCATED_FIELDS),
    );

    expect(await createShipment(company, UNLOCATED_FIELDS)).toMatchObject({
      ...POINT,
      precision: 'manual',
    });
  });

  test('moves the shipment to the zone of the new point', async ({company}) => {
    await createZone(company, {
      name: 'Montaña',
      polygon: [
        [18.1, -66.6],
        [18.3, -66.6],
        [18.2, -66.4],
      ],
    });

    const {body} = await sendCorrection(company, await createShipment(company));

    expect(body.zoneName).toBe('Montaña');
  });

  test('is refused after delivery', async ({company}) => {
    const stop = await createDispatchedStop(company);
    await recordProof(company.driver, stop);

    expect((await sendCorrection(company, stop.shipment)).body.error.code).toBe(
      'invalid_shipment_state',
    );
  });

  test('refuses a latitude out of range', async ({company}) => {
    const response = await sendCorrection(
      company,
      await createShipment(company),
      {lat: 91, lng: 0},
    );

    expect(response.body.error.details.fields).toEqual(['lat']);
  });
});

describe('the position of an earlier proof', () => {
  async function getProofPosition(company, addressText) {
    const params = await createShipment(company, {addressText});
    return (
      await company.dispatcher.request(locationEndpoints.getProofPosition, {
        params,
      })
    ).position;
  }

  test('is found without regard to letter case and accents', async ({
    company,
  }) => {
    const point = offsetNorth(DESTINATION, 80);
    await recordProof(
      company.driver,
      await createDispatchedStop(company, {addressText: '12 Calle Loíza'}),
      point,
    );

    expect(await getProofPosition(company, '12 CALLE LOIZA')).toMatchObject({
      point,
    });
  });

  test('does not come from another address', async ({company}) => {
    await recordProof(
      company.driver,
      await createDispatchedStop(company, {addressText: '12 Calle Sol'}),
    );

    expect(await getProofPosition(company, '14 Calle Sol')).toBeNull();
  });

  test('does not come from a failed visit', async ({company}) => {
    await recordFailure(
      company.driver,
      await createDispatchedStop(company, {addressText: '12 Calle Sol'}),
    );

    expect(await getProofPosition(company, '12 Calle Sol')).toBeNull();
  });

  test('does not come from another company', async ({server, company}) => {
    await recordProof(
      company.driver,
      await createDispatchedStop(company, {addressText: '12 Calle Sol'}),
    );

    expect(
      await getProofPosition(await createTestCompany(server), '12 Calle Sol'),
    ).toBeNull();
  });
});
