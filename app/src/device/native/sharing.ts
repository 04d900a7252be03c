import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../parts';

export const sharing: Sharing = {
  async text(message) {
    await Share.share({ message });
  },
  file: ({ uri, name }) => shareAsync(uri, { dialogTitle: name }),
};
