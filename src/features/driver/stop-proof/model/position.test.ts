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

  function reportFix(ageMs = 0) {
    const [onFix] = location.watchPosition.mock.lastCall;
    onFix({...POINT, timestamp: Date.now() - ageMs});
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

test('a cached fix that is 30 s old is ignored', async () => {
  const {watch, reportFix} = await startWatch();

  reportFix(30_000);

  expect(watch.store.getState().fix).toBeNull();
});

test('a fix expires when it is 30 s old', async () => {
  const {watch, reportFix} = await startWatch();

  reportFix(10_000);
  jest.advanceTimersByTime(20_000);

  expect(watch.store.getState().fix).toBeNull();
});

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
    const draft = {kind, receiverName: 'Rita', note: '', collectedBoxes: []};
    const stop = {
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
