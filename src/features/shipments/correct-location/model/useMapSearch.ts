import {Platform} from 'react-native';
import {usePreference} from '@/shared/services/storeHooks';
import {useUrlOpener} from '@/shared/services/useUrlOpener';
import type {Preferences} from '@/shared/store/preferenceStore';

function buildSearchUrl(mapApp: Preferences['mapApp'], text: string): string {
  const query = encodeURIComponent(text);
  switch (mapApp) {
    case 'google':
      return `https://www.google.com/maps/search/?api=1&query=${query}`;
    case 'waze':
      return `https://waze.com/ul?q=${query}`;
    case 'system':
      return Platform.OS === 'android'
        ? `geo:0,0?q=${query}`
        : `https://maps.apple.com/?q=${query}`;
  }
}

/** Returns a function that searches for the address in the phone's map app. */
export function useMapSearch(address: string): () => void {
  const [mapApp] = usePreference('mapApp');
  const openUrl = useUrlOpener();
  return () => openUrl(buildSearchUrl(mapApp, address));
}
