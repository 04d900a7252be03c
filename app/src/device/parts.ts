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

export interface CameraProps {
  facing: 'back' | 'front';
  /** Hands over the shutter, once it works. */
  onReady: (takePhoto: () => Promise<LocalFile | 'cancelled'>) => void;
  onFailed: () => void;
}

/** Photos come shrunk for upload. */
export interface PhotoPicker {
  /** From the library, which needs no permission. */
  pick: () => Promise<LocalFile | 'cancelled'>;
  /** Fills its parent. It needs `scanner.requestAccess` first. */
  Camera: ComponentType<CameraProps>;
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

export interface Sharing {
  /** Opens the phone's share sheet. Closing it unused is no fault. */
  text: (message: string) => Promise<void>;
  file: (file: NamedFile) => Promise<void>;
}

export interface NamedFile {
  uri: string;
  name: string;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  name: string;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

export interface Files {
  /** Adds the file to a multipart body. */
  attach: (form: FormData, field: string, file: LocalFile) => Promise<void>;
  /** Deletes a file that was sent or given up. One already gone is no fault. */
  discard: (file: LocalFile) => Promise<void>;
  /** Deletes the photos and clips that were made but never sent. */
  discardAllBut: (waiting: LocalFile[]) => Promise<void>;
  /** A local `uri` for what is at `url`, which never changes. Rejects unless the server answers 2xx. */
  download: (url: string, headers: Record<string, string>) => Promise<string>;
  /** Streams a file to the disk in place of the one before, or answers the status that refused it. */
  downloadToShare: (
    transfer: Transfer,
  ) => Promise<NamedFile | { status: number }>;
  /** Not right after sharing: the app that was chosen may still be reading the file. */
  clearShared: () => Promise<void>;
  /** That file too. */
  clearDownloads: () => Promise<void>;
}

/** The `mitaine://` links that open the app, and the way out to its settings. */
export interface Links {
  /** The link that started the app, if one did. */
  initial: () => Promise<string | null>;
  subscribe: (onLink: (url: string) => void) => () => void;
  /** Opens this app's page in the phone's settings. */
  openSettings: () => void;
}
