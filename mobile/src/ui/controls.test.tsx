import { fireEvent, screen } from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';

import { renderComponent } from '../testing/renderWithFakes';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { SegmentedPicker } from './SegmentedPicker';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';

describe.each([
  ['Button', Button],
  ['IconButton', IconButton],
])('%s', (_name, Control) => {
  function pressControl(props) {
    const onPress = jest.fn();
    renderComponent(<Control label="Notify" icon={Bell} onPress={onPress} {...props} />);
    fireEvent.press(screen.getByRole('button', { name: 'Notify' }));
    return onPress;
  }

  test('calls onPress without the press event', () => {
    expect(pressControl({}).mock.calls).toEqual([[]]);
  });

  test('is announced as busy and ignores a press while isBusy', () => {
    expect(pressControl({ isBusy: true })).not.toHaveBeenCalled();
    expect(screen.getByRole('button')).toBeBusy();
  });

  test('is announced as disabled and ignores a press while isDisabled', () => {
    expect(pressControl({ isDisabled: true })).not.toHaveBeenCalled();
    expect(screen.getByRole('button')).toBeDisabled();
  });
});

test('SwitchRow is a labelled switch that toggles with a haptic effect', () => {
  const onChange = jest.fn();
  const phone = renderComponent(<SwitchRow title="Email alerts" isOn onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Email alerts', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
  expect(phone.getState().hapticEffects).toEqual(['selection']);
});

test('SegmentedPicker exposes its options as radio buttons', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'day', label: 'Day' },
    { value: 'week', label: 'Week' },
  ];
  renderComponent(
    <SegmentedPicker label="View" options={options} value="day" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Week', checked: false }));

  expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  expect(onChange).toHaveBeenCalledWith('week');
});

describe('TextField', () => {
  test('gives its error to screen readers', () => {
    renderComponent(<TextField label="Name" error="Enter a name." />);

    expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'Enter a name.');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  test('masks a password until it is revealed', () => {
    renderComponent(<TextField label="Password" isPassword />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});
