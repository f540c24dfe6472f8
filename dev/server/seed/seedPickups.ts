import {
  getElement,
  locationEndpoints,
  type NewShipment,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {NEIGHBORHOODS} from '../../sample/streetGrid.ts';
import {dispatchShipments, receiveShipments} from './sampleOperations.ts';
import {createSampleShipments} from './sampleShipments.ts';
import type {SampleCompany} from './seedCompany.ts';
import {LEARNED_ADDRESS} from './seedLearnedPin.ts';

const SANTURCE_INDEX = 0;
const CONDADO_INDEX = 1;

const WAITING_BUSINESSES = [
  'Óptica Luzmar',
  'Boutique Marea',
  'Laboratorio Clínico Domenech',
  'Artesanías El Morro',
  'Librería Universitaria',
  'Ferretería El Coquí',
  'Joyería Ámbar',
  'Imprenta La Milla',
  'Café Adoquín',
  'Telas Doña Fela',
  'Panadería La Ceiba',
  'Floristería Flamboyán',
];
const ROUTED_BUSINESSES = [
  'Hotel Vista Laguna',
  'Galería Salitre',
  'Farmacia Magdalena',
  'Bicicletas Ashford',
];

/** The geocoder places these by street, by area, approximately and not at all. */
const IMPRECISE_ADDRESSES = [
  {
    addressText: '1570 Calle Canals, San Juan',
    postalCode: '00909',
  },
  {
    addressText: 'Residencial Las Casas, Edif. 12, San Juan',
    postalCode: '00909',
  },
  {
    addressText: 'Calle Duffaut, Edif. Los Robles, San Juan',
    postalCode: '00909',
  },
  {addressText: 'Sector La Loma, casa verde', postalCode: ''},
];
const CORRECTED_ADDRESS = {
  addressText: 'Callejón del Carmen, portón negro',
  postalCode: '00909',
};
const CORRECTED_POINT = {lat: 18.445, lng: -66.0663};

async function createShipment(
  company: SampleCompany,
  neighborhoodIndex: number,
  fields: Partial<NewShipment>,
): Promise<ShipmentWithBoxes> {
  const neighborhood = getElement(NEIGHBORHOODS, neighborhoodIndex);
  return getElement(
    await createSampleShipments(company, neighborhood, 1, fields),
    0,
  );
}

async function seedImpreciseDeliveries(company: SampleCompany): Promise<void> {
  const correctedShipment = await createShipment(
    company,
    SANTURCE_INDEX,
    CORRECTED_ADDRESS,
  );
  await company.getApi('manager').request(locationEndpoints.correct, {
    params: {id: correctedShipment.id},
    body: CORRECTED_POINT,
  });

  const shipments = [correctedShipment];
  for (const address of [...IMPRECISE_ADDRESSES, LEARNED_ADDRESS]) {
    shipments.push(await createShipment(company, SANTURCE_INDEX, address));
  }
  await receiveShipments(company, shipments);
}

/** Leaves pickups on the board and on the road, and a routable delivery of each location precision. */
export async function seedPickups(company: SampleCompany): Promise<void> {
  company.clock.setLocalTime('10:20');
  for (const [index, recipientName] of WAITING_BUSINESSES.entries()) {
    await createShipment(company, index % NEIGHBORHOODS.length, {
      type: 'pickup',
      recipientName,
    });
  }

  const pickups: ShipmentWithBoxes[] = [];
  for (const recipientName of ROUTED_BUSINESSES) {
    pickups.push(
      await createShipment(company, CONDADO_INDEX, {
        type: 'pickup',
        recipientName,
      }),
    );
  }
  await dispatchShipments(company, 'marisol', pickups);

  await seedImpreciseDeliveries(company);
}
