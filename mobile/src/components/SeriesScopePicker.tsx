import type { SeriesScope } from '@dutymark/domain';

import { SegmentedPicker } from '../ui';

const SCOPE_OPTIONS = [
  { value: 'single', label: 'This shift' },
  { value: 'following', label: 'This and following' },
] as const;

interface SeriesScopePickerProps {
  value: SeriesScope;
  onChange: (value: SeriesScope) => void;
}

export function SeriesScopePicker(props: SeriesScopePickerProps) {
  return <SegmentedPicker label="Apply to" options={SCOPE_OPTIONS} {...props} />;
}
