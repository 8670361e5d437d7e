import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { deviceFiles } from '../src/services/device/deviceFiles';
import { randomId } from '../src/services/device/randomId';
import { createMlbStats, MLB_STATS_URL } from '../src/services/mlb/mlbStats';
import { createOpenMeteo, OPEN_METEO_URL } from '../src/services/openMeteo/openMeteo';
import type { Services } from '../src/services/services';
import { CACHE_PREFIX } from '../src/state/cache/cacheStorage';
import { keysUnder } from '../src/state/storedKeys';
import { createSampleLeague } from './sampleDays/sampleLeague';
import { SAMPLE_WAGER_FILE } from './sampleDays/sampleWagers';
import { createMemoryStorage } from './standIns/memoryStorage';
import { createStandInFeeds } from './standIns/standInFeeds';
import { createStandInPhone } from './standIns/standInPhone';

const MOMENTS = {
    morning: '2026-06-19T14:00:00Z',
    firstInnings: '2026-06-19T23:23:00Z',
    allFinal: '2026-06-20T07:00:00Z',
    winter: '2027-01-07T17:00:00Z',
};

/** A moment in the sample days, or the live feeds at the real time. */
export type Scene = keyof typeof MOMENTS | 'live';

/** The dev entry's services, and what the dev panel can do to them. */
export class DevWorld {
    scene: Scene = 'morning';
    /** How far the scene's clock, which keeps running, is from the real one. Null until the first launch. */
    private clockOffsetMs: number | null = null;
    readonly phone = createStandInPhone(() => new Date(Date.now() + (this.clockOffsetMs ?? 0)));

    constructor() {
        this.phone.files.file = SAMPLE_WAGER_FILE;
    }

    /** The services for a fresh launch. Unless the clock only moves on, the cache is emptied: it may hold the future, or other feeds. */
    async launch(scene: Scene): Promise<Services> {
        const offset = scene === 'live' ? 0 : Date.parse(MOMENTS[scene]) - Date.now();
        const onlyMovesOn = this.scene !== 'live' && scene !== 'live' && offset > (this.clockOffsetMs ?? Infinity);
        this.scene = scene;
        this.clockOffsetMs = offset;
        if (!onlyMovesOn) await AsyncStorage.multiRemove(await keysUnder(CACHE_PREFIX, AsyncStorage));
        // The browser preview has no file system or share sheet.
        const files = Platform.OS === 'web' ? this.phone.files : deviceFiles;
        return { ...this.phone, ...this.feeds(), storage: AsyncStorage, files, newId: randomId };
    }

    /** Wipes the phone. The store account keeps its subscription. */
    async becomeNewPhone(): Promise<void> {
        await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
        this.phone.secureStorage = createMemoryStorage();
        this.phone.billing.needsRestore = true;
    }

    private feeds(): Pick<Services, 'stats' | 'weather'> {
        if (this.scene !== 'live') return createStandInFeeds(createSampleLeague(this.phone.now), this.phone.network);
        return { stats: createMlbStats({ baseUrl: MLB_STATS_URL }), weather: createOpenMeteo({ baseUrl: OPEN_METEO_URL }) };
    }
}
