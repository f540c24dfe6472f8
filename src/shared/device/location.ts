import type {LatLng} from '@tramo/domain';

export type LocationPermission = 'granted' | 'approximate' | 'denied';

export interface Permissions {
  requestCamera(): Promise<'granted' | 'denied'>;
  requestLocation(): Promise<LocationPermission>;
  openSettings(): Promise<void>;
}

export interface PositionFix extends LatLng {
  accuracyM: number;
  /** Milliseconds since the epoch. The first fix of a watch can be old. */
  timestamp: number;
}

export type LocationFailure = 'denied' | 'services_off';

export interface LocationService {
  /** Unlike `requestLocation`, it shows no prompt and never sends an Android app to the background. */
  checkPermission(): Promise<LocationPermission>;
  /** Reports fixes until the returned function is called. A failure does not end the watch. */
  watchPosition(
    onFix: (fix: PositionFix) => void,
    onFailure: (failure: LocationFailure) => void,
  ): () => void;
}
