import {createHash} from 'node:crypto';
import {getMediaId, mediaEndpoints, proofEndpoints} from '@tramo/domain';
import {createDispatchedRoute} from '../support/builders';
import {fakeServer} from '../support/screenServers';
import {createTestCompany} from '../support/testCompany';
import {buildCapture, createFaultyPhone} from './createFaultyPhone';

function computeDigest(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns what the server must hold for `capture`, in the form of `listServerProofs`. */
function describeCapture({stop, fields, photo, signature}) {
  return {
    stopId: stop.id,
    at: fields.at,
    photo: computeDigest(photo),
    signature: computeDigest(signature),
  };
}

/** Returns a driver's phone, and an unsaved capture for each stop of a dispatched route. */
export async function createUploadScenario(stopCount, server = fakeServer) {
  const company = await createTestCompany(server);
  const route = await createDispatchedRoute(company, {
    shipments: Array(stopCount).fill({}),
  });
  const phone = await createFaultyPhone(company.driver);
  const captures = route.stops.map(buildCapture);

  async function fetchMediaDigest(url) {
    return computeDigest(
      await company.admin.request(mediaEndpoints.get, {
        params: {id: getMediaId(url)},
      }),
    );
  }

  return {
    company,
    phone,
    captures,
    expectedProofs: captures.map(describeCapture),
    async saveCaptures() {
      for (const capture of captures) {
        await phone.saveCapture(capture);
      }
    },
    /** Returns every proof of the route, in stop order. */
    async listServerProofs() {
      const {items} = await company.admin.request(proofEndpoints.list, {
        query: {routeId: route.id, limit: 200},
      });
      return Promise.all(
        route.stops
          .flatMap(stop => items.filter(proof => proof.stopId === stop.id))
          .map(async ({stopId, at, photoUrl, signatureUrl}) => ({
            stopId,
            at,
            photo: await fetchMediaDigest(photoUrl),
            signature: await fetchMediaDigest(signatureUrl),
          })),
      );
    },
  };
}
