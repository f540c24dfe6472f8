import {EMPTY_DRAFT} from '@/shared/offline/createDraftStorage';
import {createFakeDevice} from '../../../../../dev/device/createFakeDevice';
import {createPositionWatch} from './createPositionWatch';
import {buildCapture} from './draftRules';

jest.useFakeTimers();

const POINT = {lat: 18.45, lng: -66.07, accuracyM: 8};

async function startWatch(permission = 'granted') {
  const location = {
    checkPermission: () => Promise.resolve(permission),
    watchPosition: jest.fn(() => () => undefined),
  };
  const requestLocation = jest.fn(location.checkPermission);
  const watch = createPositionWatch({location, permissions: {requestLocation}});
  watch.startWatch();
  await jest.advanceTimersByTimeAsync(0);

  function reportFix(changes = {}) {
    const [onFix] = location.watchPosition.mock.lastCall;
    onFix({...POINT, ...changes});
  }
  return {watch, requestLocation, reportFix};
}

test('a save that starts before the first fix receives it', async () => {
  const {watch, reportFix} = await startWatch();

  const position = watch.waitForPosition();
  jest.advanceTimersByTime(14_999);
  reportFix();

  expect(await position).toMatchObject({status: 'ready', fix: POINT});
});

test('the wait ends after 15 s without a fix', async () => {
  const {watch} = await startWatch();

  const position = watch.waitForPosition();
  jest.advanceTimersByTime(15_000);

  expect(await position).toEqual({status: 'timed_out', fix: null});
});

test('a fix expires 30 s after its arrival', async () => {
  const {watch, reportFix} = await startWatch();
  reportFix();
  jest.advanceTimersByTime(29_999);
  expect(watch.store.getState().fix).toEqual(POINT);

  jest.advanceTimersByTime(1);

  expect(watch.store.getState().fix).toBeNull();
});

test('an accurate fix is preferred to a later, less accurate one', async () => {
  const {watch, reportFix} = await startWatch();

  reportFix();
  reportFix({lat: 18.453, accuracyM: 600});

  expect(watch.store.getState().fix).toEqual(POINT);
});

test('an accurate fix is replaced once the phone has moved away from it', async () => {
  const {watch, reportFix} = await startWatch();

  reportFix();
  reportFix({lat: 18.453, accuracyM: 20});

  expect(watch.store.getState().fix).toMatchObject({lat: 18.453});
});

test('when the best fix expires, the next best replaces it', async () => {
  const {watch, reportFix} = await startWatch();
  reportFix();
  jest.advanceTimersByTime(20_000);
  reportFix({accuracyM: 40});

  jest.advanceTimersByTime(10_000);

  expect(watch.store.getState().fix).toMatchObject({accuracyM: 40});
});

test.each([
  [{isLocationServiceOn: true}, 'ready'],
  [{isLocationServiceOn: true, position: null}, 'searching'],
  [{isLocationServiceOn: false}, 'services_off'],
])(
  'after a start with location off, %j gives the status %s',
  async (phoneState, expectedStatus) => {
    const device = createFakeDevice({disk: new Map()});
    device.phone.setState({isLocationServiceOn: false});
    const watch = createPositionWatch(device);
    watch.startWatch();
    await jest.advanceTimersByTimeAsync(5000);

    device.phone.setState(phoneState);
    await jest.advanceTimersByTimeAsync(5000);

    expect(watch.store.getState().status).toBe(expectedStatus);
  },
);

test('a resumed watch checks the permission without another prompt', async () => {
  const {watch, requestLocation} = await startWatch('approximate');

  watch.stopWatch();
  watch.startWatch();

  expect((await watch.waitForPosition()).status).toBe('approximate');
  expect(requestLocation).toHaveBeenCalledTimes(1);
});

test.each([
  ['failed', false],
  ['delivered', true],
])(
  'without a fix, a %s proof has no coordinates and requestReview=%s',
  (kind, requestReview) => {
    const draft = {...EMPTY_DRAFT, kind, receiverName: 'Rita'};
    const stop = {
      shipment: {boxes: [{id: 'box-1'}], collectAmount: null},
      proofRules: {
        destination: POINT,
        distanceMode: 'warn',
        distanceLimitM: 200,
      },
    };

    const {proofs} = buildCapture(draft, [stop], null);

    expect(proofs[0].fields).toMatchObject({
      lat: null,
      lng: null,
      requestReview,
    });
  },
);
