import {screen, waitFor} from '@testing-library/react-native';
import {rateEndpoints} from '@tramo/domain';
import {getFormatters} from '@/shared/i18n/formatters';
import {
  createClosedSettlement,
  createRate,
  deliverRoute,
  getDriverParty,
  getPastDate,
  getPastPeriod,
} from '../../support/builders';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

async function createCompanyWithWork(options = {}) {
  const company = await createTestCompany(realServer);
  await createRate(company);
  await deliverRoute(company, options);
  return company;
}

async function openDriverDraft(actor) {
  const app = await renderMenuScreen(actor, 'Settlements');
  await app.pressButton(/Diego Driver/);
  await screen.findByText('Draft');
  return app;
}

async function openDriverRates(company) {
  const app = await renderMenuScreen(company.admin, 'Settlements');
  await app.pressButton('Rates');
  await app.pressButton(/Diego Driver/);
  return app;
}

async function listRates(company, driver = company.driver) {
  const page = await company.admin.request(rateEndpoints.list, {
    query: getDriverParty(driver),
  });
  return page.items;
}

test('a rate added from the draft prices the work that had none', async () => {
  const company = await createTestCompany(realServer);
  await deliverRoute(company);
  const app = await openDriverDraft(company.admin);
  expect(screen.getByRole('button', {name: 'Close settlement'})).toBeDisabled();

  await app.pressButton('Edit rates');
  await app.pressButton('Add rate');
  await app.fillField('Amount', '1,005');
  await app.pressButton('1,0050');
  await app.pressButton('Save');
  await screen.findByText('$1.005');
  await app.pressButton('Back');

  expect(await screen.findByLabelText('Total to pay $1.01')).toBeOnTheScreen();
});

test('a deduction lowers the total', async () => {
  const company = await createCompanyWithWork();
  const app = await openDriverDraft(await company.createActor('manager'));

  await app.pressButton('Add adjustment');
  await app.pressControl('radio', 'Deduct');
  await app.fillField('Amount', ',5');
  await app.fillField('Description', 'Advance');
  await app.pressButton('Save');

  expect(await screen.findByLabelText('Total to pay $1.50')).toBeOnTheScreen();
});

test('a calendar range that is already closed names its settlement', async () => {
  const company = await createCompanyWithWork();
  const {number} = await createClosedSettlement(
    company,
    getPastPeriod(company, 40, 1),
  );
  const app = await openDriverDraft(company.admin);
  const {formatLongDate} = getFormatters('en');

  await app.pressButton('Period');
  await app.pressButton('Choose dates');
  await app.pressButton(formatLongDate(company.today));
  await app.pressButton('Previous month');
  await app.pressButton(/ 20$/);
  await app.pressButton(/^Use /);

  expect(
    await screen.findByText(
      `Settlement ${number} already covers part of this period.`,
    ),
  ).toBeOnTheScreen();
});

test('a new rate starts today once the party has a closed settlement', async () => {
  const company = await createTestCompany(realServer);
  await createClosedSettlement(company, getPastPeriod(company, 7, 1));
  const app = await openDriverRates(company);

  await app.pressButton('Add rate');
  await app.fillField('Amount', '3');
  await app.pressButton('Save');
  await screen.findByText('$3.00');

  expect(await listRates(company)).toMatchObject([
    {effectiveFrom: company.today},
  ]);
});

test('a change from today ends the old amount yesterday', async () => {
  const company = await createTestCompany(realServer);
  const rate = await createRate(company);
  const app = await openDriverRates(company);

  await app.pressButton(/Delivered or picked up/);
  await app.pressButton(/Change from a date/);
  await app.fillField('Amount', '2.25');
  await app.pressButton('Save');
  await screen.findByText('$2.25');

  expect(await listRates(company)).toContainEqual({
    ...rate,
    effectiveTo: getPastDate(company, 1),
  });
});

test("copies one driver's rates to the others", async () => {
  const company = await createTestCompany(realServer);
  const otherDriver = await company.createActor('driver');
  await createRate(company);
  const app = await openDriverRates(company);

  await app.pressButton('Copy to other drivers');
  await app.pressControl('checkbox', 'Select all');
  await app.pressButton('Copy to 1 driver');
  await screen.findByText('Rates copied');

  expect(await listRates(company, otherDriver)).toMatchObject([
    {unit: 'stop', amount: '2.00', effectiveFrom: null},
  ]);
});

describe('a driver', () => {
  async function openStatement() {
    const company = await createCompanyWithWork({
      shipments: [{trackingCode: 'AB100'}],
    });
    const {number} = await createClosedSettlement(company);
    const app = await renderMenuScreen(company.driver, 'My statements');
    await app.pressButton(new RegExp(number));
    return {app, number};
  }

  test('sees the stops behind a line of their statement', async () => {
    const {app} = await openStatement();

    await app.pressButton(/1 × \$2\.00/);

    expect(await screen.findByText('AB100')).toBeOnTheScreen();
  });

  test('shares their statement as a workbook', async () => {
    const {app, number} = await openStatement();

    await app.pressButton('More actions');
    await app.pressButton(/Export to Excel/);

    await waitFor(() =>
      expect(app.phone.getState().sharedFiles).toMatchObject([
        {name: `${number}-diego-driver.xlsx`},
      ]),
    );
  });
});
