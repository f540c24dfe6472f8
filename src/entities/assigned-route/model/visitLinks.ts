import type {LatLng} from '@tramo/domain';
import {Platform} from 'react-native';
import type {Preferences} from '@/shared/store/preferenceStore';

/** `destination` is a point or an address. Each HTTPS link opens its app when that is installed, and else the browser. */
export function buildDirectionsUrl(
  mapApp: Preferences['mapApp'],
  destination: LatLng | string,
): string {
  const isAddress = typeof destination === 'string';
  const target = isAddress
    ? encodeURIComponent(destination)
    : `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;

  switch (mapApp) {
    case 'google':
      return `https://www.google.com/maps/dir/?api=1&destination=${target}&travelmode=driving`;
    case 'waze':
      return `https://waze.com/ul?${isAddress ? 'q' : 'll'}=${target}&navigate=yes`;
    case 'system':
      return Platform.OS === 'android'
        ? `geo:0,0?q=${target}`
        : `https://maps.apple.com/?daddr=${target}&dirflg=d`;
  }
}
