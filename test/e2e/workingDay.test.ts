import {expect, test} from '@playwright/test';
import {TEST_LOGINS} from '../../dev/sample/testLogins.ts';
import {createPreviewPhone} from './previewPhone.ts';

const BARCODES = ['TRM1001', '779017972697-1', '779017972697-2'];

test('a delivery runs from manifest to proof', async ({page}) => {
  const phone = createPreviewPhone(page);
  const consoleProblems = [];
  page.on(
    'console',
    message =>
      ['warning', 'error'].includes(message.type()) &&
      consoleProblems.push(message.text()),
  );
  page.on('pageerror', error => consoleProblems.push(error.message));
  const deliveredCount = phone.screen.getByRole('button', {
    name: /^\d+ Delivered$/,
  });

  await phone.openInEnglish();
  await phone.signIn(TEST_LOGINS.dispatcher);
  const initialDeliveredCount = parseInt(await deliveredCount.innerText());

  await test.step('import the manifest', async () => {
    await phone.openMenuItem('Import');
    await phone.selectOption('Client', 'Farmacia Yagrumo');
    const fileChooser = page.waitForEvent('filechooser');
    await phone.pressButton('Choose a file');
    await (await fileChooser).setFiles('test/fixtures/manifests/clean.csv');
    await phone.pressButton('Save valid rows');
    await phone.expectText('5 shipments saved');
  });

  await test.step('receive the boxes and print their labels', async () => {
    await phone.openMenuItem('Receiving');
    await phone.scanCodes(BARCODES);
    await expect(
      phone.panel.getByRole('group', {name: 'Printed'}).getByRole('button'),
    ).toHaveText(BARCODES.map(code => `${code}.pdf`));
  });

  await test.step('create and optimize a route', async () => {
    await phone.openMenuItem('Routes');
    await phone.pressButton('Show the shipments of Viejo San Juan');
    await phone.pressControl('checkbox', /José Núñez/);
    await phone.pressButton('Show the shipments of Santurce');
    await phone.pressControl('checkbox', /María Peña/);
    await phone.selectOption('Driver', /Nilda Rosario/);
    await phone.pressButton('Create route');
    await phone.pressButton('Optimize');
    await phone.expectText(/^Optimized/);
  });

  await test.step('audit the load and dispatch', async () => {
    await phone.pressButton('Load audit');
    await phone.scanCodes(BARCODES);
    await phone.pressButton('Dispatch route');
    await phone.expectText('Route dispatched to Nilda Rosario');
    await phone.pressButton('Back');
    await phone.signOut();
  });

  await test.step('deliver with name, photo, signature and GPS', async () => {
    await phone.signIn(TEST_LOGINS.nilda);
    await phone.pressButton('Deliver');
    await phone.panel.getByRole('button', {name: 'At next stop'}).click();
    await phone.expectText('You are 18 m from the destination');
    await phone.pressControl('radio', 'María Peña');
    await phone.pressButton('Take photo');
    await phone.expectText('Photo ready');
    await phone.drawSignature();
    const proofResponse = page.waitForResponse(
      response =>
        response.url().endsWith('/proofs') && response.status() === 201,
    );
    await phone.pressButton('Save');
    await proofResponse;
    await phone.signOut();
  });

  await test.step('see it delivered on the dashboard', async () => {
    await phone.signIn(TEST_LOGINS.dispatcher);
    await expect(deliveredCount).toHaveText(
      `${initialDeliveredCount + 1} Delivered`,
    );
    await deliveredCount.click();
    await phone.expectText('María Peña');
  });

  expect(consoleProblems).toEqual([]);
});
