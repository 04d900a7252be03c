import type { CallDevice } from './calls';
import type { DateTimeInputComponent } from './dateTime';
import type { Audio } from './audio';
import type { MapViewComponent } from './map';
import type {
  Dialogs,
  Files,
  Links,
  PhotoPicker,
  Scanner,
  SecureStorage,
  Sharing,
} from './parts';
import type { PushGateway } from './push';
import type { SizedText } from './text';

/** What only a phone can do. `index.ts` hands the real parts to `App`. */
export interface Device {
  MapView: MapViewComponent;
  DateTimeInput: DateTimeInputComponent;
  secureStorage: SecureStorage;
  scanner: Scanner;
  sharing: Sharing;
  photoPicker: PhotoPicker;
  push: PushGateway;
  audio: Audio;
  calls: CallDevice;
  dialogs: Dialogs;
  files: Files;
  links: Links;
  text: SizedText;
}
