import {notificationEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  acknowledgeNotification,
  cancelShipment,
  createDispatchedStop,
  getRoute,
  listNotifications,
} from '../../support/builders.ts';

async function createNotification(company) {
  const stop = await createDispatchedStop(company);
  await cancelShipment(company, stop.shipment);
  return (await listNotifications(company.driver))[0];
}

describe('an acknowledgment', () => {
  test('is awaited on the route that the office sees', async ({company}) => {
    const notification = await createNotification(company);

    const route = await getRoute(company, {id: notification.routeId});

    expect(route.unseenNotificationCount).toBe(1);
    expect(
      await company.dispatcher.request(notificationEndpoints.listOfRoute, {
        params: route,
      }),
    ).toEqual({items: [notification]});
  });

  test('clears the notification for the driver and the office', async ({
    company,
  }) => {
    const notification = await createNotification(company);

    await acknowledgeNotification(company.driver, notification);

    expect(await listNotifications(company.driver)).toEqual([]);
    expect(await getRoute(company, {id: notification.routeId})).toMatchObject({
      unseenNotificationCount: 0,
    });
  });

  test('can be repeated', async ({company}) => {
    const notification = await createNotification(company);
    await acknowledgeNotification(company.driver, notification);

    const response = await acknowledgeNotification(
      company.driver,
      notification,
    );

    expect(response.status).toBe(200);
  });

  test('is refused to another driver', async ({company}) => {
    const notification = await createNotification(company);

    const response = await acknowledgeNotification(
      await company.createActor('driver'),
      notification,
    );

    expect(response.status).toBe(404);
    expect(await listNotifications(company.driver)).toHaveLength(1);
  });
});
