import type { Dialogs } from '@mitaine/app/src/device/parts';
import { showSystemDialog } from './SystemDialog';

export const dialogs: Dialogs = {
  confirm: async ({ message, ...wording }) =>
    (await showSystemDialog(wording, <p>{message}</p>)) !== null,
};
