/** The value of both `AuthorizationStatus.AUTHORIZED` and `AndroidNotificationSetting.ENABLED`. */
const ENABLED = 1;

function createInitialState() {
  return {
    settings: { authorizationStatus: ENABLED, android: { alarm: ENABLED } },
    notifications: [],
    triggers: new Map(),
    initialNotification: null,
  };
}

/** An in-memory `NativeModules.NotifeeApiModule`. */
export function createFakeNotifeeModule() {
  const module = {
    ...createInitialState(),
    resetState: () => Object.assign(module, createInitialState()),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: async () => undefined,
    getNotificationSettings: async () => module.settings,
    requestPermission: async () => module.settings,
    getInitialNotification: async () => module.initialNotification,
    displayNotification: async (notification) => module.notifications.push(notification),
    cancelDisplayedNotifications: async () => module.notifications.splice(0),
    getTriggerNotificationIds: async () => [...module.triggers.keys()],
    createTriggerNotification: async ({ id }, trigger) => module.triggers.set(id, trigger),
    cancelTriggerNotification: async (id) => module.triggers.delete(id),
    // Android's equivalent of `cancelTriggerNotification`.
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => module.triggers.delete(id)),
  };
  return module;
}
