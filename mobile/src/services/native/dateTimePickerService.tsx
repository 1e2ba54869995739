import { getInstant, getLocalDate, getLocalTime } from '@dutymark/domain';
import { darkColors, lightColors } from '@dutymark/theme';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps, DateTimePickerService } from '../nativeViews';

// Values have no time zone. UTC has no daylight-saving gap, so every value can be picked.
const PICKER_TIMEZONE = 'UTC';

function getPickerOptions({ mode, value }: DateTimePickerProps) {
  const localDateTime = mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`;
  return {
    mode,
    value: new Date(getInstant(localDateTime, PICKER_TIMEZONE)),
    timeZoneName: PICKER_TIMEZONE,
  };
}

function emitChange({ mode, onChange }: DateTimePickerProps, date: Date): void {
  const formatValue = mode === 'date' ? getLocalDate : getLocalTime;
  onChange(formatValue(date.getTime(), PICKER_TIMEZONE));
}

function InlinePicker(props: DateTimePickerProps) {
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={props.isDark ? 'dark' : 'light'}
      accentColor={(props.isDark ? darkColors : lightColors).accent}
      onValueChange={(_event, date) => emitChange(props, date)}
      style={styles.inlinePicker}
    />
  );
}

// The library's Android component resets the open dialog whenever a callback prop changes.
function DialogPicker(props: DateTimePickerProps) {
  const { mode, is24Hour, onClose } = props;

  const handleValueChange = useEffectEvent((date: Date) => {
    emitChange(props, date);
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour,
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const dateTimePickerService: DateTimePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
