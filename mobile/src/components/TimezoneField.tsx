import { formatTimezoneCity, formatUtcOffset, listTimezones } from '@dutymark/domain';
import { uniq } from 'es-toolkit';
import { useState } from 'react';

import { getServerNow } from '../data/serverTime';
import { SelectField, type Option } from '../ui';

interface TimezoneFieldProps {
  /** A valid IANA time zone. */
  value: string;
  onChange: (timezone: string) => void;
  hint?: string;
  error?: string;
}

/** `firstTimezone` can be an alias that `listTimezones` omits, such as `Asia/Calcutta`. */
function buildOptions(firstTimezone: string): Option<string>[] {
  const now = getServerNow();
  return uniq([firstTimezone, ...listTimezones()]).map((timezone) => ({
    value: timezone,
    label: formatTimezoneCity(timezone),
    description: `${timezone.replaceAll('_', ' ')} · ${formatUtcOffset(now, timezone)}`,
  }));
}

export function TimezoneField(props: TimezoneFieldProps) {
  const [options] = useState(() => buildOptions(props.value));
  return <SelectField label="Time zone" options={options} {...props} />;
}
