import {act, screen, within} from '@testing-library/react-native';
import {rateEndpoints, settlementEndpoints} from '@tramo/domain';
import {
  addAdjustment,
  createClosedSettlement,
  createDraftSettlement,
  createRate,
  deliverRoute,
  getPastDate,
  getPastPeriod,
  listItems,
} from '../../support/builders';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

async function createRatedCompany(rateFields) {
  const company = await createTestCompany(realServer);
  await createRate(company, rateFields);
  return company;
}

function openSettlements(company) {
  return renderMenuScreen(company.admin, 'Settlements');
}

test("opening a party and its stops leaves the party's draft as it was", async () => {
  const company = await createRatedCompany();
  await deliverRoute(company, {shipments: [{trackingCode: 'AB100'}]});
  const draft = await createDraftSettlement(
    company,
    getPastPeriod(company, 9, 3),
  );
  const app = await openSettlements(company);

  await app.pressButton(/Diego Driver/);
  await app.pressButton(/1 × \$2\.00/);
  await screen.findByText('AB100');

  expect(await listItems(company, settlementEndpoints.list)).toEqual([draft]);
});

test('a confirmation keeps its total, and the close of a changed draft is refused', async () => {
  const company = await createRatedCompany();
  await deliverRoute(company);
  const app = await openSettlements(company);
  await app.pressButton(/Diego Driver/);
  await app.pressButton('Close settlement');
  await screen.findByText('Close this settlement?');

  await addAdjustment(company, await createDraftSettlement(company), '5');
  act(() => app.device.push.emitMessage({type: 'settlements_changed'}));
  await screen.findByLabelText('Total to pay $7.00', {
    includeHiddenElements: true,
  });

  expect(
    within(screen.getByTestId('open-sheet')).getByText('$2.00'),
  ).toBeOnTheScreen();
  await app.pressButton('Close settlement');
  expect(await screen.findByText(/The total has changed/)).toBeOnTheScreen();
});

test('the confirmation of a period that has not ended says that it ends today', async () => {
  const app = await openSettlements(await createRatedCompany());
  await app.pressButton(/Diego Driver/);
  await screen.findByText('Draft');
  await app.pressButton('Period');
  await app.pressButton('Choose dates');
  await app.pressButton(/March 2$/);
  await app.pressButton(/March 28$/);
  await app.pressButton(/^Use /);
  await screen.findByText(/28, 2026/);

  await app.pressButton('Close settlement');

  expect(
    await screen.findByText('Closing ends the period today'),
  ).toBeOnTheScreen();
});

test('the confirmation of an empty settlement says so', async () => {
  const app = await openSettlements(await createRatedCompany());
  await app.pressButton(/Diego Driver/);

  await app.pressButton('Close settlement');

  expect(await screen.findByText('This settlement is empty')).toBeOnTheScreen();
});

test('a party that is closed through today opens on its older work', async () => {
  const company = await createRatedCompany();
  await deliverRoute(company, {date: getPastDate(company, 9)});
  await createClosedSettlement(company);
  const app = await openSettlements(company);
  await screen.findByText('Older work');

  await app.pressButton(/Diego Driver/);

  expect(await screen.findByText('1 × $2.00')).toBeOnTheScreen();
});

test('a party that is closed through today shows its remaining adjustment', async () => {
  const company = await createRatedCompany();
  await createClosedSettlement(company);
  await addAdjustment(company, await createDraftSettlement(company), '14.50');

  await openSettlements(company);

  expect(
    await screen.findByRole('button', {name: /Diego Driver/}),
  ).toHaveTextContent(/With adjustments.*\$14\.50/);
});

test('a new rate starts the day after the last version of its unit', async () => {
  const company = await createTestCompany(realServer);
  await createRate(company, {
    unit: 'box',
    effectiveTo: getPastDate(company, 8),
  });
  const app = await openSettlements(company);
  await app.pressButton('Rates');
  await app.pressButton(/Diego Driver/);

  await app.pressButton('Add rate');
  await app.selectOption('Unit', /Per box/);
  await app.fillField('Amount', '3');
  await app.pressButton('Save');
  await screen.findByText('$3.00');

  expect(await listItems(company, rateEndpoints.list)).toContainEqual(
    expect.objectContaining({
      amount: '3.00',
      effectiveFrom: getPastDate(company, 7),
    }),
  );
});
