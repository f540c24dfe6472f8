import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../i18n/createI18n';
import {AppServicesContext} from '../services/AppServices';
import {createToastStore} from '../store/toastStore';
import {useAction} from './mutationHooks';

/** Runs an action that fails once. `retryAction` succeeds. */
async function renderFailedAction() {
  const toastStore = createToastStore();
  const i18n = createI18n('en', () => undefined);
  const queryClient = new QueryClient({
    defaultOptions: {mutations: {gcTime: Infinity}},
  });
  const performAction = jest
    .fn()
    .mockRejectedValueOnce(new Error('Connection reset'));
  const {result} = renderHook(() => useAction(performAction), {
    wrapper: ({children}) => (
      <AppServicesContext value={{toastStore}}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </QueryClientProvider>
      </AppServicesContext>
    ),
  });

  async function runAction(expectedStatus) {
    act(() => result.current.mutate());
    await waitFor(() => expect(result.current.status).toBe(expectedStatus));
  }

  await runAction('error');
  return {toastStore, retryAction: () => runAction('success')};
}

test('a successful retry hides the error toast', async () => {
  const {toastStore, retryAction} = await renderFailedAction();
  expect(toastStore.getState().toast.tone).toBe('danger');

  await retryAction();

  expect(toastStore.getState().toast).toBeNull();
});

test("a successful retry keeps another action's toast", async () => {
  const {toastStore, retryAction} = await renderFailedAction();
  toastStore.getState().showToast('No GPS', 'danger');

  await retryAction();

  expect(toastStore.getState().toast.message).toBe('No GPS');
});
