import {AppState, type AppStateStatus} from 'react-native';

/** Returns a function that removes `listener`. */
export function subscribeToAppState(
  listener: (state: AppStateStatus) => void,
): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
