import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import appConfig from './app.json';
import { storeBillingModule } from './modules/store-billing';
import { Root } from './src/Root';
import { createStoreBilling } from './src/services/billing/storeBilling';
import { deviceFiles } from './src/services/device/deviceFiles';
import { deviceNetwork } from './src/services/device/deviceNetwork';
import { randomId } from './src/services/device/randomId';
import { createMlbStats, MLB_STATS_URL } from './src/services/mlb/mlbStats';
import { createOpenMeteo, OPEN_METEO_URL } from './src/services/openMeteo/openMeteo';
import type { Services } from './src/services/services';

const now = (): Date => new Date();

const services: Services = {
    stats: createMlbStats({ baseUrl: process.env.EXPO_PUBLIC_STATS_URL ?? MLB_STATS_URL }),
    weather: createOpenMeteo({
        baseUrl: process.env.EXPO_PUBLIC_WEATHER_URL ?? OPEN_METEO_URL,
        apiKey: process.env.EXPO_PUBLIC_WEATHER_KEY,
    }),
    billing: createStoreBilling({
        store: storeBillingModule,
        now,
        androidPackage: appConfig.expo.android.package,
        playLicenseKey: process.env.EXPO_PUBLIC_PLAY_LICENSE_KEY,
    }),
    storage: AsyncStorage,
    secureStorage: { getItem: getItemAsync, setItem: setItemAsync },
    network: deviceNetwork,
    files: deviceFiles,
    now,
    newId: randomId,
};

registerRootComponent(() => <Root services={services} />);
