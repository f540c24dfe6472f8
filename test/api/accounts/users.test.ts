import {userEndpoints, zoneEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDraftRoute,
  createShipment,
  createZone,
  getShipment,
  updateUser,
} from '../../support/builders.ts';
import {createTestCompany} from '../../support/testCompany.ts';

test.for([
  ['deactivated', userEndpoints.update, {active: false}],
  ['demoted', userEndpoints.update, {role: 'manager'}],
  ['deleted', userEndpoints.delete, undefined],
])(
  'the last active admin cannot be %s',
  async ([, endpoint, body], {company: {admin}}) => {
    const response = await admin.send(endpoint, {params: admin.user, body});

    expect(response.body.error.code).toBe('last_admin');
    expect(
      await admin.request(userEndpoints.get, {params: admin.user}),
    ).toEqual(admin.user);
  },
);

test('only one of two admins who delete each other succeeds', async ({
  company,
}) => {
  const secondAdmin = await company.createActor('admin');

  const responses = await Promise.all([
    company.admin.send(userEndpoints.delete, {params: secondAdmin.user}),
    secondAdmin.send(userEndpoints.delete, {params: company.admin.user}),
  ]);

  expect(responses.filter(({status}) => status === 200)).toHaveLength(1);
});

test("deleting one's own account deactivates it", async ({company}) => {
  const secondAdmin = await company.createActor('admin');

  const result = await secondAdmin.request(userEndpoints.delete, {
    params: secondAdmin.user,
    headers: {'Idempotency-Key': 'delete-self'},
  });

  expect(result).toMatchObject({active: false, deleted: false});
});

test('deleting a driver with a route deactivates the driver', async ({
  company,
}) => {
  await createDraftRoute(company);

  const result = await company.admin.request(userEndpoints.delete, {
    params: company.driver.user,
  });

  expect(result).toMatchObject({active: false, deleted: false});
});

test("refuses the email of another company's user in any letter case", async ({
  server,
  company,
}) => {
  const otherCompany = await createTestCompany(server);

  const response = await company.admin.send(userEndpoints.update, {
    params: company.driver.user,
    body: {email: otherCompany.driver.user.email.toUpperCase()},
  });

  expect(response.body.error.code).toBe('email_in_use');
});

test("counts a driver's open routes", async ({company}) => {
  await createDraftRoute(company);

  const workload = await company.admin.request(userEndpoints.getWorkload, {
    params: company.driver.user,
  });

  expect(workload).toEqual({openRouteCount: 1});
});

test("a deactivated driver is no longer a zone's default", async ({
  company,
}) => {
  const zone = await createZone(company, {
    defaultDriverId: company.driver.user.id,
  });

  await updateUser(company, company.driver, {active: false});

  expect(
    await company.admin.request(zoneEndpoints.get, {params: zone}),
  ).toMatchObject({defaultDriverId: null});
});

test("a deleted user's token is refused", async ({
  company: {admin, dispatcher},
}) => {
  await admin.request(userEndpoints.delete, {params: dispatcher.user});

  const {body} = await dispatcher.send(userEndpoints.list);

  expect(body.error.code).toBe('invalid_token');
});

test("deleting a shipment's creator keeps its history", async ({company}) => {
  const {admin, dispatcher} = company;
  const shipment = await createShipment(company);

  await admin.request(userEndpoints.delete, {params: dispatcher.user});

  const {events} = await getShipment({dispatcher: admin}, shipment);
  expect(events).toMatchObject([
    {type: 'manifested', userId: dispatcher.user.id},
  ]);
});
