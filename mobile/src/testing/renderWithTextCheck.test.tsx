import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text, View } from 'react-native';

import { renderWithTextCheck } from './renderWithTextCheck';

function UnreadLabel() {
  const [unreadCount, setUnreadCount] = useState(1);
  return <View>{unreadCount && <Text onPress={() => setUnreadCount(0)}>Unread</Text>}</View>;
}

test('throws when an update renders a number outside Text', () => {
  renderWithTextCheck(<UnreadLabel />);

  expect(() => fireEvent.press(screen.getByText('Unread'))).toThrow('"0" is a child of <View>');
});
