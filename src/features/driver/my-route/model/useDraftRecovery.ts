import {useFocusEffect} from '@react-navigation/native';
import type {Route} from '@tramo/domain';
import {useCallback, useRef} from 'react';
import {canTakeProof} from '@/entities/assigned-route/model/visits';
import {useAppNavigation} from '@/shared/navigation/screens';
import type {ProofDraft} from '@/shared/offline/createDraftStorage';
import {useServices} from '@/shared/services/AppServices';

/** The app can end in the middle of a save, after which some of the draft's stops have their proof. */
function findUnsavedStopIds(draft: ProofDraft, routes: Route[]): string[] {
  const openStopIds = routes
    .flatMap(route => route.stops)
    .filter(canTakeProof)
    .map(stop => stop.id);
  const ownStopIds = openStopIds.filter(id => draft.stopIds.includes(id));
  return ownStopIds.length > 0
    ? ownStopIds
    : openStopIds.filter(id => draft.addedStopIds.includes(id));
}

/** Reopens a draft that is left from before a restart, and discards one whose form the driver has left. */
export function useDraftRecovery(routes: Route[]): void {
  const {draftStorage} = useServices().offline;
  const navigation = useAppNavigation();
  const routesAtLaunch = useRef<Route[] | null>(routes);

  useFocusEffect(
    useCallback(() => {
      const recoverableRoutes = routesAtLaunch.current ?? [];
      routesAtLaunch.current = null;
      const {draft} = draftStorage.store.getState();
      if (!draft) {
        return;
      }
      const stopIds = findUnsavedStopIds(draft, recoverableRoutes);
      if (stopIds.length > 0) {
        navigation.navigate('StopProof', {stopIds, kind: draft.kind});
      } else {
        void draftStorage.saveDraft(null);
      }
    }, [draftStorage, navigation]),
  );
}
