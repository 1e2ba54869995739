import type { Site } from '@dutymark/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { moveNorth } from '../../fakes/phone/moveNorth';
import type { PhoneStore } from '../../fakes/phone/phoneState';
import { SAMPLE_ADDRESSES } from '../../seed/sampleAddresses';
import { Checkbox, NumberInput, Select } from './controls';
import { usePolledCallable } from './usePolledCallable';

const ACCESS_VALUES = ['granted', 'undetermined', 'denied', 'approximate', 'disabled'] as const;
const DEFAULT_ORIGIN = { ...SAMPLE_ADDRESSES[0], id: 'default', name: SAMPLE_ADDRESSES[0].address };

export function LocationSection({ store }: { store: PhoneStore }) {
  const origins = [DEFAULT_ORIGIN, ...(usePolledCallable<Site[]>('listDevSites') ?? [])];
  const access = useStore(store, (state) => state.locationAccess);
  const [originId, setOriginId] = useState(DEFAULT_ORIGIN.id);
  const [distanceM, setDistanceM] = useState(80);
  const [accuracyM, setAccuracyM] = useState(9);
  const [isMocked, setIsMocked] = useState(false);
  const [hasFix, setHasFix] = useState(true);
  const findOrigin = (id: string) => origins.find((origin) => origin.id === id) ?? DEFAULT_ORIGIN;
  const { lat, lng } = moveNorth(findOrigin(originId), distanceM);

  useEffect(() => {
    store.setState({ location: hasFix ? { lat, lng, accuracyM, isMocked } : null });
  }, [accuracyM, hasFix, isMocked, lat, lng, store]);

  return (
    <section>
      <h2>Location</h2>
      <Select
        label="Near"
        values={origins.map(({ id }) => id)}
        value={originId}
        formatValue={(id) => findOrigin(id).name}
        onChange={setOriginId}
      />
      <NumberInput label="Distance (m)" value={distanceM} onChange={setDistanceM} />
      <NumberInput label="Accuracy (m)" value={accuracyM} onChange={setAccuracyM} />
      <Select
        label="Permission"
        values={ACCESS_VALUES}
        value={access}
        onChange={(locationAccess) => store.setState({ locationAccess })}
      />
      <Checkbox label="Has a fix" isChecked={hasFix} onChange={setHasFix} />
      <Checkbox label="Mocked" isChecked={isMocked} onChange={setIsMocked} />
    </section>
  );
}
