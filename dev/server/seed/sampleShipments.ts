import {
  getElement,
  newShipmentSchema,
  type NewShipment,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {createShipments} from '@tramo/server/shipments/createShipments.ts';
import {locateShipments} from '@tramo/server/shipments/locateShipments.ts';
import {getShipments} from '@tramo/server/shipments/shipmentQueries.ts';
import {listGridAddresses, type Neighborhood} from '../../sample/streetGrid.ts';
import type {SampleCompany} from './seedCompany.ts';

const FIRST_NAMES =
  'Ana Carmen Edwin Gloria Héctor Iris Jorge Lourdes Miguel Noemí Pedro Rafael Ramón Sonia Teresa Wanda'.split(
    ' ',
  );
const LAST_NAMES =
  'Alicea Beltrán Carrasquillo Delgado Figueroa Maldonado Meléndez Montalvo Nieves Pagán Quiñones Santaella'.split(
    ' ',
  );
const BOX_COUNTS = [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 2, 3];
const NOTES = [
  '',
  '',
  '',
  '',
  '',
  'Llamar antes de llegar',
  'Dejar con el guardia',
  'Portón azul, tocar el timbre',
];

/** The terms of the first shipments in every `TERMS_CYCLE_LENGTH`. The others have no window and nothing to collect. */
const TERMS: Partial<NewShipment>[] = [
  {},
  {windowStart: '14:00', windowEnd: '18:00'},
  {collectAmount: '45.50'},
  {windowStart: '08:00', windowEnd: '15:00', collectAmount: '18.75'},
];
const TERMS_CYCLE_LENGTH = 20;

/** Creates manifested shipments with invented recipients on the neighborhood's streets. */
export async function createSampleShipments(
  {clients, getRandom, runCommandAs}: SampleCompany,
  neighborhood: Neighborhood,
  count: number,
  overrides: Partial<NewShipment> = {},
): Promise<ShipmentWithBoxes[]> {
  function getRandomInteger(limit: number): number {
    return Math.floor(getRandom() * limit);
  }

  function pickElement<Element>(elements: Element[]): Element {
    return getElement(elements, getRandomInteger(elements.length));
  }

  const addresses = listGridAddresses(neighborhood);
  const newShipments = Array.from({length: count}, (_, index) => {
    const client = pickElement(clients);
    const {houseNumber, street, postalCode} = pickElement(addresses);
    const boxCount = pickElement(BOX_COUNTS);
    return newShipmentSchema.parse({
      clientId: client.id,
      trackingCode: `${client.initials}-${10_000_000 + getRandomInteger(90_000_000)}`,
      recipientName: `${pickElement(FIRST_NAMES)} ${pickElement(LAST_NAMES)}`,
      phone: `787-555-0${100 + getRandomInteger(90)}`,
      addressText: `${houseNumber} ${street}, San Juan`,
      postalCode,
      boxCount,
      weightLb: (boxCount * (2 + getRandomInteger(30))) / 2,
      volumeFt3: (boxCount * (3 + getRandomInteger(15))) / 10,
      notes: pickElement(NOTES),
      ...TERMS[index % TERMS_CYCLE_LENGTH],
      ...overrides,
    });
  });
  return runCommandAs('dispatcher', async context => {
    const shipments = await locateShipments(context, newShipments);
    const ids = await createShipments(
      context,
      shipments.map(shipment => ({...shipment, originalCode: null})),
    );
    return getShipments(context, ids);
  });
}
