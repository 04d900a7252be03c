import type { ComponentType } from 'react';

export interface SecureStorage {
  read: (key: string) => Promise<string | null>;
  write: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface Scanner {
  /** Asks for the camera if it has not been asked for yet. */
  requestAccess: () => Promise<boolean>;
  /** Fills its parent, and reports each QR code that it sees. */
  Viewfinder: ComponentType<{ onScan: (text: string) => void }>;
}

/** A file on this phone, at a `uri` that still opens after a restart. */
export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface PhotoPicker {
  /** The photo comes shrunk for upload. */
  pick: (
    source: 'camera' | 'library',
  ) => Promise<LocalFile | 'cancelled' | 'denied'>;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
}

export interface Dialogs {
  confirm: (question: Question) => Promise<boolean>;
}
