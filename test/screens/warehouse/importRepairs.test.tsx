import {screen, waitFor} from '@testing-library/react-native';
import {
  ADDRESS,
  buildCsv,
  buildManifest,
  cancelShipment,
  createClient,
  createSavedImport,
  createShipment,
  getShipment,
} from '../../support/builders';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;

beforeEach(async () => {
  company = await createTestCompany(realServer);
});

async function chooseFile(pickedFile) {
  const app = await renderMenuScreen(company.dispatcher, 'Import');
  app.phone.setState({pickedFile});
  await app.selectOption('Client', 'Acme');
  await app.pressButton('Choose a file');
  return app;
}

test('a known code with another address updates its shipment', async () => {
  await createShipment(company, {
    trackingCode: 'A1',
    addressText: '9 Calle Sol',
  });
  const app = await chooseFile(buildManifest('A1'));
  await screen.findByText('Saved: 9 Calle Sol');

  await app.pressButton('Update the shipment');

  expect(await screen.findByText('Updates a saved shipment')).toBeOnTheScreen();
});

test('an error card names its code, and drops its row', async () => {
  const app = await chooseFile(
    buildCsv('Tracking,Address', `A1,${ADDRESS}`, 'A2,'),
  );
  await screen.findByText('A2');

  await app.pressButton('Leave out row 2');
  await app.pressButton('Save valid rows');

  expect(await screen.findByText('1 shipment saved')).toBeOnTheScreen();
});

test("the review offers a prefix for another client's code", async () => {
  const {id: clientId} = await createClient(company);
  await createShipment(company, {clientId, trackingCode: '#1001'});
  const app = await chooseFile(buildManifest('#1001'));

  await app.pressButton('Add a prefix');
  await app.pressButton('Use this prefix');

  expect(await screen.findByText('ACM-#1001')).toBeOnTheScreen();
});

test('the next import starts without a client', async () => {
  const app = await chooseFile(buildManifest('A1'));
  await app.pressButton('Save valid rows');
  await screen.findByText('1 shipment saved');

  await app.openMenuItem('Import');

  expect(
    await screen.findByRole('button', {name: 'Choose a file'}),
  ).toBeDisabled();
});

test('a saved import is undone', async () => {
  await createSavedImport(company, buildManifest('A1', 'A2'));
  const app = await renderMenuScreen(company.dispatcher, 'Import');

  await app.pressButton('2 of 2');
  await app.pressButton('Undo import');
  await screen.findByText(
    '2 shipments are deleted, and their codes are free again.',
  );
  await app.pressButton('Undo import');

  expect(
    await screen.findByText('Import undone: 2 shipments deleted'),
  ).toBeOnTheScreen();
});

test('the detail of a shipment that an undo deleted says so', async () => {
  await createSavedImport(company, buildManifest('A1'));
  const app = await renderMenuScreen(company.dispatcher, 'Shipments');
  await app.pressButton(/A1/);
  await app.pressButton('More actions');
  await app.pressButton(/import/i);
  await app.pressButton('Undo import');
  await screen.findByText(/is deleted/);
  await app.pressButton('Undo import');
  await screen.findByText(/^Import undone/);

  await app.pressButton('Back');

  expect(
    await screen.findByText('This item no longer exists.'),
  ).toBeOnTheScreen();
});

test('a saved import moves to another client', async () => {
  await createClient(company);
  await createSavedImport(company, buildManifest('A1'));
  const app = await renderMenuScreen(company.dispatcher, 'Import');

  await app.pressButton('1 of 1');
  await app.pressButton('Move to another client');
  await app.selectOption('Client', 'Globex');
  await app.pressButton('Move shipments');

  expect(
    await screen.findByText('1 shipment moved to Globex'),
  ).toBeOnTheScreen();
});

test('a canceled shipment is restored from its detail', async () => {
  await cancelShipment(company, await createShipment(company));
  const app = await renderMenuScreen(company.dispatcher, 'Shipments');

  await app.pressButton(/Rita Recipient/);
  await app.pressButton('Restore shipment');

  expect(await screen.findByText('Restored')).toBeOnTheScreen();
});

test('Receiving asks which client a bare code belongs to', async () => {
  const {id: clientId} = await createClient(company, {codePrefix: 'GX-'});
  await createShipment(company, {trackingCode: '#1001'});
  const shipment = await createShipment(company, {
    trackingCode: '#1001',
    clientId,
  });
  const app = await renderMenuScreen(company.dispatcher, 'Receiving');

  await app.scanCode('#1001');
  await app.pressButton(/GX-#1001/);

  await waitFor(async () =>
    expect((await getShipment(company, shipment)).state).toBe('received'),
  );
});

test("a shipment whose bare code is also another client's is given to a driver", async () => {
  const {id: clientId} = await createClient(company, {codePrefix: 'GX-'});
  await createShipment(company, {
    trackingCode: '#1001',
    recipientName: 'Nilda',
  });
  await createShipment(company, {trackingCode: '#1001', clientId});
  const app = await renderMenuScreen(company.dispatcher, 'Shipments');
  await app.pressButton(/Nilda/);

  await app.selectOption('Give to…', /Diego Driver/);
  await app.pressButton('Create route');

  expect(await screen.findByText(/^Added to route 1/)).toBeOnTheScreen();
});
