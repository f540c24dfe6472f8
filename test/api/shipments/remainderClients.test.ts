import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createClient,
  deliverTwoOfThree,
  editShipment,
  getShipment,
} from '../../support/builders.ts';

test('a remainder follows its shipment to another client', async ({
  company,
}) => {
  const {stop, remainder} = await deliverTwoOfThree(company);
  const {id: clientId} = await createClient(company);

  await editShipment(company, stop.shipment, {clientId});

  expect(await getShipment(company, remainder)).toMatchObject({clientId});
});

test('a remainder that was moved on its own keeps its client', async ({
  company,
}) => {
  const {stop, remainder} = await deliverTwoOfThree(company);
  const {id: clientId} = await createClient(company);
  const otherClient = await createClient(company, {name: 'Initech'});
  await editShipment(company, remainder, {clientId});

  await editShipment(company, stop.shipment, {clientId: otherClient.id});

  expect(await getShipment(company, remainder)).toMatchObject({clientId});
});
