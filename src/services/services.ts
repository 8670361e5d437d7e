import type { BillingService } from './billing/billingService';
import type { StatsProvider } from './mlb/statsProvider';
import type { WeatherProvider } from './openMeteo/weatherProvider';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    getItem(key: string): Promise<string | null>;
    multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
    setItem(key: string, value: string): Promise<void>;
    multiRemove(keys: readonly string[]): Promise<void>;
}

type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

export interface NetworkService {
    isOnline(): Promise<boolean>;
    /** Returns the function that stops the listening. */
    onChange(listener: (online: boolean) => void): () => void;
}

export interface PickedFile {
    name: string;
    /** In bytes. */
    size: number;
    text(): Promise<string>;
}

export interface FileService {
    /** Opens the document picker. Null when the user backs out. */
    pickCsv(): Promise<PickedFile | null>;
    /** Opens the share sheet. */
    shareCsv(name: string, text: string): Promise<void>;
}

/** Everything outside the app. An entry makes these, and thunks get them as their extra argument. */
export interface Services {
    stats: StatsProvider;
    weather: WeatherProvider;
    billing: BillingService;
    storage: KeyValueStorage;
    secureStorage: SecureStorage;
    network: NetworkService;
    files: FileService;
    now: () => Date;
    newId: () => string;
}
