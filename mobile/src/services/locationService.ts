import type { ClockLocation } from '@dutymark/domain';

/**
 * - `undetermined`: not granted, and a request may show the system prompt.
 * - `denied`: the user refused the request.
 * - `approximate`: granted without precise location.
 * - `disabled`: location is switched off for the whole phone.
 */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'disabled';

export interface LocationFix extends ClockLocation {
  /** When the fix was measured, in epoch milliseconds on the device clock. */
  measuredAt: number;
}

export interface LocationService {
  /** Never prompts. On Android it reports a refused permission as `undetermined`. */
  getAccess(): Promise<LocationAccess>;
  /** Prompts for the permission, or for precise location when access is `approximate`. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the settings page on which the user can resolve `access`. */
  openSettings(access: LocationAccess): Promise<void>;
  /** Starts a high-accuracy watch and returns the function that stops it. */
  watchPosition(onFix: (fix: LocationFix) => void, onError: () => void): () => void;
}
