import { addEventListener, getInitialURL } from 'expo-linking';
import type { Links } from '../parts';

export const links: Links = {
  initial: getInitialURL,
  subscribe(onLink) {
    const subscription = addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  },
};
