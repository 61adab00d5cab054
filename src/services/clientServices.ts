import type { Clock } from '@wayfellow/core/clock';
import type { AxiosAdapter } from 'axios';
import type { HealthSource } from './healthSource';
import type { LiveSensors } from './liveSensors';
import type { Localization } from './localization';
import type { PhotoFiles } from './photos';
import type { PushService } from './pushService';

export type Unsubscribe = () => void;

export interface SecretStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends SecretStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ForegroundMonitor {
  /** False in a headless launch, and while the app is in the background. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface ClientServices {
  apiUrl: string;
  clock: Clock;
  /** The phone's IANA zone. */
  getTimeZone(): string;
  localization: Localization;
  /** A random UUID. */
  createId(): string;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  network: NetworkMonitor;
  openSocket(url: string, token: string): WebSocket;
  foreground: ForegroundMonitor;
  health: HealthSource;
  liveSensors: LiveSensors;
  push: PushService;
  photoFiles: PhotoFiles;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
}
