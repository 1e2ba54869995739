import type { Coordinates, Geofence } from '@dutymark/domain';
import type { ComponentType, ReactElement } from 'react';

export interface SiteMapMarker extends Coordinates {
  id: string;
  /** Drawn centred on the coordinates. */
  view: ReactElement;
}

/** The map fills its parent and keeps the geofence and all markers in view. */
export interface SiteMapProps {
  geofence: Geofence;
  /** Drawn centred on the geofence. */
  pin: ReactElement;
  markers: SiteMapMarker[];
  isDark: boolean;
  /** Makes the map interactive: dragging the pin or tapping the map moves the pin. */
  onPinChange?: (coordinates: Coordinates) => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. */
  value: string;
  is24Hour: boolean;
  isDark: boolean;
  onChange: (value: string) => void;
  /** Called when a `dialog` picker closes, after any `onChange`. */
  onClose: () => void;
}

export interface DateTimePickerService {
  /** `dialog`: mounting `Picker` opens a system dialog. `inline`: the caller puts it in a sheet. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
