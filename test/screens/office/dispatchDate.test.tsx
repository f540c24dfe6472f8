import {screen} from '@testing-library/react-native';
import {addDays} from '@tramo/domain';
import {getFormatters} from '@/shared/i18n/formatters';
import {createDraftRoute, getPastDate, getRoute} from '../../support/builders';
import {renderAppAs} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

async function openLeftoverRoute() {
  const company = await createTestCompany(realServer);
  const route = await createDraftRoute(company, {
    type: 'pickup',
    date: getPastDate(company, 1),
  });
  const app = await renderAppAs(company.dispatcher);
  await app.pressButton(/Diego Driver/);
  return {app, company, route};
}

test("yesterday's route keeps its date when the user chooses that", async () => {
  const {app, company, route} = await openLeftoverRoute();

  await app.pressButton('Dispatch route');
  await app.pressControl('radio', /^Keep /);
  await app.pressButton('Dispatch route');
  await screen.findByText('Dispatched');

  expect((await getRoute(company, route)).date).toBe(route.date);
});

test('asks before it dispatches a route dated after tomorrow', async () => {
  const {app, company} = await openLeftoverRoute();
  const dateText = getFormatters('en').formatLongDate(
    addDays(company.today, 2),
  );
  await app.pressButton('More actions');
  await app.pressButton('Change date');
  await app.pressButton(dateText);
  await screen.findByText(/Mar 13/);

  await app.pressButton('Dispatch route');

  expect(
    await screen.findByText(`This route is for ${dateText}`),
  ).toBeOnTheScreen();
});
