import type { AxiosAdapter } from 'axios';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Coordinates, Fix, Units } from '@/domain/models';
import type { MapComponents } from '@/platform/MapComponents';

export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
export type LocationAccess = PermissionStatus | 'approximate' | 'servicesOff';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  getBackgroundPermission(): Promise<PermissionStatus>;
  requestBackgroundPermission(): Promise<PermissionStatus>;
  /** Foreground fixes for the visible marker. They are never recorded. */
  watchPosition(onFix: (fix: Fix) => void): Promise<Unsubscribe>;
  getLastKnownFix(): Promise<Fix | null>;
  /** Must be called once at entry-module scope, so that it also runs in a headless launch. */
  defineTrackingTask(onFixes: (fixes: Fix[]) => Promise<void>): void;
  /** Idempotent. Waits until the app is in the foreground. */
  startTracking(): Promise<void>;
  /** Idempotent. */
  stopTracking(): Promise<void>;
}

export interface NotificationMessage {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(message: NotificationMessage): Promise<void>;
}

export interface BatteryService {
  /** A whole percentage, or null when unknown. */
  getLevelPercent(): Promise<number | null>;
}

export interface NetworkService {
  httpAdapter: AxiosAdapter;
  openSocket(url: string): WebSocket;
  /** Fires on transitions only. Use it to trigger retries, never to block requests. */
  watchConnection(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  isForeground(): boolean;
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
}

interface FileDownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/**
 * Paths are relative to the app's documents directory. Writers create parent directories, and
 * reject with `DiskFullError` when no space is left.
 */
export interface FileService {
  getFreeBytes(): Promise<number | null>;
  /** Rejects with `HttpStatusError` for a status other than 2xx. May leave a partial file. */
  downloadFile(url: string, path: string, options: FileDownloadOptions): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Lower-case hexadecimal SHA-256. */
  hashFile(path: string): Promise<string>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Deletes a file or a directory tree. An absent path is no error. */
  deletePath(path: string): Promise<void>;
  /** A URI that an image view can display. It changes between launches, so never store it. */
  getUri(path: string): Promise<string>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface SharingService {
  /** False on Android, where the share sheet receives the image alone. */
  canShareTextWithImage: boolean;
  shareViewAsImage(view: RefObject<View | null>, text: string): Promise<void>;
  shareGpxFile(fileName: string, content: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface MapDestination {
  name: string;
  address: string | null;
  coordinates: Coordinates | null;
}

/** Each method rejects when no app can handle the request. */
export interface LinkingService {
  openDialer(phoneNumber: string): Promise<void>;
  openMail(emailAddress: string): Promise<void>;
  openMaps(destination: MapDestination): Promise<void>;
  openWebPage(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface CrashReportingService {
  reportError(error: unknown): void;
  /** `event` is a constant name such as "session.started", and never holds user data. */
  addBreadcrumb(event: string): void;
}

/** Everything that the app needs from the phone. Each entry point hands in an implementation. */
export interface DeviceServices {
  location: LocationService;
  notifications: NotificationService;
  battery: BatteryService;
  network: NetworkService;
  lifecycle: LifecycleService;
  files: FileService;
  secureStorage: KeyValueStorage;
  stateStorage: KeyValueStorage;
  sharing: SharingService;
  linking: LinkingService;
  crashReporting: CrashReportingService;
  openDatabase(): Promise<SqlConnection>;
  createUuid(): string;
  getLocaleUnits(): Units;
  map: MapComponents;
}
