import type {LatLng} from '@tramo/domain';

export type LocationPermission = 'granted' | 'approximate' | 'denied';

export interface Permissions {
  requestCamera(): Promise<'granted' | 'denied'>;
  requestLocation(): Promise<LocationPermission>;
  openSettings(): Promise<void>;
}

export interface PositionFix extends LatLng {
  accuracyM: number;
}

export type LocationFailure = 'denied' | 'services_off';

export interface LocationService {
  /** Unlike `requestLocation`, it shows no prompt and never sends an Android app to the background. */
  checkPermission(): Promise<LocationPermission>;
  /** Reports current fixes until the returned function is called. After `services_off`, only a new watch reports any. */
  watchPosition(
    onFix: (fix: PositionFix) => void,
    onFailure: (failure: LocationFailure) => void,
  ): () => void;
}
