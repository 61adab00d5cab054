import type { Clock } from '@wayfellow/core/clock';
import type { AxiosAdapter } from 'axios';
import type { HealthSource } from '../services/healthSource';
import type { PhotoFiles } from '../services/photos';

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

export interface ClientServices {
  apiUrl: string;
  clock: Clock;
  /** The phone's IANA zone. */
  getTimeZone(): string;
  /** A random UUID. */
  createId(): string;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  network: NetworkMonitor;
  openSocket(url: string, token: string): WebSocket;
  health: HealthSource;
  photoFiles: PhotoFiles;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
}
