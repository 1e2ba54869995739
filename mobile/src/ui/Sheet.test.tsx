import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { describePlatform } from '../testing/describePlatform';
import { renderComponent } from '../testing/renderWithFakes';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

// With real timers, a sheet's animation frames update state outside `act`.
jest.useFakeTimers();

function renderSheet({ isOpen }) {
  const onClose = jest.fn();
  renderComponent(
    <Sheet title="Filter" isOpen={isOpen} onClose={onClose}>
      <Text>Oak House</Text>
    </Sheet>,
  );
  return onClose;
}

test('a closed sheet mounts no content', () => {
  renderSheet({ isOpen: false });

  expect(screen.queryByText('Oak House')).not.toBeOnTheScreen();
});

test('an open sheet has a heading and a close button', async () => {
  const onClose = renderSheet({ isOpen: true });
  await screen.findByRole('heading', { name: 'Filter' });

  fireEvent.press(screen.getByRole('button', { name: 'Close sheet' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('with a button that opens the sheet', () => {
  function FilterButton() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Toggle" onPress={() => setIsOpen(!isOpen)} />
        <Sheet title="Filter" isOpen={isOpen} onClose={() => setIsOpen(false)}>
          <Text>Oak House</Text>
        </Sheet>
      </>
    );
  }

  const advanceFrames = () => act(() => jest.advanceTimersByTime(100));
  const toggleSheet = () =>
    fireEvent.press(screen.getByLabelText('Toggle', { includeHiddenElements: true }));

  test('screen readers reach the screen behind it only while it is closed', () => {
    renderComponent(<FilterButton />);

    toggleSheet();
    expect(screen.queryByRole('button', { name: 'Toggle' })).not.toBeOnTheScreen();
    toggleSheet();
    expect(screen.getByRole('button', { name: 'Toggle' })).toBeOnTheScreen();
  });

  test('it opens again while its dismissal is incomplete', () => {
    renderComponent(<FilterButton />);
    toggleSheet();
    toggleSheet();
    advanceFrames();

    toggleSheet();
    advanceFrames();

    expect(screen.getByText('Oak House')).toBeOnTheScreen();
  });
});

describePlatform('ios', () => {
  test('VoiceOver’s escape gesture closes the sheet', async () => {
    const onClose = renderSheet({ isOpen: true });

    fireEvent(await screen.findByText('Oak House'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describePlatform('android', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  beforeEach(() => exitApp.mockClear());

  test('the back button closes an open sheet and nothing else', async () => {
    const onClose = renderSheet({ isOpen: true });
    await screen.findByText('Oak House');

    pressBackButton();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(exitApp).not.toHaveBeenCalled();
  });

  test('a closed sheet does not handle the back button', () => {
    const onClose = renderSheet({ isOpen: false });

    pressBackButton();

    expect(onClose).not.toHaveBeenCalled();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
