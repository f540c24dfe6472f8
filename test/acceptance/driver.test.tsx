import {screen, waitFor} from '@testing-library/react-native';
import {
  createDispatchedStop,
  createInstruction,
  DESTINATION,
  getShipment,
  offsetNorth,
  recordFailure,
  updateCompany,
} from '../support/builders';
import {deliverToRecipient, startDriverApp} from '../support/driverApp';
import {renderAppAs} from '../support/renderApp';
import {BOTH_SERVERS} from '../support/screenServers';
import {createTestCompany} from '../support/testCompany';

describe.each(BOTH_SERVERS)('on the $name server', server => {
  test('distance block: a delivery 500 m away is refused with the measured distance', async () => {
    const company = await createTestCompany(server);
    await updateCompany(company, {distanceMode: 'block', distanceLimitM: 200});
    const {app, listProofs} = await startDriverApp(company, {
      phoneState: {position: offsetNorth(DESTINATION, 500)},
    });

    await deliverToRecipient(app);

    expect(await screen.findByText('Too far to save')).toBeOnTheScreen();
    expect(screen.getByText('500 m')).toBeOnTheScreen();
    expect(screen.queryByText('Save anyway')).toBeNull();
    expect(await app.device.storage.listKeys('proof-queue/')).toEqual([]);
    expect(await listProofs()).toEqual([]);
  });

  test('instruction requirements: saving without the required signature shows an error', async () => {
    const company = await createTestCompany(server);
    const instruction = await createInstruction(company, {
      label: 'Signed',
      requirePhoto: false,
      requireSignature: true,
    });
    const {app, listProofs} = await startDriverApp(company, {
      shipments: [{instructionId: instruction.id}],
    });

    await deliverToRecipient(app);

    expect(
      await screen.findByRole('alert', {name: /This stop needs a signature/}),
    ).toBeOnTheScreen();
    expect(await listProofs()).toEqual([]);
  });

  test('failed delivery return: closing returns the shipment, and its scan receives it with one attempt', async () => {
    const company = await createTestCompany(server);
    const stop = await createDispatchedStop(company);
    await recordFailure(company.driver, stop);
    const app = await renderAppAs(company.dispatcher);

    await app.pressButton(/^Diego Driver/);
    await app.pressButton('Close route');
    await screen.findByText('Close this route?');
    await app.pressButton('Close route');
    await screen.findByText('Route closed');
    expect((await getShipment(company, stop.shipment)).state).toBe('returned');

    await app.pressButton('Back');
    await app.openMenuItem('Receiving');
    await app.scanCode(stop.shipment.trackingCode);
    await waitFor(async () =>
      expect(await getShipment(company, stop.shipment)).toMatchObject({
        state: 'received',
        attempts: 1,
      }),
    );
  });

  test('offline proof: uploads on reconnect with its original time', async () => {
    const {app, waitForProofs} = await startDriverApp(
      await createTestCompany(server),
    );
    await screen.findByText('Next stop');
    app.phone.setState({isOnline: false});
    const disconnectTime = Date.now();

    await deliverToRecipient(app);
    await screen.findByText('No connection · 1 proof to upload');
    const reconnectTime = Date.now();
    app.phone.setState({isOnline: true});

    const [proof] = await waitForProofs();
    expect(Date.parse(proof.at)).toBeGreaterThan(disconnectTime);
    expect(Date.parse(proof.at)).toBeLessThan(reconnectTime);
  });
});
