require('@shopify/flash-list/jestSetup');
require('react-native-gesture-handler/jestSetup');

jest.setTimeout(120_000);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// Transforming a lazily loaded module can block for longer than the emulators' 5 s keep-alive
// timeout, after which Node's `fetch` would reuse a closed socket.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('connection', 'close');
  return nodeFetch(url, { ...options, headers });
};
