import {screen} from '@testing-library/react-native';
import {createDraftRoute, getRoute, offsetNorth} from '../../support/builders';
import {getTomorrow} from '../../support/builders/estimates';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

/** Optimizes a route for tomorrow whose stops are 1 to 4 km north of the depot. The farthest has `windowEnd`. */
async function optimizeRouteWithWindow(windowEnd) {
  const company = await createTestCompany(realServer);
  const route = await createDraftRoute(company, {
    date: getTomorrow(company),
    shipments: [1, 2, 3, 4].map(distanceKm => ({
      recipientName: `${distanceKm} km`,
      ...offsetNorth(company.homeDepot, 1000 * distanceKm),
      windowEnd: distanceKm === 4 ? windowEnd : null,
    })),
  });
  const app = await renderMenuScreen(company.dispatcher, 'Routes');
  await app.pressControl('tab', /^Routes/);
  await app.pressButton(/Diego Driver/);
  await app.pressButton('Optimize');
  return {company, route};
}

test('Optimize moves a stop forward to meet its window', async () => {
  const {company, route} = await optimizeRouteWithWindow('08:14');
  await screen.findByText(/^Optimized .+: 5.km$/);

  const {stops} = await getRoute(company, route);
  expect(stops.map(stop => stop.shipment.recipientName)).toEqual([
    '1 km',
    '4 km',
    '3 km',
    '2 km',
  ]);
});

test('Optimize reports a stop that will be late', async () => {
  await optimizeRouteWithWindow('08:01');

  expect(
    await screen.findByText('Optimized, but 1 stop will be late'),
  ).toBeOnTheScreen();
});
