import type { ClockLocation, PushPayload } from '@dutymark/domain';
import type { LocationAccess } from '@dutymark/mobile/src/services/locationService';
import type {
  LocalReminder,
  NotificationPermission,
} from '@dutymark/mobile/src/services/pushService';
import type { HapticEffect } from '@dutymark/mobile/src/services/services';
import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { SAMPLE_ADDRESSES } from '../../seed/sampleAddresses';
import { moveNorth } from './moveNorth';

/** The fake phone. Tests and the preview's panel set its inputs and read its outputs. */
export interface PhoneState {
  // Inputs
  isOnline: boolean;
  /** Null means that no fix is available. */
  location: ClockLocation | null;
  locationAccess: LocationAccess;
  notificationPermission: NotificationPermission;
  /** The user's answer to a permission prompt. */
  promptResponse: 'granted' | 'denied';
  /** Null behaves as production does without a push vendor. */
  pushToken: string | null;
  timezone: string;
  is24HourClock: boolean;
  /** A value that is set before the app starts is the launch URL. */
  incomingUrl: string | null;
  /** A value that is set before the app starts is the launch notification. */
  pressedNotification: PushPayload | null;
  // Outputs
  locationWatchCount: number;
  notifications: PushPayload[];
  reminders: LocalReminder[];
  sharedTexts: string[];
  sharedFiles: { fileName: string; csv: string }[];
  openedUrls: string[];
  hapticEffects: HapticEffect[];
}

export function createPhoneStore(overrides: Partial<PhoneState> = {}) {
  return createStore(
    subscribeWithSelector<PhoneState>(() => ({
      isOnline: true,
      location: { ...moveNorth(SAMPLE_ADDRESSES[0], 80), accuracyM: 9, isMocked: false },
      locationAccess: 'granted',
      notificationPermission: 'granted',
      promptResponse: 'granted',
      pushToken: `fake-push-token-${Math.random().toString(36).slice(2)}`,
      timezone: 'Europe/London',
      is24HourClock: true,
      incomingUrl: null,
      pressedNotification: null,
      locationWatchCount: 0,
      notifications: [],
      reminders: [],
      sharedTexts: [],
      sharedFiles: [],
      openedUrls: [],
      hapticEffects: [],
      ...overrides,
    })),
  );
}

export type PhoneStore = ReturnType<typeof createPhoneStore>;

type OutputName = 'notifications' | 'sharedTexts' | 'sharedFiles' | 'openedUrls' | 'hapticEffects';

export function appendOutput<Name extends OutputName>(
  phone: PhoneStore,
  name: Name,
  value: PhoneState[Name][number],
): Promise<void> {
  phone.setState((state) => ({ [name]: [...state[name], value] }));
  return Promise.resolve();
}
