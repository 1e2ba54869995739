import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';

import { requestConfirmation, resolveConfirmation } from '../store/overlays';
import { describePlatform } from '../testing/describePlatform';
import { renderComponent } from '../testing/renderWithFakes';
import { ConfirmationHost } from './ConfirmationHost';

const CONFIRMATION = { title: 'Discard changes?', message: 'Not saved.', confirmLabel: 'Discard' };

beforeEach(() => resolveConfirmation(false));

function openDialog() {
  renderComponent(<ConfirmationHost />);
  let response;
  act(() => void (response = requestConfirmation(CONFIRMATION)));
  return { response };
}

test('the dialog dismisses the keyboard, which would cover its buttons', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  openDialog();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describePlatform('ios', () => {
  test('the dialog has no transition that could block a share sheet', () => {
    openDialog();

    expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
  });
});

describePlatform('android', () => {
  test('the back button cancels the dialog', async () => {
    const { response } = openDialog();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(await response).toBe(false);
  });
});
