import {
  addEventListener,
  clearInitialURL,
  getLinkingURL,
  openSettings,
} from 'expo-linking';
import type { Links } from '../parts';

export const links: Links = {
  async initial() {
    // `getInitialURL` misses a link that brings back an app which Android had closed.
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },
  openSettings: () => void openSettings(),
  subscribe(onLink) {
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      onLink(url);
    });
    return () => subscription.remove();
  },
};
