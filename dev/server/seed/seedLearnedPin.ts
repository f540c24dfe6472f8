import {createSeededRandom, getElement} from '@tramo/domain';
import {NEIGHBORHOODS} from '../../sample/streetGrid.ts';
import {
  closeRouteWithDeposit,
  dispatchShipments,
  receiveShipments,
  recordSampleProof,
} from './sampleOperations.ts';
import {createSampleShipments} from './sampleShipments.ts';
import type {SampleCompany} from './seedCompany.ts';

/** The sample has no address point for it. */
export const LEARNED_ADDRESS = {
  addressText: '8 Callejón Bolívar, Apto 2, San Juan',
  postalCode: '00909',
};
const DOOR = {lat: 18.4462, lng: -66.0648};

/** Seeds a past delivery from which the pin of `LEARNED_ADDRESS` is learned. */
export async function seedLearnedPin(
  sampleCompany: SampleCompany,
): Promise<void> {
  const company = {...sampleCompany, getRandom: createSeededRandom(3)};
  const shipments = await createSampleShipments(
    company,
    getElement(NEIGHBORHOODS, 0),
    1,
    LEARNED_ADDRESS,
  );
  await receiveShipments(company, shipments);
  const {id, stops} = await dispatchShipments(company, 'luis', shipments);
  await recordSampleProof(company, 'luis', getElement(stops, 0), {
    ...DOOR,
    overridden: true,
  });
  await closeRouteWithDeposit(company, id);
}
