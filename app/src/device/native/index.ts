import type { Device } from '../device';
import { audio } from './audio';
import { calls } from './calls';
import { dialogs } from './dialogs';
import { files } from './files';
import { GoogleMap } from './GoogleMap';
import { links } from './links';
import { photoPicker } from './photoPicker';
import { push } from './push';
import { scanner } from './scanner';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { SystemDateTimeInput } from './SystemDateTimeInput';
import { text } from './text';

export const nativeDevice: Device = {
  MapView: GoogleMap,
  DateTimeInput: SystemDateTimeInput,
  secureStorage,
  scanner,
  sharing,
  text,
  photoPicker,
  push,
  audio,
  calls,
  dialogs,
  files,
  links,
};
