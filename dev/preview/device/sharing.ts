import type { Sharing } from '@mitaine/app/src/device/parts';
import { dialogs } from './dialogs';

export const sharing: Sharing = {
  async text(message) {
    const labels = { confirmLabel: 'Copy', cancelLabel: 'Close' };
    if (await dialogs.confirm({ title: 'Share', message, ...labels })) {
      await navigator.clipboard.writeText(message);
    }
  },
  async file({ uri, name }) {
    const labels = { confirmLabel: 'Save', cancelLabel: 'Close' };
    if (await dialogs.confirm({ title: 'Share', message: name, ...labels })) {
      Object.assign(document.createElement('a'), {
        href: uri,
        download: name,
      }).click();
    }
  },
};
