import type { Position } from '@sumbi/models/geo';
import type { Language } from '@sumbi/models/language';
import type { AxiosInstance } from 'axios';
import type { DocumentService } from './document-service';
import type { MediaServices } from './media';

export type Unsubscribe = () => void;

/** Synchronous, persistent storage. A failed write throws. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
}

/** The session token, in the device's encrypted storage. */
export interface TokenStorage {
  /** Resolves to undefined if there is no token or it cannot be decrypted. */
  getToken(): Promise<string | undefined>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export type PositionResult =
  | { status: 'found'; position: Position }
  | { status: 'denied' }
  /** Permitted, but location services are off or gave no fix before the timeout. */
  | { status: 'unavailable' };

/** `precise` uses GPS alone, without a cached fix. The default, `coarse`, is quicker. */
export type PositionAccuracy = 'coarse' | 'precise';

export interface LocationService {
  /** Never prompts the user. */
  hasPermission(): Promise<boolean>;
  /** Prompts for the permission if it is undecided. Never rejects. */
  requestPosition(accuracy?: PositionAccuracy): Promise<PositionResult>;
}

export interface NetworkState {
  isOnline: boolean;
  isWifi: boolean;
}

export interface DeviceLocale {
  /** The supported language that best matches the device's preferences. */
  language: Language;
  /** The device's region, which selects date formats: GB for "8 Jan", US for "Jan 8". */
  countryCode: string;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
}

/** What the app needs from the device. The entry point passes in an implementation. */
export interface DeviceServices {
  /** Configured with the API's base URL. */
  httpClient: AxiosInstance;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  location: LocationService;
  media: MediaServices;
  documents: DocumentService;
  locale: DeviceLocale;
  /** Version and build number, such as "1.0.0 (1)". */
  appVersion: string;
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  subscribeToNetwork(listener: (state: NetworkState) => void): Unsubscribe;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
  createUuid(): string;
  copyText(text: string): void;
  openUrl(url: string): void;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): void;
  triggerSuccessHaptic(): void;
  /** Reports an unexpected error to the crash reporter. */
  reportError(error: unknown): void;
}
