import { useStore } from 'zustand';

import type { PhoneStore } from '../../fakes/phone/phoneState';
import { ActionButton, Checkbox, Select } from './controls';

const PERMISSION_VALUES = ['granted', 'undetermined', 'denied'] as const;

export function DeviceSection({ store, onRestart }: { store: PhoneStore; onRestart: () => void }) {
  const state = useStore(store);
  return (
    <section>
      <h2>Phone</h2>
      <Checkbox
        label="Offline"
        isChecked={!state.isOnline}
        onChange={(isOffline) => store.setState({ isOnline: !isOffline })}
      />
      <Checkbox
        label="24-hour clock"
        isChecked={state.is24HourClock}
        onChange={(is24HourClock) => store.setState({ is24HourClock })}
      />
      <Select
        label="Notifications"
        values={PERMISSION_VALUES}
        value={state.notificationPermission}
        onChange={(notificationPermission) => store.setState({ notificationPermission })}
      />
      <ActionButton
        label="Restart the app"
        detail="Applies the clock and notification settings"
        onClick={onRestart}
      />
    </section>
  );
}
