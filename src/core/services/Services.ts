import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { AppConfig } from '../config/appConfig';
import type { Notifier } from './Notifier';

export interface Clock {
  getNow(): Date;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface CachedFile {
  name: string;
  byteCount: number;
  modifiedAtMs: number;
}

/** A flat directory of files that the system does not purge. */
export interface FileCache {
  listFiles(): Promise<CachedFile[]>;
  /** Rejects if the file does not exist. */
  readText(name: string): Promise<string>;
  /** Never leaves a partial file under `name`. */
  writeFile(name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

export interface NetworkStatus {
  /** Reports link changes. A link does not imply that the server is reachable. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface ShareSheet {
  shareMessage(message: string): Promise<void>;
  shareJsonFile(fileName: string, text: string): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface StoredPdfProps {
  /** A name in the `FileCache`. */
  fileName: string;
  onError: () => void;
}

/** Shows a PDF from the `FileCache`: in the app on iOS, and in another app on Android. */
export type PdfViewer =
  | { kind: 'embedded'; View: ComponentType<StoredPdfProps> }
  | { kind: 'external'; openFile(fileName: string): Promise<void> };

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** Called when the selection is complete or canceled. The caller then unmounts the picker. */
  onClose: () => void;
}

/** Everything that differs between the phone, the browser preview and tests. */
export interface Services {
  config: AppConfig;
  httpClient: AxiosInstance;
  clock: Clock;
  storage: KeyValueStorage;
  fileCache: FileCache;
  networkStatus: NetworkStatus;
  notifier: Notifier;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  pdfViewer: PdfViewer;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Applies to system dialogs, pickers and keyboards. `unspecified` follows the phone's setting. */
  setNativeColorScheme: (colorScheme: 'light' | 'dark' | 'unspecified') => void;
  generateId(): string;
}
