import type { Device } from '@mitaine/app/src/device/device';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { audio } from './audio';
import { calls } from './calls';
import { dialogs } from './dialogs';
import { files } from './files';
import { links } from './links';
import { SchematicMap } from './map/SchematicMap';
import { photoPicker } from './photoPicker';
import { push } from './push';
import { scanner } from './scanner';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { text } from './text';

export const browserDevice: Device = {
  MapView: SchematicMap,
  DateTimeInput: BrowserDateTimeInput,
  audio,
  calls,
  dialogs,
  files,
  links,
  photoPicker,
  push,
  scanner,
  sharing,
  text,
  secureStorage,
};
