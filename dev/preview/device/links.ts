import type { Links } from '@mitaine/app/src/device/parts';
import { onSignal } from '../phone/signals';

export const links: Links = {
  initial: async () => new URLSearchParams(location.search).get('link'),
  subscribe: onLink => onSignal('link', onLink),
};
