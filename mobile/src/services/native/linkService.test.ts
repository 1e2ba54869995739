import { Linking, Platform } from 'react-native';

import { linkService } from './linkService';

test('getInitialUrl returns null when no link launched the app', async () => {
  expect(await linkService.getInitialUrl()).toBeNull();
});

test('subscribe reports each URL and removes its subscription', () => {
  const listener = jest.fn();
  const unsubscribe = linkService.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'dutymark://invite?token=abc' });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith('dutymark://invite?token=abc');
  expect(Linking.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(linkService.openUrl('tel:07700900123')).rejects.toThrow('No Activity found');
});

test('openDirections writes decimal coordinates and an encoded label', async () => {
  await linkService.openDirections({ lat: 51.4779, lng: 1e-7, name: 'Oak & Elm (East)' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=51.477900,0.000000',
      android: 'geo:0,0?q=51.477900,0.000000(Oak%20%26%20Elm%20East)',
    }),
  );
});
