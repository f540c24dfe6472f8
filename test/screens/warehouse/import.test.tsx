import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  ADDRESS,
  buildCsv,
  buildJson,
  buildManifest,
  createShipment,
  getPastDate,
  saveBatch,
  uploadFile,
} from '../../support/builders';
import {
  createTestDevice,
  interceptRequests,
  renderMenuScreen,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

const MISSING_ADDRESS_FILE = buildCsv(
  'Tracking,Address',
  `A1,${ADDRESS}`,
  'A2,',
);
const UNITLESS_FILE = buildCsv('Tracking,Address,Peso', `A1,${ADDRESS},10`);

let company;

beforeEach(async () => {
  company = await createTestCompany(realServer);
});

function openImport(device) {
  return renderMenuScreen(company.dispatcher, 'Import', device);
}

async function chooseFile(pickedFile, device) {
  const app = await openImport(device);
  app.phone.setState({pickedFile});
  await app.selectOption('Client', 'Acme');
  await app.pressButton('Choose a file');
  return app;
}

test('stays on the screen that the user opened during the upload', async () => {
  let releaseUpload;
  const uploadGate = new Promise(resolve => (releaseUpload = resolve));
  let upload;
  const device = interceptRequests(
    createTestDevice(),
    ({method}, sendRequest) => {
      if (method !== 'post') {
        return sendRequest();
      }
      upload = uploadGate.then(sendRequest);
      return upload;
    },
  );
  const app = await chooseFile(buildManifest('A1'), device);
  await waitFor(() => expect(upload).toBeDefined());
  await app.openMenuItem('Receiving');

  releaseUpload();
  await act(() => upload);

  expect(screen.getByLabelText('Scan or type a code')).toBeOnTheScreen();
});

test('enables Save once the last error is corrected in place', async () => {
  const app = await chooseFile(MISSING_ADDRESS_FILE);

  await app.fillField('Row 2 · Address', '9 Calle Sol');
  fireEvent(screen.getByLabelText('Row 2 · Address'), 'blur');

  expect(await screen.findByText('9 Calle Sol')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save valid rows'})).toBeEnabled();
});

test('does not skip a row whose correction is still being typed', async () => {
  const app = await chooseFile(MISSING_ADDRESS_FILE);
  await app.fillField('Row 2 · Address', '9 Calle Sol');

  await app.pressButton('Skip invalid rows');

  expect(await screen.findByText('2 shipments saved')).toBeOnTheScreen();
});

test('corrects a shifted row in the row editor', async () => {
  const app = await chooseFile(
    buildCsv('Tracking,Address', 'A1,9 Calle Sol, Ponce'),
  );

  await app.pressButton('Edit row 1');
  await app.fillField('Address', '9 Calle Sol, Ponce');
  await app.pressButton('Apply correction');

  expect(await screen.findByText('1 valid row')).toBeOnTheScreen();
});

test('asks for the address column when its header is unknown', async () => {
  const app = await chooseFile(buildCsv('Folio,Origen', `A1,${ADDRESS}`));

  await app.selectOption('Address · no column', 'Origen');
  await screen.findByText('Address · from “Origen”');
  await app.pressButton('Looks right');

  expect(await screen.findByText('1 valid row')).toBeOnTheScreen();
});

test('requires a unit that the file does not state', async () => {
  const app = await chooseFile(UNITLESS_FILE);
  expect(
    await screen.findByRole('button', {name: 'Looks right'}),
  ).toBeDisabled();

  await app.pressControl('radio', 'kg');

  expect(await screen.findByText(/^22.046\slb$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Looks right'})).toBeEnabled();
});

test('offers no Save in a reopened review whose columns are unchecked', async () => {
  await uploadFile(company, UNITLESS_FILE);
  const app = await openImport();

  await app.pressButton('In review');

  expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
  expect(screen.queryByText('Save valid rows')).toBeNull();
});

test('includes an order that was left out', async () => {
  const app = await chooseFile(
    buildCsv('Tracking,Address,Status', `A1,${ADDRESS},Refunded`),
  );

  await app.pressButton('1 order left out');
  await app.pressButton('Include');

  expect(await screen.findByText('No order is left out')).toBeOnTheScreen();
});

test('warns that a file without codes was saved before', async () => {
  const file = buildCsv('Name,Address', `Ana,${ADDRESS}`);
  await saveBatch(company, await uploadFile(company, file));

  await chooseFile(file);

  expect(
    await screen.findByText('This file was already imported'),
  ).toBeOnTheScreen();
});

test('reports resent rows as one group', async () => {
  await createShipment(company, {trackingCode: 'A1', addressText: ADDRESS});
  await createShipment(company, {trackingCode: 'A2', addressText: ADDRESS});

  await chooseFile(buildManifest('A1', 'A2', 'A3'));

  expect(
    await screen.findByText('Acme already sent 2 of these shipments'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Fix these rows')).toBeNull();
});

test('asks which sheet to import', async () => {
  const order = {tracking: 'A1', address: ADDRESS};
  const app = await chooseFile(buildJson({Monday: [order], Tuesday: [order]}));

  await app.pressControl('radio', 'Tuesday');

  expect(
    await screen.findByText('Acme · orders.json · Tuesday'),
  ).toBeOnTheScreen();
});

test('names the cause when a file is refused', async () => {
  await chooseFile(buildManifest());

  expect(await screen.findByText('The file has no rows.')).toBeOnTheScreen();
});

test('warns that the service date of a reopened review has passed', async () => {
  await uploadFile(company, buildCsv('Tracking,Address', `A1,${ADDRESS}`), {
    serviceDate: getPastDate(company, 1),
  });
  const app = await openImport();

  await app.pressButton('In review');

  expect(await screen.findByText('This date has passed')).toBeOnTheScreen();
});

test('discards a reopened review', async () => {
  await uploadFile(company, MISSING_ADDRESS_FILE);
  const app = await openImport();

  await app.pressButton('In review');
  await app.pressButton('Discard import');
  await screen.findByText('No shipment from this file will be saved.');
  await app.pressButton('Discard import');

  expect(await screen.findByText('No imports yet')).toBeOnTheScreen();
});

test('shares the template', async () => {
  const app = await openImport();

  await app.pressButton('Share a template');

  await waitFor(() =>
    expect(app.phone.getState().sharedFiles).toMatchObject([
      {name: 'shipments-template.xlsx'},
    ]),
  );
});
