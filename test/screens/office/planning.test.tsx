import {screen} from '@testing-library/react-native';
import {routeEndpoints} from '@tramo/domain';
import {cancelShipment, listItems} from '../../support/builders';
import {createDueShipments} from '../../support/builders/plans';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

async function openPlanForm() {
  const app = await renderMenuScreen(company.dispatcher, 'Routes');
  await app.pressButton('Plan the day');
  return app;
}

test('gives no route to a driver who is deselected', async () => {
  await company.createActor('driver', {name: 'Olga Off'});
  await createDueShipments(company, [{}, {}]);
  const app = await openPlanForm();

  await app.pressControl('checkbox', /Olga Off/);
  await app.pressButton('Propose routes');
  await app.pressButton('Create 1 route');
  await screen.findByText('1 route created');

  expect(await listItems(company, routeEndpoints.list)).toMatchObject([
    {driverName: 'Diego Driver', stopCount: 2},
  ]);
});

test('adds a stop that is too heavy over a warning', async () => {
  await createDueShipments(company, [
    {weightLb: 5},
    {weightLb: 80, recipientName: 'Hugo Heavy'},
  ]);
  const app = await openPlanForm();
  await app.pressButton('Shift and limits of Diego Driver');
  await app.fillField('Weight limit (lb)', '50');
  await app.pressButton('Apply');
  await app.pressButton('Propose routes');

  await app.pressButton(/1 stop does not fit/);
  await app.pressButton(/Hugo Heavy/);
  await app.pressControl('radio', /Diego Driver/);
  await app.pressButton('Add anyway');
  await app.pressButton('See the routes');

  expect(await screen.findByText('Over the weight limit')).toBeOnTheScreen();
});

test('offers to plan again when a shipment changed', async () => {
  const [shipment] = await createDueShipments(company, [{}, {}]);
  const app = await openPlanForm();
  await app.pressButton('Propose routes');
  await screen.findByText('Create 1 route');
  await cancelShipment(company, shipment);

  await app.pressButton('Create 1 route');
  await app.pressButton('Plan again');
  await app.pressButton('Propose routes');

  expect(await screen.findByText('Today · 1 of 1 stop')).toBeOnTheScreen();
});
