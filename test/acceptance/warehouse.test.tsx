import {screen, waitFor} from '@testing-library/react-native';
import {PALETTES} from '@/shared/theme/palettes';
import {
  createDraftRoute,
  createShipment,
  getShipment,
} from '../support/builders';
import {renderAppAs} from '../support/renderApp';
import {BOTH_SERVERS} from '../support/screenServers';
import {createTestCompany} from '../support/testCompany';

describe.each(BOTH_SERVERS)('on the $name server', server => {
  test('receiving and label: scanning both boxes receives the shipment and opens two print dialogs', async () => {
    const company = await createTestCompany(server);
    const shipment = await createShipment(company, {
      trackingCode: 'AB100',
      boxCount: 2,
    });
    const app = await renderAppAs(company.dispatcher);

    await app.openMenuItem('Receiving');
    await app.scanCode('AB100-1');
    await app.scanCode('AB100-2');

    await waitFor(() =>
      expect(app.phone.getState().printedFiles.map(file => file.name)).toEqual([
        'AB100-1.pdf',
        'AB100-2.pdf',
      ]),
    );
    expect((await getShipment(company, shipment)).state).toBe('received');
  });

  test('unknown code: shows a red banner and changes nothing', async () => {
    const company = await createTestCompany(server);
    const shipment = await createShipment(company);
    const app = await renderAppAs(company.dispatcher);

    await app.openMenuItem('Receiving');
    await app.scanCode('UNLISTED-1');

    expect(
      await screen.findByRole('alert', {name: /Unknown code/}),
    ).toHaveStyle({backgroundColor: PALETTES.light.danger});
    expect(app.phone.getState()).toMatchObject({
      playedSounds: ['rejected'],
      vibrations: ['rejected'],
    });
    expect(await getShipment(company, shipment)).toEqual(shipment);
  });

  test('load audit: each scan shows its stop number, and Dispatch unlocks at the fourth box', async () => {
    const company = await createTestCompany(server);
    await createDraftRoute(company, {
      shipments: [
        {trackingCode: 'A1'},
        {trackingCode: 'B2'},
        {trackingCode: 'C3', boxCount: 2},
      ],
    });
    const app = await renderAppAs(company.dispatcher);
    await app.pressButton(/Diego Driver/);
    await app.pressButton('Load audit');

    for (const [code, seq] of [
      ['C3-1', 3],
      ['B2', 2],
      ['A1', 1],
    ]) {
      await app.scanCode(code);
      expect(
        await screen.findByLabelText(`Loaded for stop ${seq}`),
      ).toBeOnTheScreen();
    }
    expect(
      await screen.findByRole('button', {name: 'Dispatch · 1 box missing'}),
    ).toBeDisabled();

    await app.scanCode('C3-2');

    expect(
      await screen.findByRole('button', {name: 'Dispatch route'}),
    ).toBeEnabled();
  });
});
