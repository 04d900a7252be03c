import { addEventListener, getInitialURL, openSettings } from 'expo-linking';
import type { Links } from '../parts';

export const links: Links = {
  initial: getInitialURL,
  openSettings: () => void openSettings(),
  subscribe(onLink) {
    const subscription = addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  },
};
