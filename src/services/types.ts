import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

import type { Coordinates } from '../domain/weatherCache';

type Unsubscribe = () => void;

export type SecureStorageService = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
};

export type NetworkService = {
  /** Calls `listener` with the current state, and again on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

/**
 * Files in the app's document directory. Persist the relative `path`, never a URI: iOS moves the
 * directory on an app update.
 */
export type FileService = {
  getUri(path: string): string;
  /** Returns the file names in `directoryPath`, or none if the directory does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Leaves no partial file at `path` when the download fails. */
  downloadFile(url: string, path: string): Promise<void>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing if `directoryPath` does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Returns the `FormData` value for the photo at `uri`. */
  createUploadPart(uri: string): Promise<Blob>;
};

export type PhotoService = {
  /** Returns the URIs of up to `limit` photos, or none if the user cancels. */
  pickPhotos(limit: number): Promise<string[]>;
  requestCameraPermission(): Promise<boolean>;
  /** Returns null if the user cancels. */
  takePhoto(): Promise<string | null>;
  /** Returns the URI of a compressed copy with a long edge of at most 1600 px. */
  compressPhoto(uri: string): Promise<string>;
  /** Returns the URI of a JPEG copy of the local file, rotated 90° clockwise. */
  rotatePhoto(uri: string): Promise<string>;
};

export type LocationService = {
  requestPermission(): Promise<boolean>;
  /** Never prompts. Returns null without permission, or when no position is available in time. */
  getCoordinates(): Promise<Coordinates | null>;
};

type ConfirmationOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type DialogService = {
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  openSystemSettings(): Promise<void>;
};

type SharedDownload = {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
};

export type SharingService = {
  /** Returns the URI of a JPEG snapshot of the view, which must set `collapsable={false}`. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
  shareImage(uri: string): Promise<void>;
  shareDownload(download: SharedDownload): Promise<void>;
};

export type ReminderTime = { hour: number; minute: number };

export type ReminderService = {
  /** Returns the time of the scheduled daily reminder, or null if there is none. */
  getReminderTime(): Promise<ReminderTime | null>;
  /** Asks for the notification permission, and returns false if it is denied. */
  scheduleReminder(time: ReminderTime): Promise<boolean>;
  cancelReminder(): Promise<void>;
  subscribeToReminderPress(listener: () => void): Unsubscribe;
};

export type HapticService = {
  playSelection(): void;
  playSuccess(): void;
};

export type CrashReportService = {
  reportError(error: unknown): void;
};

export type DateTimeInputProps = {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
};

/** Every device capability that the app uses. An entry point passes the implementations. */
export type Services = {
  secureStorage: SecureStorageService;
  network: NetworkService;
  files: FileService;
  photos: PhotoService;
  location: LocationService;
  dialogs: DialogService;
  sharing: SharingService;
  reminders: ReminderService;
  haptics: HapticService;
  crashReports: CrashReportService;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};
