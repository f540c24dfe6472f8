import {screen} from '@testing-library/react-native';
import {
  createDispatchedRoute,
  createReceivedShipment,
  createZone,
  recordProof,
} from '../../support/builders';
import {renderAppAs, renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

const UNUSED_FEATURE_TEXT =
  /\b(cash|money|collect|payment|deposit|handed in|windows?|late|(weight|volume) limit|portal)\b/i;

let company;
beforeAll(async () => {
  company = await createTestCompany(realServer);
  const zone = await createZone(company, {
    defaultDriverId: company.driver.user.id,
  });
  await createReceivedShipment(company, {
    recipientName: 'Wanda Waiting',
    zoneId: zone.id,
  });
  const {stops} = await createDispatchedRoute(company, {
    shipments: [{recipientName: 'Dora Done'}, {recipientName: 'Pablo Pending'}],
  });
  await recordProof(company.driver, stops[0]);
});

describe('a company without cash, windows, vehicle limits or portal users sees none of them', () => {
  test.each([
    ['the Dashboard and the menu', 'admin', ['Dashboard'], 'On the road'],
    [
      'a shipment and its form',
      'admin',
      ['Shipments', /Wanda Waiting/, 'More actions', 'Edit shipment'],
      'Cargo',
    ],
    [
      'a route and its closing',
      'admin',
      ['Dashboard', /Diego Driver/, 'Close route'],
      'Close anyway',
    ],
    ['Plan the day', 'admin', ['Routes', 'Plan the day'], 'This plan assumes'],
    [
      "a driver's settlement",
      'admin',
      ['Settlements', /Diego Driver/],
      'Add adjustment',
    ],
    [
      'My route and a delivery',
      'driver',
      ['My route', 'Deliver'],
      'Who is receiving?',
    ],
    [
      'a proof and its Undo',
      'driver',
      ['My route', /Dora Done/, 'Undo'],
      'Undo the proof',
    ],
  ])('in %s', async (_, role, [menuItem, ...buttons], expectedText) => {
    const app = await renderAppAs(company[role]);

    await app.openMenuItem(menuItem);
    for (const button of buttons) {
      await app.pressButton(button);
    }
    await screen.findByText(expectedText);

    // The screens on the way are still mounted, and hidden.
    const elements = screen.queryAllByText(UNUSED_FEATURE_TEXT, {
      includeHiddenElements: true,
    });
    expect(elements.map(element => element.props.children)).toEqual([]);
  });
});

test("a driver's form keeps the vehicle limits behind one button", async () => {
  const app = await renderMenuScreen(company.admin, 'Settings');
  await app.pressButton('Drivers and users');
  await app.pressButton(/Diego Driver/);
  await screen.findByText('Shift and limits');
  expect(screen.queryByLabelText('Weight limit (lb)')).toBeNull();

  await app.pressButton('Shift and limits');

  expect(screen.getByLabelText('Weight limit (lb)')).toBeOnTheScreen();
});
