import {act, screen, waitFor} from '@testing-library/react-native';
import {settlementEndpoints} from '@tramo/domain';
import {
  createDraftRoute,
  getRoute,
  listItems,
  loadBoxes,
} from '../../support/builders';
import {
  createTestDevice,
  interceptRequests,
  renderAppAs,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

/** The server runs the first request whose URL contains `pathPart`, but its response is lost. */
function createLossyDevice(pathPart) {
  let hasLostResponse = false;
  return interceptRequests(createTestDevice(), async ({url}, sendRequest) => {
    const response = await sendRequest();
    if (url.includes(pathPart) && !hasLostResponse) {
      hasLostResponse = true;
      throw new Error('Connection reset');
    }
    return response;
  });
}

async function restartLoading(app) {
  await app.pressButton('More actions');
  await app.pressButton(/Restart loading/);
  await screen.findByText('Restart loading?');
  await app.pressButton('Restart loading');
}

test('a deliberate repeat of a command whose response was lost runs again', async () => {
  const company = await createTestCompany(realServer);
  const route = await createDraftRoute(company);
  await loadBoxes(company, route);
  const app = await renderAppAs(company.admin, createLossyDevice('restart'));
  await app.pressButton(/Diego Driver/);
  await restartLoading(app);
  await screen.findByRole('button', {
    name: 'Optimize',
    includeHiddenElements: true,
  });
  await app.pressButton('Cancel');
  await loadBoxes(company, route);
  act(() => app.device.push.emitMessage({type: 'shipments_changed'}));

  await restartLoading(app);

  await waitFor(async () =>
    expect((await getRoute(company, route)).loadedBoxCount).toBe(0),
  );
});

test('saving a form again after its response was lost creates one record', async () => {
  const company = await createTestCompany(realServer);
  const app = await renderAppAs(
    company.admin,
    createLossyDevice('adjustments'),
  );
  await app.openMenuItem('Settlements');
  await app.pressButton(/Diego Driver/);
  await app.pressButton('Add adjustment');
  await app.fillField('Amount', '5');
  await app.fillField('Description', 'Toll');
  await app.pressButton('Save');
  await screen.findByLabelText('Total to pay $5.00', {
    includeHiddenElements: true,
  });

  await app.pressButton('Save');

  await waitFor(() =>
    expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen(),
  );
  expect(await listItems(company, settlementEndpoints.list)).toMatchObject([
    {total: '5.00'},
  ]);
});
