import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { describePlatform } from '../testing/describePlatform';
import { renderComponent } from '../testing/renderWithFakes';
import { DateTimeField } from './DateTimeField';

const CASES = [
  {
    mode: 'date',
    initialValue: '2027-03-27',
    expectedPickerDate: new Date('2027-03-27T12:00Z'),
    pickedDate: new Date('2027-03-28T12:00Z'),
    expectedValue: '2027-03-28',
  },
  {
    mode: 'time',
    initialValue: '23:45',
    expectedPickerDate: new Date('2000-01-01T23:45Z'),
    pickedDate: new Date('2000-01-01T01:30Z'),
    expectedValue: '01:30',
  },
];

// With real timers, a sheet's animation frames update state outside `act`.
jest.useFakeTimers();

function openPicker({ mode, initialValue }) {
  const onChange = jest.fn();
  function ControlledField() {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return <DateTimeField label="Start" mode={mode} value={value} onChange={onChange} />;
  }
  renderComponent(<ControlledField />);
  fireEvent.press(screen.getByRole('button', { name: /^Start: / }));
  return onChange;
}

describePlatform('ios', () => {
  test.each(CASES)('picks a $mode in a sheet, in UTC', async (testCase) => {
    const onChange = openPicker(testCase);
    await screen.findByRole('button', { name: 'Done' });
    const { props } = screen.UNSAFE_getByType(DateTimePicker);
    expect(props).toMatchObject({ value: testCase.expectedPickerDate, timeZoneName: 'UTC' });

    await act(async () => props.onValueChange({}, testCase.pickedDate));

    expect(onChange).toHaveBeenCalledWith(testCase.expectedValue);
  });
});

describePlatform('android', () => {
  const { open: openDialog, dismiss: dismissDialog } = DateTimePickerAndroid;

  beforeEach(() => jest.clearAllMocks());

  test.each(CASES)('picks a $mode in one dialog, in UTC', (testCase) => {
    const onChange = openPicker(testCase);
    const [options] = openDialog.mock.lastCall;
    expect(options).toMatchObject({
      value: testCase.expectedPickerDate,
      timeZoneName: 'UTC',
      is24Hour: true,
    });

    act(() => options.onValueChange({}, testCase.pickedDate));

    expect(onChange).toHaveBeenCalledWith(testCase.expectedValue);
    expect(openDialog).toHaveBeenCalledTimes(1);
    expect(dismissDialog).toHaveBeenCalledWith(testCase.mode);
  });

  test('a cancelled dialog keeps the value and can be opened again', () => {
    const onChange = openPicker(CASES[0]);

    act(() => openDialog.mock.lastCall[0].onDismiss());
    fireEvent.press(screen.getByRole('button', { name: /^Start: / }));

    expect(onChange).not.toHaveBeenCalled();
    expect(openDialog).toHaveBeenCalledTimes(2);
  });
});
