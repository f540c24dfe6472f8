import {screen, waitFor} from '@testing-library/react-native';
import {
  addAdjustment,
  createClientDraft,
  createClientRate,
  createFailedRoute,
  createRate,
  deliverRoute,
} from '../../support/builders';
import {renderAppAs, renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

async function openReports() {
  const company = await createTestCompany(realServer);
  await createClientRate(company, {amount: '10'});
  await createRate(company);
  await deliverRoute(company, {shipments: [{trackingCode: 'DONE1'}]});
  await createFailedRoute(company);
  const app = await renderAppAs(await company.createActor('manager'));
  await app.openMenuItem('Reports');
  return app;
}

test("a driver's row opens its shipments", async () => {
  const app = await openReports();

  await app.pressControl('tab', 'Drivers');
  await app.pressButton(/Diego Driver/);

  expect(await screen.findByText('DONE1')).toBeOnTheScreen();
});

test('the report exports to Excel', async () => {
  const app = await openReports();
  await screen.findByText('Billed $10.00 · Pay $2.00');

  await app.pressButton('Export to Excel');

  await waitFor(() =>
    expect(app.phone.getState().sharedFiles).toMatchObject([
      {name: expect.stringMatching(/\.xlsx$/)},
    ]),
  );
});

test('the Adjustments row says why it opens no shipments', async () => {
  const company = await createTestCompany(realServer);
  await addAdjustment(company, await createClientDraft(company), '5.00');
  await renderMenuScreen(company.admin, 'Reports');

  expect(await screen.findByText(/have no shipments/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Adjustments/})).toBeNull();
});
