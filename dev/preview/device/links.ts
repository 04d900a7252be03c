import type { Links } from '@mitaine/app/src/device/parts';
import { writeSettings } from '../phone/settings';
import { onSignal } from '../phone/signals';
import { dialogs } from './dialogs';

async function offerPermissions() {
  const allowed = await dialogs.confirm({
    title: 'Phone settings',
    message: 'Let Mitaine use the camera and the microphone?',
    confirmLabel: 'Allow',
    cancelLabel: 'Cancel',
  });
  if (allowed) writeSettings({ cameraAllowed: true, microphoneAllowed: true });
}

export const links: Links = {
  initial: async () => new URLSearchParams(location.search).get('link'),
  subscribe: onLink => onSignal('link', onLink),
  openSettings: () => void offerPermissions(),
};
