import {failureReasonEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  getShipment,
  recordProof,
} from '../../support/builders.ts';
import {
  holdWrongAddresses,
  WRONG_ADDRESS,
} from '../../support/builders/holds.ts';

test('a reason that was renamed while the phone was offline still holds the shipment', async ({
  company,
}) => {
  const {id} = await holdWrongAddresses(company);
  const stop = await createDispatchedStop(company);
  await company.admin.request(failureReasonEndpoints.update, {
    params: {id},
    body: {label: 'Bad address'},
  });

  await recordProof(company.driver, stop, WRONG_ADDRESS);

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    hold: 'for_office',
  });
});
