import {randomUUID} from 'node:crypto';
import {mediaEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {addAdjustment, createDraftSettlement} from '../../support/builders.ts';

test('a photo above 5 MB is refused with the limit', async ({company}) => {
  const file = {name: 'photo.jpg', bytes: new Uint8Array(5 * 1024 * 1024 + 1)};

  const {body} = await company.driver.send(mediaEndpoints.upload, {
    body: {id: randomUUID()},
    file,
  });

  expect(body.error).toMatchObject({
    code: 'file_too_large',
    details: {limitMb: 5},
  });
});

test('a settlement refuses a 51st adjustment', async ({company}) => {
  const settlement = await createDraftSettlement(company);
  for (let index = 0; index < 50; index++) {
    await addAdjustment(company, settlement, '1.00');
  }

  await expect(addAdjustment(company, settlement, '1.00')).rejects.toThrow(
    'too_many_adjustments',
  );
});
