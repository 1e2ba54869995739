import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { App } from '../App';
import { useLinkFlowStore } from '../store/linkFlow';
import { useSessionStore } from '../store/session';
import { renderWithFakes } from './renderWithFakes';

beforeEach(() => {
  // The emulators and the app's timers update state outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error').mockClear();
});

// React logs render errors, duplicate keys and invalid props through `console.error`.
afterEach(() => expect(console.error).not.toHaveBeenCalled());

/** Starts the real app, signed out, against the emulators. Returns the fake phone's store. */
export function renderApp(phoneState = {}, pushOverrides = {}) {
  useLinkFlowStore.setState(useLinkFlowStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  return renderWithFakes(
    (services) => <App services={{ ...services, push: { ...services.push, ...pushOverrides } }} />,
    { pushToken: null, ...phoneState },
  );
}

export async function findNavigation(FirstScreen) {
  return (await waitFor(() => screen.UNSAFE_getByType(FirstScreen))).props.navigation;
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function signIn(email) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  await pressButton('Sign in');
}
