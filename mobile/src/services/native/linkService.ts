import { Linking, Platform } from 'react-native';

import type { LinkService } from '../services';

export const linkService: LinkService = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  async openDirections({ lat, lng, name }) {
    // `toFixed` avoids exponent notation near 0. A parenthesis would end a `geo:` label.
    const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${destination}`
        : `geo:0,0?q=${destination}(${label})`,
    );
  },
};
