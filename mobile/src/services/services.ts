import type { ClockDevice, Coordinates } from '@dutymark/domain';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type { LocationService } from './locationService';
import type { DateTimePickerService, SiteMapProps } from './nativeViews';
import type { PushService } from './pushService';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceService {
  getDeviceInfo(): Promise<ClockDevice>;
  /** Returns the phone's IANA time zone. */
  getTimezone(): string;
  is24HourClock(): boolean;
  hideSplashScreen(): void;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Both methods resolve when the user dismisses the share sheet. */
export interface ShareService {
  shareText(content: { title: string; message: string }): Promise<void>;
  shareCsv(file: { fileName: string; csv: string }): Promise<void>;
}

export type HapticEffect = 'selection' | 'success' | 'error';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}

export interface LinkService {
  /** Returns the URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs opened while the app is running. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
  /** Opens an `https:`, `tel:` or `sms:` URL; rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens directions in the phone's maps app; rejects when there is none. */
  openDirections(destination: Coordinates & { name: string }): Promise<void>;
}

export interface AddressMatch extends Coordinates {
  /** Null when the query held coordinates but no address. */
  address: string | null;
}

export interface AddressSearch {
  findMatches(query: string): Promise<AddressMatch[]>;
}

/** Everything that an entry point passes to `App`. */
export interface Services {
  firebase: FirebaseClient;
  storage: KeyValueStorage;
  device: DeviceService;
  connectivity: ConnectivityService;
  location: LocationService;
  push: PushService;
  share: ShareService;
  haptics: HapticsService;
  links: LinkService;
  addressSearch: AddressSearch;
  SiteMap: ComponentType<SiteMapProps>;
  dateTimePicker: DateTimePickerService;
}
