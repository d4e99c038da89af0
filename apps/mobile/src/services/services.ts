import type { KeyValueStorage } from '@creator-planner/sync/storage/keyValueStorage';
import type { ComponentType } from 'react';

import type { Diagnostics } from './diagnostics.ts';
import type { Media } from './media.ts';
import type { Notifications } from './notifications.ts';

export interface StorageFactory {
  openStorage(id: string, encryptionKey?: string): KeyValueStorage;
  deleteStorage(id: string): void;
}

export interface SecureStore {
  getSecret(key: string): string | null;
  setSecret(key: string, value: string): void;
  deleteSecret(key: string): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

export interface Device {
  getTimeMs: () => number;
  getTimeZone: () => string;
  uses24HourClock: () => boolean;
  /** Returns a version 4 UUID. */
  createId: () => string;
  createRandomBytes: (count: number) => Uint8Array;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the unencrypted copies that `shareFile` has left on the device. */
  deleteSharedFiles(): Promise<void>;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'impact' | 'success'): void;
}

export interface Display {
  hideSplashScreen(): void;
  isScreenReaderEnabled(): Promise<boolean>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
}

export interface TimePickerProps {
  /** HH:mm. */
  time: string;
  onChange: (time: string) => void;
  /** Called when a picker that is a dialog has closed. The caller then unmounts it. */
  onClose: () => void;
}

/** Everything that the app takes from its platform. An entry point passes it to `<App>`. */
export interface Services {
  apiUrl: string;
  network: Network;
  storage: StorageFactory;
  secureStore: SecureStore;
  device: Device;
  sharing: Sharing;
  haptics: Haptics;
  display: Display;
  notifications: Notifications;
  diagnostics: Diagnostics;
  media: Media;
  TimePicker: ComponentType<TimePickerProps>;
}
