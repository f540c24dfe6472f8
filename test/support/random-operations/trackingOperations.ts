import {publicPageEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {fetchPage} from '../pages.ts';

/** The page must open in whatever state the other commands have left the shipment. */
async function replaceAndOpenLink({company, pickShipment}) {
  const shipment = await pickShipment();
  if (!shipment.trackingUrl) {
    return;
  }
  const {trackingUrl} = await company.dispatcher.request(
    publicPageEndpoints.replaceTrackingLink,
    {params: shipment},
  );

  const page = await fetchPage(trackingUrl);

  expect(page.status).toBe(200);
  expect(page.text).not.toMatch(/undefined|null|Rita/);
}

export const operations = [
  {
    runOperation: replaceAndOpenLink,
    weight: 1,
    endpoints: [publicPageEndpoints.replaceTrackingLink],
  },
];
