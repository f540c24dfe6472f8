import {screen} from '@testing-library/react-native';
import {
  createDispatchedStop,
  createDraftSettlement,
  createRate,
  recordPickup,
} from '../../support/builders';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

test('a collected pickup that is canceled without its charge is not paid', async () => {
  const company = await createTestCompany(realServer);
  await createRate(company);
  await recordPickup(
    company.driver,
    await createDispatchedStop(company, {
      type: 'pickup',
      trackingCode: 'AB100',
    }),
  );
  const app = await renderMenuScreen(company.admin, 'Shipments');
  await app.pressButton(/AB100/);
  await screen.findByRole('heading', {name: 'AB100'});
  await app.pressButton('More actions');
  await app.pressButton('Cancel shipment');

  await app.pressControl('radio', 'Lost');
  await app.pressControl('radio', /^No, /);
  await app.pressButton('Cancel shipment');
  await screen.findByText('Shipment canceled');

  expect((await createDraftSettlement(company)).total).toBe('0.00');
});
